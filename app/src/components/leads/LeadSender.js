import { useEffect } from "react";
import { useOnline } from "../../hooks";
import { sendQueuedLeads, stopResting } from "../../services/leadQueue";

/** Sends what is queued when the account's app opens, and each time the connection returns. */
export const LeadSender = () => {
  const online = useOnline();
  useEffect(() => stopResting, []);
  useEffect(() => {
    if (online) sendQueuedLeads();
  }, [online]);
  return null;
};
