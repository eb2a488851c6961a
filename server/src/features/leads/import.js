import { soughtWords } from "#rules/search";
import { selectInReach } from "../../access/reach.js";
import { isAmong, lockRow } from "../../db/rows.js";
import { record } from "../events/record.js";
import { outcomeOf, phonesIn, siftRows } from "../imports/sift.js";
import { duplicateMessage, selectFirmLeads } from "./duplicates.js";
import { lockHolder } from "./holder.js";
import { insertLeads } from "./service.js";

const keyOfName = (name) => soughtWords(name).join("");

/** Gives a function from a project's name, however it is typed, to `{projectId}` or `{cause}`. */
const projectFinder = async (ctx) => {
  const projects = await selectInReach(ctx, "projects").select(["id", "name"]).execute();
  const idsByName = new Map();
  for (const { id, name } of projects) {
    const key = keyOfName(name);
    idsByName.set(key, [...(idsByName.get(key) ?? []), id]);
  }
  return (name) => {
    const ids = idsByName.get(keyOfName(name)) ?? [];
    if (ids.length === 1) return { projectId: ids[0] };
    const advice =
      ids.length === 0
        ? "No project has this name. Write it as the Projects tab does, or leave it empty."
        : "Several projects have this name. Leave it empty, and choose one on the lead.";
    return { cause: `Project "${name}": ${advice}` };
  };
};

const fullName = (name, surname) =>
  !surname || ` ${name}`.endsWith(` ${surname}`) ? name : `${name} ${surname}`;

const toLeadRow = ({ row, record: cells, causes }, findProject) => {
  if (causes) return { row, causes };
  const { name, surname, project, ...rest } = cells;
  const { projectId, cause } = project ? findProject(project) : {};
  if (cause) return { row, causes: [cause] };
  return { row, record: { ...rest, name: fullName(name, surname), projectId } };
};

/** Adds a file's good rows, for the caller or the member `toMemberId`. */
export const importLeads = async (ctx, file, toMemberId) => {
  const { db, caller } = ctx;
  await lockRow(db, "partners", caller.partnerId);
  const holder = await lockHolder(ctx, toMemberId);
  const findProject = await projectFinder(ctx);
  const rows = file.rows.map((row) => toLeadRow(row, findProject));
  const known = await selectFirmLeads(db, caller.partnerId)
    .where(isAmong("leads.phone", phonesIn(rows)))
    .execute();
  const byPhone = new Map(known.map((lead) => [lead.phone, lead]));

  const sifted = siftRows(rows, {
    keyOf: ({ phone }) => phone,
    same: "number",
    causeOf: ({ phone }) =>
      byPhone.has(phone) ? duplicateMessage(caller, byPhone.get(phone)) : null,
  });
  const count = sifted.records.length;
  if (!file.dryRun && count > 0) {
    await insertLeads(
      ctx,
      { partnerId: caller.partnerId, ownerMemberId: holder.id },
      sifted.records,
    );
    if (holder.id !== caller.id) await record(ctx, "member.leads_added", { ...holder, count });
  }
  return outcomeOf(sifted, file);
};
