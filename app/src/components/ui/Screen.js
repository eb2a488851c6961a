import { useContext, useMemo, useRef, useState } from "react";
import { Animated, RefreshControl, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTHS, GUTTER, colors } from "../../constants/theme";
import { FocusContext, PlaceContext, ScrollContext, ScrollerContext } from "../../contexts/screen";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import { useRefresh } from "../../hooks/useRefresh";
import { NOTING_TAPS } from "../../hooks/useTapGuard";
import { Bell } from "./Bell";
import { Header } from "./Header";
import { KeyboardAwareScrollView, KeyboardStickyView } from "./keyboard";
import { SaveNotes } from "./SaveNotes";
import { StatusStrips } from "./StatusStrips";
import { TapShield } from "./TapShield";

const FLOATING_SPACE = 72;
// A line fades in where content passes under the header.
const EDGE = { inputRange: [0, 16], outputRange: [0, 1], extrapolate: "clamp" };

/** The frame of every screen. A tab gets a large title and the bell, any other screen Back. */
export const Screen = (props) => {
  const { isTab, tabBarHeight, goBack } = useContext(PlaceContext);
  const {
    title,
    subtitle,
    onBack = goBack,
    large = !onBack,
    bell = isTab,
    right,
    toolbar,
    footer,
    floating,
    scroll = true,
    onRefresh,
    width = "usual",
    children,
  } = props;
  // A screen with steps of its own goes back through them first.
  useHardwareBack(props.onBack);
  const insets = useSafeAreaInsets();
  const refresh = useRefresh(onRefresh);
  const [scrolled] = useState(() => new Animated.Value(0));
  const focused = useContext(FocusContext);
  const ownRef = useRef(null);
  const content = useRef(null);
  const view = props.scrollRef ?? ownRef;
  const scroller = useMemo(() => ({ view, content }), [view]);
  const [footerHeight, setFooterHeight] = useState(0);

  // Content scrolls on under the tab bar or the home bar, unless a footer is in the way.
  const bottomBar = tabBarHeight || insets.bottom;
  const underlap = footer ? 0 : bottomBar;
  const bottomSpace = GUTTER + (floating ? FLOATING_SPACE : 0);
  const scrolling = useMemo(
    () => ({
      underlap,
      bottomSpace,
      onScroll: (event) => scrolled.setValue(event.nativeEvent.contentOffset.y),
    }),
    [underlap, bottomSpace, scrolled],
  );
  const column = { width: "100%", maxWidth: COLUMN_WIDTHS[width], alignSelf: "center" };

  return (
    <View
      role="main"
      className="flex-1 bg-white"
      style={{ paddingTop: insets.top }}
      {...NOTING_TAPS}
    >
      <StatusStrips />
      <View style={column}>
        {title !== undefined && (
          <Header
            {...{ title, subtitle, large, onBack, scrolled }}
            right={
              <>
                {right}
                {bell && <Bell />}
              </>
            }
          />
        )}
        {focused && <SaveNotes />}
        {toolbar ? <View className="gap-2 px-5 pb-2 pt-1">{toolbar}</View> : null}
      </View>
      <Animated.View
        style={{ height: 1, backgroundColor: colors.line, opacity: scrolled.interpolate(EDGE) }}
      />

      <View className="flex-1">
        <ScrollContext value={scrolling}>
          {scroll ? (
            <KeyboardAwareScrollView
              ref={view}
              bottomOffset={(footer ? footerHeight : 0) + 40}
              keyboardShouldPersistTaps="handled"
              onScroll={scrolling.onScroll}
              scrollEventThrottle={16}
              refreshControl={onRefresh ? <RefreshControl {...refresh} /> : undefined}
              style={{ flex: 1 }}
              contentContainerStyle={{ flexGrow: 1, paddingBottom: underlap + bottomSpace }}
            >
              <View
                className="grow gap-4 px-5 pt-2.5"
                style={column}
                ref={content}
                collapsable={false}
              >
                <ScrollerContext value={scroller}>{children}</ScrollerContext>
              </View>
            </KeyboardAwareScrollView>
          ) : (
            <View className="flex-1" style={[column, { paddingBottom: underlap }]}>
              {children}
            </View>
          )}
        </ScrollContext>

        {floating ? (
          <View
            className="absolute items-end px-5"
            style={[column, { bottom: underlap + 16 }]}
            pointerEvents="box-none"
          >
            {floating}
          </View>
        ) : null}
      </View>

      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomBar }}>
          <View
            className="border-t border-line bg-white"
            style={{ paddingBottom: bottomBar }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomBar)}
          >
            <View className="gap-2.5 px-5 py-3" style={column}>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
      <TapShield />
    </View>
  );
};
