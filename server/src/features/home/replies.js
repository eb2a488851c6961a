import { count, listOf, onlyFor, shape } from "../../replies/shapes.js";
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
});

export const home = shape({
  ...onlyFor("partners", { month: periodFigures }),
  ...onlyFor("staff", { waiting }),
  visits: listOf(visit),
  offer: offer.nullable(),
});
