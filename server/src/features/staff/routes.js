import { listQuery } from "#rules/fields";
import { staffChangeSchema, staffSchema } from "#rules/staff";
import { acts, creates, reads } from "../../handlers.js";
import { staffMember, staffPage } from "./replies.js";
import { deleteStaff, editStaff, getStaff, createStaff, lockOne, pageOfStaff } from "./service.js";

const forAdmin = (summary, schema) => ({
  config: { allow: "administer" },
  schema: { summary, reply: staffMember, ...schema },
});

const seenStaff = async (ctx, { params }) => (await lockOne(ctx, params.id)).person;

export default async (app) => {
  app.get(
    "/staff",
    forAdmin("Staff by name, with their duties", { querystring: listQuery(), reply: staffPage }),
    reads((ctx, { query }) => pageOfStaff(ctx, query)),
  );

  app.get(
    "/staff/:id",
    forAdmin("A member of staff"),
    reads((ctx, { params }) => getStaff(ctx, params.id)),
  );

  app.post(
    "/staff",
    forAdmin("Add a member of staff", { body: staffSchema }),
    creates((ctx, { body }) => createStaff(ctx, body)),
  );

  app.patch(
    "/staff/:id",
    forAdmin("Change a name, duties or a desk's projects", { body: staffChangeSchema }),
    acts((ctx, { params, body }) => editStaff(ctx, params.id, body), seenStaff),
  );

  app.post(
    "/staff/:id/remove",
    forAdmin("Shut a member of staff out, and free their number"),
    acts((ctx, { params }) => deleteStaff(ctx, params.id), seenStaff),
  );
};
