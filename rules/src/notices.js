import * as z from "zod";
import { choice, listQuery, optional, reference } from "./fields.js";

export const MAX_UNREAD_COUNTED = 100;

/** The topics that can be muted. Notices about the firm's own approval cannot be. */
export const NOTICE_TOPICS = {
  visits: "Visit updates",
  reminders: "Visit reminders",
  leads: "Leads and unit blocks",
  earnings: "Bookings and payments",
  offers: "Offers and project news",
};

const TOPIC_OF_TARGET = {
  visit: "visits",
  lead: "leads",
  leads: "leads",
  block: "leads",
  booking: "earnings",
  invoice: "earnings",
  offer: "offers",
  project: "offers",
};

export const topicOf = ({ type, targetType }) =>
  type === "visit_reminder" ? "reminders" : (TOPIC_OF_TARGET[targetType] ?? null);

const topics = Object.keys(NOTICE_TOPICS);

export const noticeSettingsSchema = z.object({
  mutedTopics: z
    .array(choice(topics, "a topic"), "List the topics to mute.")
    .max(topics.length, "List each topic once."),
});

export const noticeListQuery = listQuery({ after: optional(reference("a notice")) });
