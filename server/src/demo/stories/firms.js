import { insertRow, updateRow } from "../../db/rows.js";
import { FIRM_NAMES, PEOPLE } from "../cast.js";

export const firms = ({ scene, day, date, ids }) => {
  for (const key of ["owner", "rival"]) {
    const { firm, name, phone, role } = PEOPLE[key];
    scene(day(-100), key, async ({ db, now, caller }) => {
      ids.firms[firm] ??= (
        await insertRow(db, "partners", {
          firmName: FIRM_NAMES[firm],
          contactName: name,
          phone,
          email: `${firm}@example.com`,
          reraNumber: "A51800000001",
          reraExpiry: date(700),
          reraDocUrl: "",
          taxId: "ABCFE1234F",
          bankAccount: "000111222333",
          bankCode: "SMPL0000001",
          status: "approved",
          reraExpired: 0,
          createdAt: now,
        })
      ).id;
      await updateRow(db, "members", caller.id, { partnerId: ids.firms[firm], name, role });
    });
  }
};
