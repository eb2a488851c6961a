import { useState } from "react";
import { Pressable } from "react-native";
import { PickerSheet } from "../modals/PickerSheet";
import { FieldFrame, OUTLINED, outlineStyle } from "./ui/FieldFrame";
import { Icon } from "./ui/Icon";
import { Text } from "./ui/Text";

/** A field that opens a PickerSheet. `valueLabel` names a value that was set from outside. */
export const PickerField = ({
  label,
  optional,
  hint,
  error,
  placeholder = "Choose",
  disabled,
  value,
  valueLabel,
  onChange,
  ...choices
}) => {
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState(null);
  const known = [...(choices.options ?? []), picked].find((option) => option?.value === value);
  const shown = value == null || value === "" ? null : (known?.label ?? valueLabel);

  return (
    <FieldFrame {...{ label, optional, hint, error }}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown ?? placeholder}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        className={`${OUTLINED} py-3 active:opacity-70`}
        style={outlineStyle({ error, disabled })}
      >
        <Text tone={shown ? "ink" : "muted"} className="flex-1">
          {shown ?? placeholder}
        </Text>
        {!disabled && <Icon name="chevron-down" tone="neutral" />}
      </Pressable>
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        value={value}
        clearable={optional}
        onPick={(option) => {
          setPicked(option);
          onChange(option.value, option.item);
        }}
        {...choices}
      />
    </FieldFrame>
  );
};
