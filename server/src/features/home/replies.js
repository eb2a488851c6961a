import { count, flag, listOf, onlyFor, shape } from "../../replies/shapes.js";
import { periodFigures } from "../performance/replies.js";
import { offer } from "../publishing/replies.js";
import { visit } from "../visits/replies.js";

const waiting = shape({
  visits: count,
  outcomesDue: count,
  onboardings: count,
  bookings: count,
  invoices: count,
  invoicesToPay: count,
})
  .partial()
  .describe("Only the counts of the caller's duties");

const setup = shape({ name: flag, project: flag, staff: flag, firms: flag });

export const home = shape({
  ...onlyFor("partners", { month: periodFigures }),
  ...onlyFor("staff", { waiting }),
  ...onlyFor("an admin, until the installation is set up", { setup }),
  visits: listOf(visit),
  offer: offer.nullable(),
});
