import { useContext, useEffect, useRef } from "react";
import { MayFocusContext } from "../contexts/screen";
import { focusForKeys } from "../services/keys";

/** A ref for the control that a keyboard starts on, if it is `wanted`. */
export const useFirstFocus = (wanted = true) => {
  const control = useRef(null);
  const takesFocus = useContext(MayFocusContext) && wanted;
  useEffect(() => {
    if (takesFocus) focusForKeys(control.current);
  }, [takesFocus]);
  return control;
};
