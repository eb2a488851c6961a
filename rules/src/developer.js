import * as z from "zod";
import { optional, text } from "./fields.js";
import { uploadUrl } from "./files.js";

// The name starts every message to a buyer.
const LONGEST_NAME = 60;

export const developerSchema = z.object({
  name: text("your company's name", LONGEST_NAME),
  logoUrl: optional(uploadUrl("a logo")),
});
