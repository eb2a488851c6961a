// A submission may leave fields out, and the app's always leaves out an account that it saw masked.
import { bankPairProblem } from "#rules/partners/submissions";
import { readRow } from "../../db/rows.js";
import { invalid } from "../../refusals.js";
import { stale } from "../../stale.js";
import { getOwnFirm } from "./directory.js";
import { detailsOf, findLatestSubmission } from "./queries.js";

/**
 * The whole details of a locked firm's new submission. What is left out comes from the submission
 * that it is `basedOn`, else from the one that waits, else from the details that the firm holds.
 */
export const completeDetails = async (ctx, partner, { after, basedOn, ...input }) => {
  const latest = await findLatestSubmission(ctx.db, partner.id);
  if (after && after !== latest.id) {
    const message = "Newer details were sent meanwhile, so these were not. Check them first.";
    throw stale(message, await getOwnFirm(ctx), ["submission"]);
  }
  const usual = latest.status === "pending" ? latest.id : partner.submissionId;
  const base = await readRow(ctx.db, "submissions", basedOn ?? usual);
  if (base?.partnerId !== partner.id) {
    throw invalid({ basedOn: "This is not one of your firm's submissions." });
  }
  const doubt = !after && !basedOn && bankPairProblem(input, base, latest);
  if (doubt) throw invalid(doubt);
  // Supporting files spoke for the submission that they came with, and stay there once it is approved.
  const carried = base.status === "approved" ? null : base.supportingFiles;
  const supportingFiles = input.supportingFiles ? JSON.stringify(input.supportingFiles) : carried;
  return { ...detailsOf({ ...base, ...input }), supportingFiles };
};
