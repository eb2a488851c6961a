import { inTransaction } from "../../src/db/transaction.js";
import { createLead } from "../../src/features/leads/service.js";

/** `Buyer 1` to `Buyer N`, through the service, since the API limits how fast one account asks. */
export const makeManyLeads = ({ app }, { id, partnerId }, count) =>
  inTransaction(
    { ...app.createContext(), caller: { id, partnerId, role: "member" } },
    async (ctx) => {
      for (let serial = 1; serial <= count; serial += 1) {
        await createLead(ctx, { name: `Buyer ${serial}`, phone: `+91${7_000_000_000 + serial}` });
      }
    },
  );
