import * as z from "zod";
import { shape } from "../../replies/shapes.js";

export const saveOutcome = z.union([
  shape({ outcome: z.literal("not_done") }),
  shape({
    outcome: z.literal("done"),
    reply: z
      .looseObject({})
      .nullable()
      .describe("As it was first given. Null if the caller may no longer see it"),
  }),
]);
