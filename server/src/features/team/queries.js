import { OPEN_LEAD_STATUSES } from "#rules/leads";
import { phoneDigitsIn } from "#rules/phone";
import { foldForSearch } from "#rules/text";
import { oneOrNotFound, selectInReach } from "../../access/reach.js";
import { readPage } from "../../db/paging.js";
import { contains } from "../../db/rows.js";
import { presentMember } from "../members/present.js";

const selectTeam = (ctx) =>
  selectInReach(ctx, "members")
    .where("members.partnerId", "is not", null)
    .selectAll("members")
    .select(({ selectFrom, fn }) =>
      selectFrom("leads")
        .select(fn.countAll().as("count"))
        .whereRef("leads.ownerMemberId", "=", "members.id")
        .where("leads.status", "in", OPEN_LEAD_STATUSES)
        .as("openLeads"),
    );

const present = (row) => ({ ...presentMember(row), openLeads: row.openLeads });

export const getMember = async (ctx, id) =>
  present(await oneOrNotFound(selectTeam(ctx), "members", id));

const matches = (search) => {
  const digits = phoneDigitsIn(search);
  return digits
    ? contains("members.phone", digits)
    : contains("members.searchName", foldForSearch(search));
};

export const listMembers = (ctx, { partnerId, active, search, ...page }) => {
  let members = selectTeam(ctx);
  if (partnerId) members = members.where("members.partnerId", "=", partnerId);
  if (active != null) members = members.where("members.active", "=", Number(active));
  if (search) members = members.where(matches(search));
  return readPage(members, page, { keys: ["members.id"], direction: "asc", present });
};
