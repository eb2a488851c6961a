import * as z from "zod";
import {
  TEXT_LIMITS,
  choice,
  email,
  listQuery,
  optional,
  reason,
  reference,
  search,
  text,
  typedDate,
} from "../fields.js";
import { uploadUrl } from "../files.js";
import { PARTNER_STATUSES } from "../standing.js";
import { plainCode } from "../text.js";
import {
  bankAccountProblem,
  bankCodeProblem,
  reraNumberProblem,
  taxIdProblem,
  withoutGaps,
} from "./identifiers.js";
import { MAX_SUPPORTING_FILES, PARTS, REVIEW_CHECKS } from "./submissions.js";

const LONGEST_TYPED_CODE = 200;
const LONGEST_FILE_NAME = 60;

const code = (what, clean, problemOf) =>
  text(what, LONGEST_TYPED_CODE)
    .transform(clean)
    .superRefine((value, context) => {
      const problem = problemOf(value);
      if (problem) context.addIssue(problem);
    });

// A JSON number would already have lost its leading zeros, or its last digits.
const bankAccount = z
  .string({
    error: ({ input }) =>
      typeof input === "number" ? "Send the account number as text." : "Enter the account number.",
  })
  .pipe(code("the account number", withoutGaps, bankAccountProblem));

/** A firm's details. `rule` is the server's rule for RERA numbers, `standard` or `extended`. */
export const partnerSchema = (rule) =>
  z.object({
    firmName: text("your firm's name"),
    contactName: text("the contact's name"),
    email,
    photoUrl: optional(uploadUrl("a photo")),
    reraNumber: code("your RERA number", plainCode, (number) => reraNumberProblem(number, rule)),
    reraExpiry: typedDate("the expiry date"),
    reraDocUrl: uploadUrl("your RERA certificate"),
    taxId: code("your PAN or GSTIN", withoutGaps, taxIdProblem),
    bankAccount,
    bankCode: code("the branch's IFSC", withoutGaps, bankCodeProblem),
  });

export const supportingFileSchema = z.object({
  name: text("a name for this file", LONGEST_FILE_NAME),
  url: uploadUrl("the file"),
});

export const applicationSchema = (rule) =>
  partnerSchema(rule).extend({
    supportingFiles: z
      .array(supportingFileSchema, { error: "Give a list of files, each with a name and a url." })
      .max(MAX_SUPPORTING_FILES, `Attach at most ${MAX_SUPPORTING_FILES} supporting files.`)
      .optional(),
  });

export const submissionSchema = (rule) =>
  applicationSchema(rule)
    .partial()
    .extend({
      after: optional(reference("the latest submission that you saw")),
      basedOn: optional(reference("the submission that supplies what is left out")),
    });

const submissionId = optional(reference("the submission that you saw"));
const someOf = (options, what) => {
  const keys = Object.keys(options);
  const error = `Give a list of at most these: ${keys.join(", ")}.`;
  return z.array(choice(keys, what), { error }).max(keys.length, error).optional();
};

export const approvalSchema = z.object({
  submissionId,
  checked: someOf(REVIEW_CHECKS, "what you checked"),
  note: optional(text("a note", TEXT_LIMITS.note)),
  attachmentUrl: optional(uploadUrl("a file")),
  refusedParts: someOf(PARTS, "a part"),
  reason: optional(reason),
});
export const withdrawalSchema = z.object({ parts: someOf(PARTS, "a part") });
export const rejectionSchema = z.object({ submissionId, reason });

export const partnerListQuery = listQuery({
  search,
  status: optional(choice([...PARTNER_STATUSES, "expiring"], "a status")),
});
