export { ConfirmSheet } from "./ConfirmSheet";
export { PickerSheet } from "./PickerSheet";
export { ReasonSheet } from "./ReasonSheet";
export { Sheet } from "./Sheet";
