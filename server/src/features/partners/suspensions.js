// The record of who suspended a firm and who reinstated it. The caller has locked the firm.
import { insertRow } from "../../db/rows.js";

export const recordSuspension = ({ db, now, caller }, partnerId, reason) =>
  insertRow(db, "suspensions", { partnerId, reason, suspendedById: caller.id, suspendedAt: now });

export const recordReinstatement = ({ db, now, caller }, partnerId) =>
  db
    .updateTable("suspensions")
    .set({ reinstatedById: caller.id, reinstatedAt: now })
    .where("partnerId", "=", partnerId)
    .where("reinstatedAt", "is", null)
    .execute();

/** Newest first. */
export const readSuspensions = (db, partnerId) =>
  db
    .selectFrom("suspensions")
    .innerJoin("members as suspender", "suspender.id", "suspendedById")
    .leftJoin("members as reinstater", "reinstater.id", "reinstatedById")
    .select(["suspensions.id", "reason", "suspendedAt", "reinstatedAt"])
    .select(["suspender.name as suspendedByName", "reinstater.name as reinstatedByName"])
    .where("suspensions.partnerId", "=", partnerId)
    .orderBy("suspensions.id", "desc")
    .execute();
