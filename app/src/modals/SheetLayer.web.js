import { Modal, View } from "react-native";

/** A modal dialog holds the keyboard's focus, and closes on Escape. */
export const SheetLayer = ({ title, onRequestClose, children }) => (
  <Modal transparent aria-label={title} onRequestClose={onRequestClose}>
    <View dataSet={{ sheetLayer: "" }} className="flex-1">
      {children}
    </View>
  </Modal>
);

export { Fragment as SheetHost } from "react";
