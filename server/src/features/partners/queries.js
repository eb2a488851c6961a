import { SUBMISSION_FIELDS } from "#rules/partners/submissions";
import { searchTextOf } from "#rules/search";
import { firmAt } from "#rules/standing";
import { plainText } from "#rules/text";
import { lockInReach } from "../../access/reach.js";
import { compileOnce } from "../../db/compile-once.js";
import { updateRow } from "../../db/rows.js";
import { nameColumns } from "../members/name.js";

// The name is part of a list's cursor, which must stay short.
const SORTED_CHARACTERS = 40;

export const detailsOf = (submission) =>
  Object.fromEntries(SUBMISSION_FIELDS.map((field) => [field, submission[field] ?? null]));

/** Holds a firm in the caller's reach, and gives it as it stands now. */
export const lockFirm = async (ctx, id) => firmAt(await lockInReach(ctx, "partners", id), ctx.now);

export const selectSubmissions = (db) =>
  db
    .selectFrom("submissions")
    .leftJoin("members", "members.id", "submissions.decidedById")
    .selectAll("submissions")
    .select("members.name as decidedByName");

export const selectSubmissionsOf = (db, partnerId) =>
  selectSubmissions(db).where("submissions.partnerId", "=", partnerId);

export const readSubmission = (db, id) =>
  selectSubmissions(db).where("submissions.id", "=", id).executeTakeFirstOrThrow();

/** The firm's newest submission with this status. */
export const findSubmission = (db, partnerId, status) =>
  selectSubmissionsOf(db, partnerId)
    .where("submissions.status", "=", status)
    .orderBy("submissions.id", "desc")
    .limit(1)
    .executeTakeFirst();

const readLatestSubmission = compileOnce(({ db }, partnerId) =>
  selectSubmissionsOf(db, partnerId)
    .orderBy((eb) => eb("submissions.status", "=", "pending"), "desc")
    .orderBy("submissions.id", "desc")
    .limit(1),
);

/** The one that waits, else the newest. Ids from two servers' clocks need not be in order. */
export const findLatestSubmission = async (db, partnerId) =>
  (await readLatestSubmission({ db }, partnerId))[0];

/** The columns of a firm that holds this submission's details. */
export const partnerColumns = (submission) => {
  const { photoUrl, ...details } = detailsOf(submission);
  const { firmName, contactName, reraNumber, email } = details;
  return {
    ...details,
    submissionId: submission.id,
    sortName: [...plainText(firmName)].slice(0, SORTED_CHARACTERS).join(""),
    searchName: searchTextOf([firmName]),
    searchText: searchTextOf([firmName, contactName, reraNumber, email]),
  };
};

/** Makes a submission's details the firm's, and its contact's name and photo the owner's. */
export const adoptDetails = async (db, partner, submission, changes) => {
  await db
    .updateTable("members")
    .set({ ...nameColumns(submission.contactName), photoUrl: submission.photoUrl })
    .where("partnerId", "=", partner.id)
    .where("role", "=", "owner")
    .execute();
  const columns = partnerColumns(submission);
  return updateRow(db, "partners", partner.id, { ...columns, ...changes });
};
