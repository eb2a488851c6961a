import { sql } from "kysely";
import { searchTextOf } from "#rules/search";
import { lockInReach } from "../../access/reach.js";
import { insertAll, isAmong, newId } from "../../db/rows.js";
import { conflict } from "../../refusals.js";
import { outcomeOf, phonesIn, siftRows } from "../imports/sift.js";
import { getInvitation } from "./queries.js";

/** Two imports at once would each find the other's numbers free, so they take turns on one row. */
const lockInvitations = (db) =>
  db
    .selectFrom("members")
    .select("id")
    .where("role", "=", "staff")
    .orderBy("id")
    .limit(1)
    .forNoKeyUpdate()
    .execute();

/** Why each of these numbers cannot be invited, for those that cannot. */
const findObstacles = async (db, phones) => {
  await lockInvitations(db);
  const invited = await db
    .selectFrom("invitations")
    .select(["phone", "firmName"])
    .where(isAmong("phone", phones))
    .execute();
  const taken = await db
    .selectFrom("members")
    .leftJoin("partners", "partners.id", "members.partnerId")
    .select(["members.phone", "partners.firmName"])
    .where(isAmong("members.phone", phones))
    .where("releasedAt", "is", sql.lit(null))
    .where((eb) => eb("members.partnerId", "is not", null).or("role", "=", "staff"))
    .execute();
  return new Map([
    ...invited.map(({ phone, firmName }) => [
      phone,
      `${firmName} is already invited with this number.`,
    ]),
    ...taken.map(({ phone, firmName }) => [
      phone,
      firmName ? `This number already belongs to ${firmName}.` : "This is a staff member's number.",
    ]),
  ]);
};

const insertInvitations = async ({ db, now, caller }, firms) => {
  const rows = firms.map((firm) => ({
    ...firm,
    id: newId(),
    searchText: searchTextOf([firm.firmName, firm.contactName ?? "", firm.reraNumber ?? ""]),
    byMemberId: caller.id,
    createdAt: now,
  }));
  await insertAll(db, "invitations", rows);
  return rows;
};

export const inviteFirm = async (ctx, firm) => {
  const obstacle = (await findObstacles(ctx.db, [firm.phone])).get(firm.phone);
  if (obstacle) throw conflict("number_taken", obstacle, { fields: { phone: obstacle } });
  const [{ id }] = await insertInvitations(ctx, [firm]);
  return getInvitation(ctx, id);
};

export const importInvitations = async (ctx, file) => {
  const obstacles = await findObstacles(ctx.db, phonesIn(file.rows));
  const sifted = siftRows(file.rows, {
    keyOf: ({ phone }) => phone,
    same: "number",
    causeOf: ({ phone }) => obstacles.get(phone),
  });
  if (!file.dryRun) await insertInvitations(ctx, sifted.records);
  return outcomeOf(sifted, file);
};

export const withdrawInvitation = async (ctx, id) => {
  await lockInReach(ctx, "invitations", id);
  const invitation = await getInvitation(ctx, id);
  if (invitation.status === "joined") {
    throw conflict("already_joined", `${invitation.firmName} has already joined.`);
  }
  await ctx.db.deleteFrom("invitations").where("id", "=", id).execute();
  return invitation;
};
