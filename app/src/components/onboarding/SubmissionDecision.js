import { useApproveSubmission, useRejectSubmission } from "../../hooks/api/firms";
import { ReasonSheet } from "../../modals";
import { ApprovalSheet } from "./ApprovalSheet";

const REJECTION_REASONS = [
  "The certificate is not readable.",
  "The RERA number does not match the certificate.",
  "The expiry date does not match the certificate.",
  "The certificate is in another name.",
  "The bank details could not be confirmed.",
];

/** Approve and Reject, for a firm's waiting submission. `notes` is from useReviewNotes. */
export const SubmissionSheets = ({ question, findings, notes, hasNext, onDecided }) => {
  // A sheet keeps the submission that it opened on, so one that arrives meanwhile is not decided.
  const { seen, asking, close } = question;
  const approve = useApproveSubmission();
  const reject = useRejectSubmission();

  return (
    <>
      <ApprovalSheet
        open={asking === "accept"}
        onClose={close}
        submission={seen}
        warnings={findings.filter(({ tone }) => tone === "warning").map(({ text }) => `${text}.`)}
        notes={notes}
        hasNext={hasNext}
        onApprove={async (refusal, onward) => {
          await approve.run({ seen, ...notes.entered, ...refusal });
          close();
          onDecided(onward);
        }}
      />
      <ReasonSheet
        danger
        open={asking === "refuse"}
        onClose={close}
        title={`Reject ${seen.firmName}?`}
        message="The owner sees your reason, and can send it again."
        presets={REJECTION_REASONS}
        confirmLabel="Reject"
        onConfirm={(reason) =>
          reject.run({ seen, reason }).then(() => onDecided({ goesOn: false }))
        }
      />
    </>
  );
};
