import { useContext, useEffect, useEffectEvent, useState } from "react";
import { InSheetContext } from "../contexts/screen";
import { showRefusal } from "../redux/effects/saves";
import { messageOf } from "../services/messageOf";
import { useIsMounted } from "./useIsMounted";
import { useOnline } from "./useOnline";

/**
 * A failed save's message, for its form or sheet to show. If that has gone, or is taken away
 * before the user dismisses it, the message shows on the screen, with what was typed in the sheet.
 */
export const useFailure = () => {
  const [failed, setFailed] = useState(null);
  const online = useOnline();
  // "You're offline" must not outlast that.
  if (failed?.code === "offline" && online) setFailed(null);
  const failure = failed?.message ?? null;
  const sheet = useContext(InSheetContext);
  const isMounted = useIsMounted();

  const showOnScreen = (message) =>
    showRefusal({ title: sheet?.title ?? "Not saved", message, typed: sheet?.typedText() });

  const leave = useEffectEvent(() => {
    if (failure && sheet && !sheet.isDismissed()) showOnScreen(failure);
  });
  useEffect(() => () => leave(), []);

  const fail = (error) => {
    const message = messageOf(error);
    if (isMounted()) setFailed({ code: error.code, message });
    else showOnScreen(message);
  };
  return { failure, fail, clearFailure: () => setFailed(null) };
};
