import { useState } from "react";
import { View } from "react-native";
import { useAction } from "../../hooks";
import { ConfirmSheet, ReasonSheet } from "../../modals";
import { Banner, Button } from "../ui";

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
export const DecisionButtons = ({ submission, findings, onDecided }) => {
  // A sheet keeps the submission that it opened on, so one that arrives meanwhile is not decided.
  const [{ action, seen = submission }, setDeciding] = useState({});
  const path = `/partners/${submission.partnerId}`;
  const approve = useAction(`${path}/approve`, { success: "Approved" });
  const reject = useAction(`${path}/reject`, { success: "Rejected" });
  const close = () => setDeciding({});
  const warnings = findings.filter(({ tone }) => tone === "warning").map(({ text }) => text);

  return (
    <View className="w-full max-w-[520px] flex-row gap-3 self-end">
      <Button
        variant="danger"
        title="Reject"
        className="flex-1"
        onPress={() => setDeciding({ action: "reject", seen: submission })}
      />
      <Button
        title="Approve"
        className="flex-1"
        disabled={findings.some(({ tone }) => tone === "danger")}
        onPress={() => setDeciding({ action: "approve", seen: submission })}
      />
      <ConfirmSheet
        open={action === "approve"}
        onClose={close}
        title={`Approve ${seen.firmName}?`}
        message={ON_APPROVAL[seen.kind]}
        confirmLabel={warnings.length > 0 ? "Approve anyway" : "Approve"}
        onConfirm={() => approve.run({ submissionId: seen.id }).then(onDecided)}
      >
        {warnings.length > 0 && <Banner tone="warning" message={warnings.join("\n")} />}
      </ConfirmSheet>
      <ReasonSheet
        open={action === "reject"}
        onClose={close}
        title={`Reject ${seen.firmName}?`}
        message="The owner sees your reason, and can send it again."
        presets={REJECTION_REASONS}
        confirmLabel="Reject"
        danger
        onConfirm={(reason) => reject.run({ submissionId: seen.id, reason }).then(onDecided)}
      />
    </View>
  );
};
