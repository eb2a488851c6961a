import { useState } from "react";
import { View } from "react-native";
import { formatRupees } from "#rules/money";
import { useMe } from "../../hooks";
import { useVoidPayment } from "../../hooks/api/invoices";
import { ReasonSheet } from "../../modals";
import { Button, Details, Section } from "../ui";
import { DisbursementRow } from "./DisbursementRow";

/** What is paid and due on an invoice, and each payment, which staff can void. */
export const InvoicePayments = ({ invoice }) => {
  const { isStaff } = useMe();
  const [voiding, setVoiding] = useState(null);
  const voidPayment = useVoidPayment();
  const voidButton = (disbursement) => (
    <Button
      small
      variant="secondary"
      title="Void"
      label={`Void ${disbursement.reference}`}
      onPress={() => setVoiding(disbursement)}
    />
  );

  return (
    <Section title="Disbursements">
      <View>
        {invoice.disbursements?.map((disbursement) => (
          <DisbursementRow
            key={disbursement.id}
            disbursement={disbursement}
            right={isStaff && voidButton(disbursement)}
          />
        ))}
        <Details
          items={[
            { label: "Disbursed", value: formatRupees(invoice.paidAmount) },
            invoice.taxWithheld && {
              label: "Tax withheld",
              value: formatRupees(invoice.taxWithheld),
            },
            invoice.roundOff && { label: "Round-off", value: formatRupees(invoice.roundOff) },
            invoice.status !== "rejected" && {
              label: "Still due",
              value: formatRupees(invoice.balance),
              strong: true,
            },
          ]}
        />
      </View>
      <ReasonSheet
        open={voiding !== null}
        onClose={() => setVoiding(null)}
        title={`Void this payment of ${formatRupees(voiding?.amount ?? 0)}?`}
        message="It stays in sight with your reason, and no longer counts as paid."
        presets={["Wrong amount", "Wrong invoice", "The bank returned it"]}
        confirmLabel="Void payment"
        danger
        onConfirm={(reason) => voidPayment.run({ seen: voiding, reason })}
      />
    </Section>
  );
};
