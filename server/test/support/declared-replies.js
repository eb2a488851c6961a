// Once this is imported, every reply of every server in the process is checked against its
// route's declared shape. A mismatch becomes a 500, and fails the file even if nobody reads it.
import { subscribe } from "node:diagnostics_channel";
import * as z from "zod";
import { refusal } from "../../src/replies/refusal.js";

/** How a reply departs from what its route declares, or null. */
export const mismatchOf = (declared, { status, type, payload }) => {
  if (status < 400 && declared.content) {
    return type.split(";")[0] in declared.content ? null : `${type} is not declared`;
  }
  const { error } = (status < 400 ? declared : refusal).safeParse(JSON.parse(payload));
  return error ? z.prettifyError(error) : null;
};

const checkReply = async (request, reply, payload) => {
  const { method, url, schema } = request.routeOptions;
  const status = reply.statusCode;
  if (!schema?.reply || request.method === "HEAD" || Math.floor(status / 100) === 3) return payload;
  const type = reply.getHeader("content-type");
  const mismatch = mismatchOf(schema.reply, { status, type, payload });
  if (!mismatch) return payload;

  const message = `The ${status} of ${method} ${url} is not as its replies.js declares:\n${mismatch}`;
  console.error(message);
  process.exitCode = 1;
  reply.code(500).type("application/json").removeHeader("content-length");
  return JSON.stringify({ code: "undeclared_reply", message });
};

subscribe("fastify.initialization", ({ fastify }) => fastify.addHook("onSend", checkReply));
