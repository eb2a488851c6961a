import * as z from "zod";
import { optional, wholeNumberBetween } from "../fields.js";
import { partnerSchema } from "../partners/schemas.js";

const LONGEST_WAIT_SECONDS = 20;

export const readingQuery = z.object({
  wait: wholeNumberBetween("the seconds to wait", 0, LONGEST_WAIT_SECONDS).default(0),
});

export const certificateCheckQuery = (rule) => {
  const { reraNumber, reraExpiry, firmName, contactName } = partnerSchema(rule).shape;
  return z.object({
    reraNumber,
    reraExpiry,
    firmName: optional(firmName),
    contactName: optional(contactName),
  });
};
