import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTHS } from "../constants/theme";
import { BACKDROP_OPACITY, Handle, SLIDE_TIME, SPACE_ABOVE, SURFACE, TALL } from "./sheetLook";

const SLIDE = { duration: SLIDE_TIME };

const Backdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={BACKDROP_OPACITY}
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel={null}
  />
);

const StaticBackdrop = (props) => <Backdrop {...props} pressBehavior="none" />;

/**
 * What slides up, and down again once it `isGoing`. If it is `dismissible`, a pull down or a tap on
 * the backdrop sends it away too. Here it slides away by itself and calls `onGone`; in a browser it
 * calls `onDismiss`.
 */
export const SheetPanel = ({ isGoing, dismissible, onGone, tall, scrollRef, children }) => {
  const sheet = useRef(null);
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();

  useEffect(() => {
    if (isGoing) sheet.current?.close();
  }, [isGoing]);

  return (
    <BottomSheet
      ref={sheet}
      onClose={onGone}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose={dismissible}
      enableDynamicSizing={!tall}
      snapPoints={tall ? [TALL] : undefined}
      topInset={insets.top + SPACE_ABOVE}
      keyboardBlurBehavior="restore"
      animationConfigs={SLIDE}
      backdropComponent={dismissible ? Backdrop : StaticBackdrop}
      handleComponent={Handle}
      backgroundComponent={null}
      style={{
        ...SURFACE,
        marginHorizontal: Math.max(0, (window.width - COLUMN_WIDTHS.sheet) / 2),
      }}
    >
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
};
