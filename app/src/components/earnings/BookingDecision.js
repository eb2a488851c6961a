import { confirmProblem } from "#rules/bookings";
import { formatRupees } from "#rules/money";
import { useCancelBooking, useConfirmBooking } from "../../hooks/api/bookings";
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

  return (
    <DecisionSheets
      question={question}
      accept={{
        title: "Confirm this booking?",
        message: `This fixes the commission at ${booking.commissionRate}% of ${formatRupees(booking.agreementValue)}.`,
        confirmLabel: "Confirm booking",
        onConfirm: () => answer(confirm),
      }}
      refuse={{
        title: `${verb} this booking?`,
        message: `The unit goes back on sale${hasInvoice ? ", and the invoice is rejected" : ""}. The firm sees your reason.`,
        presets: REASONS,
        confirmLabel: `${verb} booking`,
        onConfirm: (reason) => answer(cancel, { reason }),
      }}
    />
  );
};
