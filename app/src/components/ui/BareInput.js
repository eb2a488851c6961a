import { useContext } from "react";
import { TextInput } from "react-native";
import { colors } from "../../constants/theme";
import { InSheetContext } from "../../contexts/screen";
import { SheetTextInput } from "./keyboard";

// The box around the input shows its focus.
const BARE = {
  flex: 1,
  minWidth: 0,
  fontSize: 16,
  color: colors.ink,
  outlineWidth: 0,
  outlineStyle: "solid",
};

/** The text input inside a Field or a SearchBox. In a sheet it keeps clear of the keyboard. */
export const BareInput = ({ style, ...props }) => {
  const Input = useContext(InSheetContext) ? SheetTextInput : TextInput;
  return <Input placeholderTextColor={colors.muted} style={[BARE, style]} {...props} />;
};
