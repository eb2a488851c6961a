import { useContext, useEffect, useEffectEvent, useState } from "react";
import { InSheetContext } from "../contexts/screen";
import { showRefusal } from "../redux/effects/saves";
import { messageOf } from "../services/messageOf";
import { useIsMounted } from "./useIsMounted";

/**
 * A failed save's message, for its form or sheet to show. If that has gone, or is taken away
 * before the user dismisses it, the message shows on the screen, with what was typed in the sheet.
 */
export const useFailure = () => {
  const [failure, setFailure] = useState(null);
  const sheet = useContext(InSheetContext);
  const isMounted = useIsMounted();

  const showOnScreen = (message) =>
    showRefusal({ title: sheet?.title ?? "Not saved", message, typed: sheet?.typedText() });

  const leave = useEffectEvent(() => {
    if (failure && sheet && !sheet.isDismissed()) showOnScreen(failure);
  });
  useEffect(() => () => leave(), []);

  const fail = (error) => (isMounted() ? setFailure : showOnScreen)(messageOf(error));
  return { failure, fail, clearFailure: () => setFailure(null) };
};
