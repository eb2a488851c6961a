import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { extname, join } from "node:path";
import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import { PUBLIC } from "../access/audiences.js";
import { readBrand } from "../features/developer/service.js";
import { Refusal } from "../refusals.js";

export const WEB_BUILD = fileURLToPath(new URL("../../../app/dist", import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}\./;
// The document viewer's pages carry a stricter policy of their own, with their scripts' hashes.
const VIEWER_PAGE = /\/(pdf|picture)-viewer\.[0-9a-f]{32}\.html$/;
const VIEWER_POLICY = "sandbox allow-scripts; frame-ancestors 'self'";
const page = { config: { allow: PUBLIC }, schema: { hide: true }, compress: false };

export const hasWebBuild = (folder = WEB_BUILD) => existsSync(join(folder, "index.html"));

const hashOf = (text) => createHash("sha256").update(text).digest("hex");

const sendManifest = async (text, request, reply) => {
  const manifest = JSON.parse(text);
  const { name } = (await readBrand(request.ctx.db)) ?? {};
  const names = name && { name: `${name} ${manifest.name}`, short_name: name };
  return reply.type("application/manifest+json").send({ ...manifest, ...names });
};

// Every open window asks for it every few minutes.
const sendWorker = (text, request, reply) => {
  const policy = hashOf(reply.getHeader("content-security-policy"));
  const script = `const POLICY = "${policy}";${text}`;
  const etag = `"${hashOf(script)}"`;
  // Its scope takes in /app as well as /app/.
  reply.headers({ etag, "service-worker-allowed": "/app" }).type("text/javascript");
  // A proxy that compresses marks the tag as weak.
  const isUnchanged = request.headers["if-none-match"]?.includes(etag);
  return isUnchanged ? reply.code(304).send() : reply.send(script);
};

/** The build's files that the server completes. */
const TEMPLATES = new Map([
  ["manifest.webmanifest", sendManifest],
  ["service-worker.js", sendWorker],
]);

/** Serves the app's browser build under /app/. Any address that is not a file is a screen. */
export default async (app, { webBuild = WEB_BUILD }) => {
  app.get("/", page, (_request, reply) => reply.redirect("/app/"));
  app.get("/app", page, (_request, reply) => reply.redirect("/app/"));

  if (!hasWebBuild(webBuild)) {
    app.get("/app/*", page, () => {
      throw new Refusal(404, "no_web_build", "The web app is not built. Run npm run build.");
    });
    return;
  }

  await app.register(fastifyStatic, {
    root: webBuild,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    // These go by a file's size and date, which two builds can share: npm packs one date for all.
    etag: false,
    lastModified: false,
  });
  app.get("/app/*", page, async (request, reply) => {
    const path = request.params["*"];
    reply.header(
      "cache-control",
      HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
    );
    if (TEMPLATES.has(path)) {
      return TEMPLATES.get(path)(await readFile(join(webBuild, path), "utf8"), request, reply);
    }
    if (VIEWER_PAGE.test(path)) reply.header("content-security-policy", VIEWER_POLICY);
    return reply.sendFile(extname(path) ? path : "index.html");
  });
};
