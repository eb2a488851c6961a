import { sql } from "kysely";
import { partsSought } from "#rules/search";
import { CODE_LENGTH, couldBeInCode } from "#rules/visits/code";
import { anyOf } from "../../db/rows.js";
import { findFewMatches, isInAnyName, matching, narrowedTo } from "../../db/search.js";

const BUYER = { names: ["leads.searchName"], phones: ["leads.phone"], codes: ["visits.code"] };
const BUYER_AGENT_AND_FIRM = {
  ...BUYER,
  names: [...BUYER.names, "members.searchName", "partners.searchName"],
};

// Each has an index.
const CODE_ENDINGS = ["code", "substr(code, 2)", "substr(code, 3)", "substr(code, 4)"].map(sql.raw);

const findLeadsByCode = async (db, search) => {
  const parts = partsSought(search, "codes").filter(couldBeInCode);
  if (parts.length === 0) return [];
  const starts = parts.flatMap((part) =>
    CODE_ENDINGS.slice(0, CODE_LENGTH - part.length + 1).map(
      (ending) => sql`${ending} between ${part.toUpperCase()} and ${`${part.toUpperCase()}~`}`,
    ),
  );
  const visits = await db.selectFrom("visits").select("leadId").where(anyOf(starts)).execute();
  return visits.map(({ leadId }) => leadId);
};

const prepareSearch = async (db, search, columns, options) => {
  const [named, coded] = await Promise.all([
    findFewMatches(db, "leads", search, options),
    findLeadsByCode(db, search),
  ]);
  const few = named && [...named, ...coded];
  return (condition) =>
    narrowedTo(db, "visits.leadId", few, [condition, matching(search, columns)]);
};

/** Gives a function that adds a search by buyer or gate code to a condition on visits. */
export const searchByBuyer = (db, search, partnerId) =>
  prepareSearch(db, search, BUYER, { partnerId });

/** The same, also by agent or firm. The query must join `partners`. */
export const searchByAnyone = async (db, search) => {
  const excused = [];
  for (const word of partsSought(search, "names")) {
    const isIn = (table) => isInAnyName(db, table, word);
    if ((await isIn("members")) || (await isIn("partners"))) excused.push(word);
  }
  return prepareSearch(db, search, BUYER_AGENT_AND_FIRM, { excused });
};
