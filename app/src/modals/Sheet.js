import { useContext, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "../components/ui/Banner";
import { IconButton } from "../components/ui/IconButton";
import { SavesInDoubt } from "../components/ui/SaveNotes";
import { TapShield } from "../components/ui/TapShield";
import { Text } from "../components/ui/Text";
import { FocusContext, InSheetContext, ScrollerContext } from "../contexts/screen";
import { useOwnSave } from "../hooks/useOwnSave";
import { NOTING_TAPS } from "../hooks/useTapGuard";
import { SheetLayer } from "./SheetLayer";
import { SLIDE_TIME } from "./sheetLook";
import { SheetPanel } from "./SheetPanel";

const OpenSheet = ({ leaving, onGone, title, subtitle, tall, children }) => {
  const insets = useSafeAreaInsets();
  const scroller = useRef(null);
  const content = useRef(null);
  const scrolling = useMemo(() => ({ view: scroller, content }), []);
  const [hasTyped, setHasTyped] = useState(false);
  const [asking, setAsking] = useState(false);
  const [closing, setClosing] = useState(false);
  const isSaving = useOwnSave().isOut;
  // If a save that is out fails after the sheet has closed, its refusal shows what was typed.
  const typed = !isSaving && hasTyped;
  const texts = useRef({});
  const dismissed = useRef(false);
  const inSheet = useMemo(
    () => ({
      title,
      noteTyping: (label, text) => {
        texts.current[label] = text;
        setHasTyped(true);
      },
      typedText: () => Object.values(texts.current).filter(Boolean).join(" · "),
      isDismissed: () => dismissed.current,
    }),
    [title],
  );

  const close = () => {
    dismissed.current = true;
    setClosing(true);
  };
  const closeOrAsk = () => {
    if (!typed) return close();
    setAsking(true);
    scroller.current?.scrollTo({ y: 0 });
  };
  // One that goes without being asked to was pulled down, or its backdrop was tapped.
  const handleClose = () => {
    if (!leaving) dismissed.current = true;
    onGone();
  };
  const finish = useEffectEvent(onGone);

  const isGoing = leaving || closing;
  useEffect(() => {
    if (!isGoing) return;
    // A panel ignores a close that comes before it has been measured.
    const timer = setTimeout(finish, SLIDE_TIME);
    return () => clearTimeout(timer);
  }, [isGoing]);

  return (
    <SheetLayer title={title} onRequestClose={closeOrAsk}>
      <SheetPanel
        {...{ isGoing, tall }}
        dismissible={!typed}
        onDismiss={close}
        onGone={handleClose}
        scrollRef={scroller}
      >
        <View
          ref={content}
          collapsable={false}
          className="gap-4 px-5"
          style={{ paddingBottom: insets.bottom + 20 }}
          {...NOTING_TAPS}
        >
          <View className="-mr-2.5 flex-row items-start gap-2">
            <View className="flex-1 gap-1 pt-2">
              <Text variant="heading" role="heading" aria-level={2}>
                {title}
              </Text>
              {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
            </View>
            <IconButton plain icon="x" tone="neutral" label="Close" onPress={closeOrAsk} />
          </View>
          {asking && typed && (
            <Banner
              tone="warning"
              message="What you typed has not been saved."
              action={{ title: "Discard and close", onPress: close }}
            />
          )}
          <InSheetContext value={inSheet}>
            <ScrollerContext value={scrolling}>{children}</ScrollerContext>
          </InSheetContext>
          {isSaving && <SavesInDoubt onLayout={() => scroller.current?.scrollToEnd()} />}
        </View>
      </SheetPanel>
      <TapShield />
    </SheetLayer>
  );
};

/** A bottom sheet. Its children exist only while it shows, so their state starts fresh. */
export const Sheet = (props) => {
  const { open, onClose, onClosed } = props;
  const wanted = useContext(FocusContext) && open;
  // While it slides away it keeps what it last showed, though the caller has moved on.
  const [shown, setShown] = useState(null);
  if (wanted && shown !== props) setShown(props);
  // One that is asked for again before it has gone is a new sheet.
  const [turn, setTurn] = useState({ wanted, number: 0 });
  if (turn.wanted !== wanted) setTurn({ wanted, number: turn.number + Number(wanted) });
  if (!shown) return null;

  const handleGone = () => {
    setShown(null);
    if (open) onClose();
    onClosed?.();
  };
  return <OpenSheet key={turn.number} {...shown} leaving={!wanted} onGone={handleGone} />;
};
