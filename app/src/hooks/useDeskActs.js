import { useEffect, useState } from "react";
import { formatMoment } from "#rules/time";
import { describeStatus } from "#rules/visits/wording";
import { describeDone, useDeskAction } from "./useDesk";
import { api } from "../services/api";
import { serverNow } from "../services/serverClock";
import { toast } from "../services/toast";
import { messageOf } from "../services/messageOf";

// A one-tap action changes what is under the finger, so the second tap of a double tap must miss.
const DOUBLE_TAP = 400;

const describeChange = (visit) => {
  const status = describeStatus(visit, serverNow()).label;
  return `Someone has just changed ${visit.leadName}'s visit. It is now: ${status}, ${formatMoment(visit.scheduledAt)}.`;
};

/** Sends the desk's actions, and keeps each reply to show until the lists have caught up. */
export const useDeskActs = () => {
  const request = useDeskAction();
  const [replies, setReplies] = useState({});
  const [sending, setSending] = useState({});
  const [resting, setResting] = useState(false);

  useEffect(() => {
    if (!resting) return;
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, [resting]);

  const keep = (visit) => setReplies((kept) => ({ ...kept, [visit.id]: visit }));
  const mark = (visit, action) => setSending((sent) => ({ ...sent, [visit.id]: action }));

  /** If the visit has changed meanwhile, it rejects with what changed, and the `current` visit. */
  const act = async (action, visit, details) => {
    try {
      const reply = await request.run({ action, visit, ...details });
      keep(reply);
      toast.success(describeDone(action, reply));
    } catch (error) {
      if (error.code !== "stale") throw error;
      const { data: current } = await api.get(`/visits/${visit.id}`);
      keep(current);
      throw Object.assign(error, { message: describeChange(current), current });
    }
  };

  const actAtOnce = async (action, visit) => {
    setResting(true);
    mark(visit, action);
    await act(action, visit).catch((error) => toast.error(messageOf(error)));
    mark(visit, null);
  };

  const latest = (visit) =>
    replies[visit.id]?.version > visit.version ? { ...visit, ...replies[visit.id] } : visit;

  return { act, actAtOnce, latest, sending, resting };
};
