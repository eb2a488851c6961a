import { messageToShare } from "#rules/visits/pass";
import { describeChange, detailsForBuyer } from "#rules/visits/wording";
import { shareText } from "../../services/device";
import { SERVER_ADDRESS } from "../../services/serverAddress";
import { serverNow } from "../../services/serverClock";
import { useDecision } from "../useDecision";
import { useConfig } from "./config";
import { VISITS } from "./visits";

/** Gives a function that opens the share sheet with a visit's message and link. */
export const useSharePass = () => {
  const address = useConfig()?.publicUrl ?? SERVER_ADDRESS;
  // A visit that 0.1.0 saved on the phone has no link until it is read again.
  return (visit) =>
    shareText(
      visit.passUrl ? messageToShare(visit, address + visit.passUrl) : detailsForBuyer(visit),
    );
};

export const useHeadsUp = () =>
  useDecision((visit) => `/visits/${visit.id}/heads-up`, {
    facts: ["scheduledAt"],
    changes: ["visits"],
    resource: VISITS,
    what: (visit) => `The heads-up about ${visit.leadName}`,
    describeStale: (current) => describeChange(current, serverNow()),
    success: "The desk has your heads-up",
  });
