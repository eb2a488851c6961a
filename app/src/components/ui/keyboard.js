export { BottomSheetTextInput as SheetTextInput } from "@gorhom/bottom-sheet";
export {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

/** The keyboard of a search would cover the end of its list. */
export const KEYBOARD_DISMISS_MODE = "on-drag";
