import { countOf } from "#rules/text";
import { ReasonSheet } from "../../modals";
import { ACTIONS } from "./actions";
import { summaryOf } from "./VisitParts";

const PRESETS = {
  reject: [
    "No one is free at that time",
    "The site is closed then",
    "The show flat is not available",
    "The buyer's details are incomplete",
  ],
  cancel: [
    "The buyer called to cancel",
    "The agent called to cancel",
    "The site is closed then",
    "Bad weather",
  ],
};

/** Rejects a request, or cancels a `visit` or several `visits`, with the reason that agents are given. */
export const CallOffSheet = ({ open, action, visit, visits, onSubmit, onClose }) => {
  const title = visits ? `Cancel ${countOf(visits.length, "visit")}` : ACTIONS[action].longTitle;
  return (
    <ReasonSheet
      open={open}
      onClose={onClose}
      title={`${title}?`}
      message={visits ? "This cannot be undone." : summaryOf(visit)}
      presets={PRESETS[action]}
      hint={`${visits ? "Each agent" : visit.memberName} will read this.`}
      confirmLabel={title}
      danger
      onConfirm={(reason) => onSubmit({ reason })}
    />
  );
};
