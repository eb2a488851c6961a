import { existsSync } from "node:fs";
import { extname, join } from "node:path";
import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import { PUBLIC } from "../access/audiences.js";
import { Refusal } from "../refusals.js";

const BUILD = fileURLToPath(new URL("../../../app/dist", import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}\./;
// The document viewer's pages carry a stricter policy of their own, with their scripts' hashes.
const VIEWER_PAGE = /\/(pdf|picture)-viewer\.[0-9a-f]{32}\.html$/;
const VIEWER_POLICY = "sandbox allow-scripts; frame-ancestors 'self'";
const page = { config: { allow: PUBLIC }, schema: { hide: true }, compress: false };

export const hasWebBuild = () => existsSync(join(BUILD, "index.html"));

/** Serves the app's browser build under /app/. Any address that is not a file is a screen. */
export default async (app) => {
  app.get("/", page, (_request, reply) => reply.redirect("/app/"));
  app.get("/app", page, (_request, reply) => reply.redirect("/app/"));

  if (!hasWebBuild()) {
    app.get("/app/*", page, () => {
      throw new Refusal(404, "no_web_build", "The web app is not built. Run npm run build.");
    });
    return;
  }

  await app.register(fastifyStatic, {
    root: BUILD,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });
  app.get("/app/*", page, (request, reply) => {
    const path = request.params["*"];
    reply.header(
      "cache-control",
      HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
    );
    if (VIEWER_PAGE.test(path)) reply.header("content-security-policy", VIEWER_POLICY);
    return reply.sendFile(extname(path) ? path : "index.html");
  });
};
