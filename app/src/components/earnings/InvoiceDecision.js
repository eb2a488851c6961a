import { formatRupees } from "#rules/money";
import { useApproveInvoice, useRejectInvoice } from "../../hooks/api/invoices";
import { DecisionSheets } from "../review/Decision";
import { Cautions } from "./Cautions";

const REASONS = ["The invoice is not signed", "The amounts do not match", "The file is unreadable"];

export const InvoiceSheets = ({ question }) => {
  const { seen: invoice } = question;
  const approve = useApproveInvoice();
  const reject = useRejectInvoice();
  // A changed invoice has to be read again, so a second try here is refused as the first was.
  return (
    <DecisionSheets
      question={question}
      accept={{
        title: "Approve this invoice?",
        message: `${formatRupees(invoice.total)} becomes due to ${invoice.firmName}.`,
        children: <Cautions invoice={invoice} />,
        confirmLabel: "Approve invoice",
        onConfirm: () => approve.run({ seen: invoice }),
      }}
      refuse={{
        title: "Reject this invoice?",
        message: "The firm's owner sees your reason, and can raise it again.",
        presets: REASONS,
        confirmLabel: "Reject invoice",
        onConfirm: (reason) => reject.run({ seen: invoice, reason }),
      }}
    />
  );
};
