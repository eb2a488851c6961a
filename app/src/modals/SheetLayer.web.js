import { Modal } from "react-native";

/** A modal dialog holds the keyboard's focus, and closes on Escape. */
export const SheetLayer = ({ title, onRequestClose, children }) => (
  <Modal transparent aria-label={title} onRequestClose={onRequestClose}>
    {children}
  </Modal>
);

export { Fragment as SheetHost } from "react";
