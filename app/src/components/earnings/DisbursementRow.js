import { formatRupees } from "#rules/money";
import { describeDeductions } from "#rules/payments";
import { formatDate } from "#rules/time";
import { Row, StatusChip, Text } from "../ui";

export const DisbursementRow = ({ disbursement, ...row }) => {
  const { amount, paidOn, reference, invoiceNumber, voidedAt, voidReason } = disbursement;
  const deductions = describeDeductions(disbursement);
  return (
    <Row
      title={formatRupees(amount)}
      subtitle={[formatDate(paidOn), invoiceNumber].filter(Boolean).join(" · ")}
      {...row}
      {...(voidedAt && { tone: "muted", right: <StatusChip label="Voided" /> })}
    >
      {deductions ? <Text variant="small">With {deductions}</Text> : null}
      <Text variant="small" tone="muted">
        Ref. {reference}
      </Text>
      {voidReason && <Text variant="small">{voidReason}</Text>}
    </Row>
  );
};
