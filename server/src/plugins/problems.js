import fp from "fastify-plugin";
import { MINUTE } from "#rules/time";
import { findDiskProblem } from "../disk-room.js";

const LISTED_FOR = 5 * MINUTE;

/**
 * What `GET /health` lists. It is public, so a problem is one plain sentence that names nobody.
 *
 * - `app.watchFor(async (ctx) => text or null)`: a state, looked up cheaply at each request
 * - `app.noteProblem(text)`: something that has just happened, listed for five minutes
 */
export default fp(async (app, { files }) => {
  const checks = [() => findDiskProblem(files.directory)];
  const notedAt = new Map();

  app.decorate("watchFor", (check) => void checks.push(check));
  app.decorate("noteProblem", (text) => void notedAt.set(text, performance.now()));
  app.decorate("listProblems", async (ctx) => {
    for (const [text, at] of notedAt) if (performance.now() - at > LISTED_FOR) notedAt.delete(text);
    const found = await Promise.all(checks.map((check) => check(ctx)));
    return [...found.filter(Boolean), ...notedAt.keys()];
  });
});
