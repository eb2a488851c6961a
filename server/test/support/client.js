import assert from "node:assert/strict";
import "./declared-replies.js";

/** Sends requests straight into an app, with no port. */
export const injectInto = (app) => async (request) => {
  const { statusCode, headers, rawPayload } = await app.inject(request);
  return { status: statusCode, headers, bytes: rawPayload };
};

/** Sends requests to a server that is listening. */
export const fetchFrom =
  (origin) =>
  async ({ method, url, headers, payload }) => {
    const response = await fetch(origin + url, { method, headers, body: payload });
    const bytes = Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: Object.fromEntries(response.headers), bytes };
  };

/**
 * `get(url)`, `post(url, body, headers)` and `patch(…)` give `{status, headers, body, bytes}`.
 * The same under `ok` insist on success and give only the body. A body that is text, a Buffer
 * or FormData is sent as it is.
 */
export const createClient = (transport, token) => {
  const send = async (method, url, body, extraHeaders) => {
    const isRaw = typeof body === "string" || Buffer.isBuffer(body) || body instanceof FormData;
    const isJson = body !== undefined && !isRaw;
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { "content-type": "application/json" }),
      ...extraHeaders,
    };
    const payload = isJson ? JSON.stringify(body) : body;
    const reply = await transport({ method, url, headers, payload });
    const text = () => reply.bytes.toString();
    const type = reply.headers["content-type"] ?? "";
    return { ...reply, body: type.includes("json") ? JSON.parse(text()) : text() };
  };

  const insist = async (method, url, ...rest) => {
    const { status, body } = await send(method, url, ...rest);
    assert.ok(status < 300, `${method} ${url} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  };

  const verbs = (via) => ({
    get: (url, headers) => via("GET", url, undefined, headers),
    post: (url, body = {}, headers) => via("POST", url, body, headers),
    patch: (url, body, headers) => via("PATCH", url, body, headers),
  });
  return { token, send, ...verbs(send), ok: verbs(insist) };
};

/** Asserts a refusal's status and, if given, its code. Gives its body. */
export const assertRefused = (reply, status, code) => {
  assert.equal(reply.status, status, JSON.stringify(reply.body));
  if (code) assert.equal(reply.body.code, code, JSON.stringify(reply.body));
  assert.ok(reply.body.message, "a refusal says why");
  return reply.body;
};

/** How many replies had each status: `{201: 1, 409: 9}`. */
export const countStatuses = (replies) =>
  replies.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});
