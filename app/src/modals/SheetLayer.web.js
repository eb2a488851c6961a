import { useContext, useState } from "react";
import { Modal, View } from "react-native";
import { InSheetContext, MayFocusContext } from "../contexts/screen";

/** A modal dialog holds the keyboard's focus, and closes on Escape. */
export const SheetLayer = ({ title, onRequestClose, children }) => {
  const isOverSheet = Boolean(useContext(InSheetContext));
  const [mayFocus, setMayFocus] = useState(!isOverSheet);
  return (
    <Modal
      transparent
      aria-label={title}
      onRequestClose={onRequestClose}
      onShow={() => setMayFocus(true)}
    >
      <View dataSet={{ sheetLayer: "" }} className="flex-1">
        <MayFocusContext value={mayFocus}>{children}</MayFocusContext>
      </View>
    </Modal>
  );
};

export { Fragment as SheetHost } from "react";
