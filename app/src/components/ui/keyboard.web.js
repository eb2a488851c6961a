// A browser moves the page clear of its keyboard by itself.
import { ScrollView, View } from "react-native";

export { Fragment as KeyboardProvider } from "react";
export { TextInput as SheetTextInput } from "react-native";

export const KeyboardAwareScrollView = ({ bottomOffset, ...props }) => <ScrollView {...props} />;
export const KeyboardStickyView = ({ offset, ...props }) => <View {...props} />;
export const KEYBOARD_DISMISS_MODE = "none";
