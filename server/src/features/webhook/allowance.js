// A firm can move a visit at will, and each move would be an SMS to whichever number it entered.
// The count is the firm's own, so that none can silence another's buyer or learn of one.
import { DAY, shiftInstant } from "#rules/time";
import { BUYER_MESSAGES_A_DAY } from "#rules/visits/pass";
import { CATALOGUE } from "../events/catalogue/index.js";

/** Names the allowance that a message to this buyer uses. The desk's acts and reminders use none. */
export const allowanceOf = ({ type, data }, phone) =>
  data.by?.role === "staff" || CATALOGUE[type].messages.isReminder
    ? null
    : `${data.partnerId} ${phone}`;

export const messagesLeft = async ({ db, now }, allowance) => {
  if (!allowance) return Infinity;
  const { sent } = await db
    .selectFrom("events")
    .select((eb) => eb.fn.countAll().as("sent"))
    .where("allowance", "=", allowance)
    .where("timestamp", ">", shiftInstant(now, -DAY))
    .where("timestamp", "<", shiftInstant(now, DAY))
    .executeTakeFirstOrThrow();
  return BUYER_MESSAGES_A_DAY - sent;
};
