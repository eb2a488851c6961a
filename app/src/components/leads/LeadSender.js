import { useEffect } from "react";
import { useSelector } from "react-redux";
import { SECOND } from "#rules/time";
import { useOnline } from "../../hooks";
import { selectQueuedLeads } from "../../redux/slices/leadQueue";
import { sendQueuedLeads, cancelRetryDelay } from "../../redux/effects/leadQueue";

const TAKE_OVER_AFTER = 15 * SECOND;

/** Sends what is queued when the account's app opens, and each time the connection returns. */
export const LeadSender = () => {
  const online = useOnline();
  const anyWaits = useSelector(selectQueuedLeads).some(({ state }) => state === "waiting");
  useEffect(() => cancelRetryDelay, []);
  useEffect(() => {
    if (online) sendQueuedLeads();
  }, [online]);

  // The tab that queued a lead may close before it has sent it.
  useEffect(() => {
    if (!anyWaits) return;
    const timer = setTimeout(sendQueuedLeads, TAKE_OVER_AFTER);
    return () => clearTimeout(timer);
  }, [anyWaits]);
  return null;
};
