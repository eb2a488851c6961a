import { useApproveSubmission, useRejectSubmission } from "../../hooks/api/firms";
import { DecisionSheets } from "../review/Decision";
import { Banner } from "../ui";

const REJECTION_REASONS = [
  "The certificate is not readable.",
  "The RERA number does not match the certificate.",
  "The expiry date does not match the certificate.",
  "The certificate is in another name.",
  "The bank details could not be confirmed.",
];

const ON_APPROVAL = {
  onboarding: "The firm can add leads, book visits and block units at once.",
  renewal: "The renewed registration replaces the one on file.",
  change: "The new details replace those on file.",
};

/** Approve and Reject, for a firm's waiting submission. */
export const SubmissionSheets = ({ question, findings, onDecided }) => {
  // A sheet keeps the submission that it opened on, so one that arrives meanwhile is not decided.
  const { seen } = question;
  const approve = useApproveSubmission();
  const reject = useRejectSubmission();
  const warnings = findings.filter(({ tone }) => tone === "warning").map(({ text }) => `${text}.`);

  return (
    <DecisionSheets
      question={question}
      accept={{
        title: `Approve ${seen.firmName}?`,
        message: ON_APPROVAL[seen.kind],
        confirmLabel: warnings.length > 0 ? "Approve anyway" : "Approve",
        children: warnings.length > 0 && <Banner tone="warning" message={warnings.join("\n")} />,
        onConfirm: () => approve.run({ seen }).then(onDecided),
      }}
      refuse={{
        title: `Reject ${seen.firmName}?`,
        message: "The owner sees your reason, and can send it again.",
        presets: REJECTION_REASONS,
        confirmLabel: "Reject",
        onConfirm: (reason) => reject.run({ seen, reason }).then(onDecided),
      }}
    />
  );
};
