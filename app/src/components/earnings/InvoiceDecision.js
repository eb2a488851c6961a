import { formatRupees } from "#rules/money";
import { useAction } from "../../hooks";
import { Decision } from "../review/Decision";

const REASONS = ["The invoice is not signed", "The amounts do not match", "The file is unreadable"];

export const InvoiceDecision = ({ invoice }) => {
  const approve = useAction(`/invoices/${invoice.id}/approve`, { success: "Invoice approved" });
  const reject = useAction(`/invoices/${invoice.id}/reject`, { success: "Invoice rejected" });
  return (
    <Decision
      accept={{
        button: "Approve",
        title: "Approve this invoice?",
        message: `${formatRupees(invoice.total)} becomes due to ${invoice.firmName}.`,
        confirmLabel: "Approve invoice",
        onConfirm: () => approve.run(),
      }}
      refuse={{
        button: "Reject",
        title: "Reject this invoice?",
        message: "The firm's owner sees your reason, and can raise it again.",
        presets: REASONS,
        confirmLabel: "Reject invoice",
        onConfirm: (reason) => reject.run({ reason }),
      }}
    />
  );
};
