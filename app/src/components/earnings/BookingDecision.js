import { confirmProblem } from "#rules/bookings";
import { formatRupees } from "#rules/money";
import { useAction } from "../../hooks";
import { Decision } from "../review/Decision";

const REASONS = ["The buyer withdrew", "Booking amount not received", "Agreement value is wrong"];

export const BookingDecision = ({ booking }) => {
  const path = `/bookings/${booking.id}`;
  const confirm = useAction(`${path}/confirm`, { success: "Booking confirmed" });
  const cancel = useAction(`${path}/reject`, { success: "Booking cancelled" });
  const isWaiting = !confirmProblem(booking);
  const hasInvoice = booking.invoice && booking.invoice.status !== "rejected";
  const verb = isWaiting ? "Reject" : "Cancel";

  return (
    <Decision
      accept={
        isWaiting && {
          button: "Confirm",
          title: "Confirm this booking?",
          message: `This fixes the commission at ${booking.commissionRate}% of ${formatRupees(booking.agreementValue)}.`,
          confirmLabel: "Confirm booking",
          onConfirm: () => confirm.run(),
        }
      }
      refuse={{
        button: isWaiting ? "Reject" : "Cancel booking",
        title: `${verb} this booking?`,
        message: `The unit goes back on sale${hasInvoice ? ", and the invoice is rejected" : ""}. The firm sees your reason.`,
        presets: REASONS,
        confirmLabel: `${verb} booking`,
        onConfirm: (reason) => cancel.run({ reason }),
      }}
    />
  );
};
