// Buyers who came with no firm. Only staff know of them, so nobody is told.
import * as z from "zod";
import { factsOf, feedback, text } from "./facts.js";

const directEvent = (summary, facts) => ({
  summary,
  data: factsOf({
    ...{ projectId: text, name: text, phone: text },
    ...{ attendees: z.int(), arrivedAt: text, ...facts },
  }),
  notices: () => [],
});

export default {
  "direct_visit.completed": directEvent("A buyer walked in with no firm"),
  "direct_visit.feedback": directEvent("The desk recorded or corrected the tour", { feedback }),
  "direct_visit.undone": directEvent("That walk-in was undone"),
};
