export { ConfirmSheet } from "./ConfirmSheet";
export { PickerSheet } from "./PickerSheet";
export { ReasonFields, ReasonSheet } from "./ReasonSheet";
export { Sheet } from "./Sheet";
