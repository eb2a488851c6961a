import { useEffect, useRef } from "react";
import { focusForKeys } from "../services/keys";

/** A ref for the control that a keyboard starts on, if it is `wanted`. */
export const useFirstFocus = (wanted = true) => {
  const control = useRef(null);
  useEffect(() => {
    if (wanted) focusForKeys(control.current);
  }, [wanted]);
  return control;
};
