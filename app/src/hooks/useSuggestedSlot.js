import { useEffect, useEffectEvent } from "react";
import { slotAfter } from "#rules/visits/plan";

/** Picks a slot that follows the visit `after`, each time that a project is chosen. */
export const useSuggestedSlot = ({ form, plan, after, now }) => {
  const suggested = after && plan?.project ? slotAfter(plan, after, { now }) : null;
  const suggest = useEffectEvent(() => after && form.setValue("scheduledAt", suggested));
  const projectId = plan?.project?.id;
  useEffect(() => {
    suggest();
  }, [projectId]);
  return suggested;
};
