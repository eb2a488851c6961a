import * as z from "zod";
import { mobile, text } from "./fields.js";

export const personSchema = z.object({ name: text("a name"), phone: mobile });
