import { formatMoment } from "#rules/time";
import { describeFeedback, isEnteredLate } from "#rules/visits/arrivals";
import { CAME_FIRST } from "#rules/visits/claims";
import { useMe } from "../../../hooks";
import { Banner } from "../../ui";

/** When the buyer came, whether that was first, and what the desk made of the tour. */
export const VisitOutcome = ({ visit }) => {
  const { isStaff } = useMe();
  const { status, arrivedAt, markedAt, cameFirst, feedback } = visit;
  if (status !== "completed" || !arrivedAt) return null;
  const late = isEnteredLate(visit) ? ` Entered late, on ${formatMoment(markedAt)}.` : "";
  // Staff have the flags, which say who else came.
  const standing = !isStaff && cameFirst;
  return (
    <>
      <Banner
        tone={standing && standing !== "no" ? "success" : "neutral"}
        icon="flag"
        title={standing && CAME_FIRST[standing]}
        message={`Arrived ${formatMoment(arrivedAt)}.${late}`}
      />
      {feedback && (
        <Banner
          icon="message-square"
          title="From the site desk"
          message={describeFeedback(feedback)}
        />
      )}
    </>
  );
};
