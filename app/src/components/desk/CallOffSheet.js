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

/** Rejects a request or cancels a visit, with the reason that the agent is given. */
export const CallOffSheet = ({ open, action, visit, onSubmit, onClose }) => (
  <ReasonSheet
    open={open}
    onClose={onClose}
    title={`${ACTIONS[action].longTitle}?`}
    message={summaryOf(visit)}
    presets={PRESETS[action]}
    hint={`${visit.memberName} will read this.`}
    confirmLabel={ACTIONS[action].longTitle}
    danger
    onConfirm={(reason) => onSubmit({ reason })}
  />
);
