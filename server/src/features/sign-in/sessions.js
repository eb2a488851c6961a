import { TOKEN_LIFETIME } from "#rules/sign-in";
import { shiftInstant } from "#rules/time";
import { refusalFor } from "../../access/audiences.js";
import { loadCaller } from "../../access/caller.js";
import { insertRow } from "../../db/rows.js";
import { findOrCreateAccount } from "../members/accounts.js";

export const createSessions = ({ jwt, clock }) => {
  const issueToken = async (db, { id, role }) => {
    const expiresAt = shiftInstant(clock.real(), TOKEN_LIFETIME);
    const session = await insertRow(db, "sessions", { memberId: id, expiresAt });
    return jwt.sign({ sid: session.id, role, exp: Math.floor(Date.parse(expiresAt) / 1000) });
  };

  /** Signs in a number whose code was right. */
  const start = async (ctx, phone) => {
    const caller = await loadCaller(ctx, (await findOrCreateAccount(ctx, phone)).id);
    if (caller.standing === "deactivated" || caller.standing === "suspended") {
      throw refusalFor(caller);
    }
    const token = await issueToken(ctx.db, caller);
    if (caller.standing === "renewing") throw refusalFor(caller, { renewalToken: token });
    return { token, role: caller.role, partnerStatus: caller.partner?.status ?? null };
  };

  return { start };
};
