import { isOnSite } from "#rules/visits/arrivals";

/** How each of the desk's actions looks. One with `atOnce` needs nothing more than the tap. */
export const ACTIONS = {
  confirm: { title: "Confirm", icon: "check", forward: true, atOnce: true },
  complete: { title: "Check in", icon: "log-in", forward: true },
  "here-now": { title: "Here now", icon: "log-in" },
  feedback: { title: "Feedback", longTitle: "Host and feedback", icon: "edit-3", forward: true },
  "no-show": { title: "No-show", icon: "user-x", atOnce: true },
  undo: { title: "Undo", icon: "rotate-ccw", quiet: true, atOnce: true },
  reschedule: { title: "Move", longTitle: "Move to another time", icon: "clock" },
  reject: { title: "Reject", longTitle: "Reject request", icon: "x-circle", tone: "danger" },
  cancel: { title: "Cancel", longTitle: "Cancel visit", icon: "x-circle", tone: "danger" },
};

/** A row's button for the tour names the part of it that comes next. */
export const titleOf = (action, visit, now) => {
  if (action !== "feedback") return ACTIONS[action].title;
  if (visit.tourEndedAt) return "Edit feedback";
  return isOnSite(visit, now) && !visit.feedback?.host ? "Assign host" : "Feedback";
};

/** Whether the action is what usually comes next, and so stands out. */
export const isNextStep = (action, visit) =>
  Boolean(ACTIONS[action].forward) && visit.status !== "no_show" && !visit.tourEndedAt;

// The actions that get a button of their own, by where the visit is listed.
export const FOR_REQUESTS = ["confirm", "reschedule", "reject"];
export const FOR_THE_DAY = ["complete", "confirm", "no-show", "feedback", "undo"];
export const FOR_SEARCH = [...FOR_THE_DAY, "here-now"];
export const FOR_MISFITS = ["reschedule", "cancel"];
