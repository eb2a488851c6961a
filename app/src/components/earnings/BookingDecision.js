import { useState } from "react";
import { confirmProblem } from "#rules/bookings";
import { formatRupees } from "#rules/money";
import { useCancelBooking, useConfirmBooking } from "../../hooks/api/bookings";
import { RivalClaimSheet } from "../claims/RivalClaimSheet";
import { DecisionButtons, DecisionSheets } from "../review/Decision";

const REASONS = ["The buyer withdrew", "Booking amount not received", "Agreement value is wrong"];

export const BookingButtons = ({ booking, question }) =>
  confirmProblem(booking) ? (
    <DecisionButtons question={question} refuse="Cancel booking" />
  ) : (
    <DecisionButtons question={question} accept="Confirm" refuse="Reject" />
  );

export const BookingSheets = ({ question }) => {
  const { seen: booking, answer } = question;
  const confirm = useConfirmBooking();
  const cancel = useCancelBooking();
  const isWaiting = !confirmProblem(booking);
  const hasInvoice = booking.invoice && booking.invoice.status !== "rejected";
  const verb = isWaiting ? "Reject" : "Cancel";
  const [{ stop, open }, setStopped] = useState({});
  const confirmOrStop = () =>
    answer(confirm).catch((error) => {
      if (error.code !== "rival_claim") throw error;
      setStopped({ stop: error, open: true });
    });

  return (
    <>
      <DecisionSheets
        question={question}
        accept={{
          title: "Confirm this booking?",
          message: `This fixes the commission at ${booking.commissionRate}% of ${formatRupees(booking.agreementValue)}.`,
          confirmLabel: "Confirm booking",
          onConfirm: confirmOrStop,
        }}
        refuse={{
          title: `${verb} this booking?`,
          message: `The unit goes back on sale${hasInvoice ? ", and the invoice is rejected" : ""}. The firm sees your reason.`,
          presets: REASONS,
          confirmLabel: `${verb} booking`,
          onConfirm: (reason) => answer(cancel, { reason }),
        }}
      />
      <RivalClaimSheet
        {...{ stop, open }}
        onClose={() => setStopped({ stop, open: false })}
        onConfirm={(reason) => answer(confirm, { reason })}
      />
    </>
  );
};
