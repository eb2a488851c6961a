import { useImperativeHandle } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { useReveal } from "../../hooks/useReveal";

/** Binds any control that takes `value`, `onChange` and `error` to a form from useAppForm. */
export const FormControl = ({ as: Control, form, name, onChange, ...props }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const [frame, reveal] = useReveal();
  // The form focuses its first field that has an error.
  useImperativeHandle(field.ref, () => ({ focus: reveal }));
  return (
    <View ref={frame} collapsable={false} className="gap-4">
      <Control
        name={name}
        value={field.value}
        onChange={(value, ...more) => {
          field.onChange(value);
          onChange?.(value, ...more);
        }}
        error={fieldState.error?.message}
        {...props}
      />
    </View>
  );
};
