// Every type of event: `{summary, data, notices(data, timestamp)}`. `data` is the schema of its
// facts, and a notice is `{to, type, targetType, targetId, text}`.
// A type that also has ready-to-send messages adds `messages: {about, holds(event, current, now)}`.
import directVisits from "./direct-visits.js";
import earnings from "./earnings.js";
import firms from "./firms.js";
import leads from "./leads.js";
import publishing from "./publishing.js";
import visits from "./visits.js";

export const CATALOGUE = {
  ...visits,
  ...directVisits,
  ...firms,
  ...leads,
  ...earnings,
  ...publishing,
};
