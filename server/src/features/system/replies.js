import { listOf, onlyFor, shape, text } from "../../replies/shapes.js";
import { brand } from "../developer/replies.js";

export const health = shape({
  status: text,
  problems: listOf(text).describe("What needs an operator, in plain words"),
});

const sampleAccount = shape({
  name: text,
  phone: text,
  role: text,
  note: text,
  firm: text.optional(),
});

export const appConfig = shape({
  developer: brand.optional().describe("Once an admin has set a name or a logo"),
  reraNumberRule: text,
  sentryDsn: text.optional().describe("If crash reports are set up"),
  publicUrl: text.optional().describe("What goes before a passUrl, if it is set"),
  ...onlyFor("the demo", { sampleAccounts: listOf(sampleAccount) }),
});
