import { useState } from "react";
import { SUBMISSION_KINDS, separableParts } from "#rules/partners/submissions";
import { useWithdrawSubmission } from "../../hooks/api/firms";
import { ConfirmSheet } from "../../modals";
import { Button } from "../ui";
import { PartChoices } from "./PartChoices";

/** Takes back a waiting submission, or some of its parts. */
export const WithdrawButton = ({ submission, ...button }) => {
  // The sheet keeps the submission that it opened on, so a newer one is not withdrawn unseen.
  const [seen, setSeen] = useState(submission);
  const [asking, setAsking] = useState(false);
  const [parts, setParts] = useState([]);
  const withdraw = useWithdrawSubmission();
  const separable = separableParts(seen);

  const ask = () => {
    setSeen(submission);
    setParts(separableParts(submission));
    setAsking(true);
  };

  return (
    <>
      <Button variant="secondary" title="Withdraw" onPress={ask} {...button} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={`Withdraw your ${separable.length > 0 ? "changes" : SUBMISSION_KINDS[seen.kind].toLowerCase()}?`}
        message={
          separable.length > 0
            ? "Tick what to withdraw. The rest goes on waiting."
            : "The developer will not review it. You can send it again later."
        }
        confirmLabel="Withdraw"
        danger
        disabled={separable.length > 0 && parts.length === 0}
        onConfirm={() =>
          withdraw.run({ seen, parts: parts.length < separable.length ? parts : [] })
        }
      >
        <PartChoices label="Withdraw" submission={seen} value={parts} onChange={setParts} />
      </ConfirmSheet>
    </>
  );
};
