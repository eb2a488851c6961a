import assert from "node:assert/strict";
import { createClient } from "../../server/test/support/client.js";

/** What a server's /health lists, as one text. */
export const problemsOf = async ({ transport }) =>
  (await createClient(transport).ok.get("/health")).problems.join(" ");

/** A server with a firm and a project. After `restart` the same people talk to the new server. */
export const startSite = async (installation, options) => {
  let server = await installation.serve(options);
  const business = await installation.businessOn({ transport: (sent) => server.transport(sent) });
  const [owner, project] = [await business.firm(), await business.project()];

  const ask = (client, lead, scheduledAt) =>
    client.post("/visits", { leadId: lead.id, projectId: project.id, scheduledAt, attendees: 2 });
  const book = async (scheduledAt) => {
    const { status, body } = await ask(owner, await business.lead(owner), scheduledAt);
    assert.equal(status, 201, body.message);
    return body;
  };
  const restart = async (newOptions) => {
    await server.stop();
    return (server = await installation.serve(newOptions));
  };
  return { server, business, owner, project, ask, book, restart };
};
