import { useController } from "react-hook-form";

/** Binds any control that takes `value`, `onChange` and `error` to a form from useAppForm. */
export const FormControl = ({ as: Control, form, name, onChange, ...props }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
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
  );
};
