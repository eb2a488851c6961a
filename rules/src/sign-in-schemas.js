// Apart from sign-in.js, which the app needs to start, so that starting does not wait for zod.
import * as z from "zod";
import { mobile } from "./fields.js";
import { CODE_DIGITS } from "./sign-in.js";
import { withPlainDigits } from "./text.js";

const codeMessage = `Enter the ${CODE_DIGITS}-digit code.`;

export const codeRequestSchema = z.object({ phone: mobile });
export const codeCheckSchema = z.object({
  phone: mobile,
  code: z
    .string({ error: codeMessage })
    .transform((typed) => withPlainDigits(typed).replace(/[\s-]/g, ""))
    .pipe(z.string().regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), codeMessage)),
});
