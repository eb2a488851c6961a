import * as z from "zod";
import {
  TEXT_LIMITS,
  amount,
  anyPhone,
  choice,
  listQuery,
  numberBetween,
  optional,
  search,
  text,
} from "./fields.js";
import { uploadUrl } from "./files.js";

export const PROJECT_STATUS_LABELS = { upcoming: "Upcoming", launched: "Launched", ready: "Ready" };

/** A rate has at most four decimals, so times this it is a whole number. */
export const RATE_SCALE = 10_000;

const rate = (what) =>
  numberBetween(what, 0, 100).refine(
    (percent) => Math.round(percent * RATE_SCALE) / RATE_SCALE === percent,
    "Use at most four decimals.",
  );

export const projectSchema = z.object({
  name: text("the project's name"),
  city: text("the city"),
  status: choice(Object.keys(PROJECT_STATUS_LABELS), "a status"),
  startingPrice: amount("the starting price"),
  commissionRate: rate("a commission percentage"),
  taxRate: rate("a tax percentage"),
  address: optional(text("the site's address", TEXT_LIMITS.reason)),
  deskPhone: optional(anyPhone),
  coverUrl: optional(uploadUrl("a cover photo")),
});

export const projectListQuery = listQuery({ search });
