import { phoneDigitsIn } from "#rules/phone";
import { foldForSearch } from "#rules/text";
import { contains } from "../../db/rows.js";

const FEW = 500;
const TRIGRAM = /[^%_\\]{3}/u;

/** Part of the phone when the search is digits, else part of the name. */
const soughtBy = (search) => {
  const digits = phoneDigitsIn(search);
  return digits ? ["phone", digits] : ["searchName", foldForSearch(search)];
};

/** A condition on `leads`. */
export const leadMatches = (search) => {
  const [column, part] = soughtBy(search);
  return contains(`leads.${column}`, part);
};

/**
 * The ids of all the leads, of any firm, that may match, provided that they are few. Otherwise
 * null: a search that matches many fills its page soonest by reading a list in its order.
 */
export const findFewMatches = async (db, search) => {
  const [column, part] = soughtBy(search);
  if (!TRIGRAM.test(part)) return null;
  // SQLite's index takes no ESCAPE, so a special character stands for any one here.
  const pattern = `%${part.replace(/[%\\]/g, "_")}%`;
  const found = await db
    .selectFrom("leadSearch")
    .select("id")
    .where(column, "like", pattern)
    .limit(FEW + 1)
    .execute();
  return found.length > FEW ? null : found.map(({ id }) => id);
};
