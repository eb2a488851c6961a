import { useContext, useEffect, useEffectEvent, useState } from "react";
import { InSheetContext } from "../contexts/screen";
import { showRefusal } from "../redux/effects/saves";
import { messageOf } from "../services/messageOf";
import { useInFront } from "./useInFront";
import { useOnline } from "./useOnline";

/**
 * A failed save's message, for its form or sheet to show. If that has gone, is covered, or is taken
 * away before the user dismisses it, the message shows on the screen, with what a sheet had typed.
 */
export const useFailure = () => {
  const [failed, setFailed] = useState(null);
  const online = useOnline();
  // "You're offline" must not outlast that.
  if (failed?.code === "offline" && online) setFailed(null);
  const failure = failed?.message ?? null;
  const sheet = useContext(InSheetContext);
  const { isInFront } = useInFront();

  const showOnScreen = ({ message, title = sheet?.title ?? "Not saved" }) =>
    showRefusal({ title, message, typed: sheet?.typedText() });

  const leave = useEffectEvent(() => {
    if (failure && sheet && !sheet.isDismissed()) showOnScreen(failed);
  });
  useEffect(() => () => leave(), []);

  const fail = (error) => {
    const refusal = { code: error.code, title: error.what, message: messageOf(error) };
    setFailed(refusal);
    if (!isInFront()) showOnScreen(refusal);
  };
  return { failure, fail, isInFront, clearFailure: () => setFailed(null) };
};
