import { countOf } from "#rules/text";
import { ConfirmSheet } from "../../modals";

export const NoShowSheet = ({ open, visits, onSubmit, onClose }) => (
  <ConfirmSheet
    {...{ open, onClose }}
    title={`Mark ${countOf(visits.length, "no-show")}?`}
    message="Each agent is told. A buyer who turns up later can still be checked in."
    confirmLabel={`Mark ${countOf(visits.length, "no-show")}`}
    onConfirm={onSubmit}
  />
);
