import { useContext, useImperativeHandle, useRef, useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { InSheetContext } from "../../contexts/screen";
import { useReveal } from "../../hooks/useReveal";
import { BareInput } from "./BareInput";
import { FieldFrame, OUTLINED, outlineStyle } from "./FieldFrame";
import { Text } from "./Text";

const KINDS = {
  name: { autoCapitalize: "words", autoCorrect: false },
  phone: { inputMode: "tel", autoCorrect: false },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  url: { inputMode: "url", autoCapitalize: "none", autoCorrect: false },
  code: { autoCapitalize: "characters", autoCorrect: false, spellCheck: false },
  digits: { inputMode: "numeric" },
  decimal: { inputMode: "decimal" },
};

export const Field = ({
  label,
  optional,
  hint,
  error,
  kind,
  prefix,
  right,
  disposable = false,
  className,
  frameRef,
  onFocus,
  onBlur,
  onChangeText,
  style,
  ...input
}) => {
  const sheet = useContext(InSheetContext);
  const [focused, setFocused] = useState(false);
  const following = (handler, isFocused) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };
  return (
    <FieldFrame ref={frameRef} {...{ label, optional, hint, error, className }}>
      <View
        className={OUTLINED}
        style={outlineStyle({ error, focused, disabled: input.editable === false })}
      >
        {prefix ? <Text tone="muted">{prefix}</Text> : null}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          onChangeText={(text) => {
            if (!disposable) sheet?.noteTyping(label, text);
            onChangeText?.(text);
          }}
          onFocus={following(onFocus, true)}
          onBlur={following(onBlur, false)}
          style={[
            { paddingVertical: 14 },
            input.multiline && { minHeight: 104, textAlignVertical: "top" },
            style,
          ]}
          {...KINDS[kind]}
          {...input}
        />
        {right}
      </View>
    </FieldFrame>
  );
};

/** A Field bound to one value of a form from useAppForm. */
export const FormField = ({ form, name, onChangeText, ...props }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const input = useRef(null);
  const [frame, reveal] = useReveal();
  // The form focuses its first field that has an error.
  useImperativeHandle(ref, () => ({
    focus: () => {
      input.current.focus();
      reveal();
    },
  }));
  return (
    <Field
      ref={input}
      frameRef={frame}
      value={String(value ?? "")}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
};
