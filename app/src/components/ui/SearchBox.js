import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { TEXT_LIMITS } from "#rules/fields";
import { noteKey } from "../../hooks/useTapGuard";
import { BareInput } from "./BareInput";
import { outlineStyle } from "./FieldFrame";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

const TYPING_PAUSE = 250;

/**
 * Keeps its own text, and calls `onSearch` with it, trimmed, once typing pauses. Enter does so at
 * once, and calls `onEnter` too. Its `ref` can `focus`, `select` and `clear` it.
 */
export const SearchBox = ({
  label,
  placeholder = label,
  onSearch,
  onEnter,
  ref,
  defaultValue = "",
  ...input
}) => {
  const [text, setText] = useState(defaultValue);
  const [focused, setFocused] = useState(false);
  const timer = useRef();
  useEffect(() => () => clearTimeout(timer.current), []);

  const change = (typed) => {
    setText(typed);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onSearch(typed.trim()), typed === "" ? 0 : TYPING_PAUSE);
  };

  const enter = () => {
    noteKey();
    clearTimeout(timer.current);
    onSearch(text.trim());
    if (text.trim()) onEnter?.(text.trim());
  };

  const box = useRef(null);
  useImperativeHandle(ref, () => ({
    focus: (options) => box.current.focus(options),
    select: () => box.current.select(),
    clear: () => change(""),
  }));

  return (
    <View
      className="min-h-12 flex-row items-center gap-2 rounded-full border pl-4 pr-1"
      style={outlineStyle({ focused })}
    >
      <Icon name="search" size={18} tone="neutral" />
      <BareInput
        ref={box}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={text}
        onChangeText={change}
        onSubmitEditing={enter}
        blurOnSubmit={!onEnter}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={TEXT_LIMITS.search}
        autoCorrect={false}
        enterKeyHint="search"
        style={{ minHeight: 44, paddingVertical: 12 }}
        {...input}
      />
      {text !== "" && (
        <IconButton plain icon="x" tone="neutral" label="Clear search" onPress={() => change("")} />
      )}
    </View>
  );
};
