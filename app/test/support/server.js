import { AxiosError, CanceledError } from "axios";
import { once } from "node:events";
import { request } from "node:http";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { api } from "../../src/services/api";
import { startSession } from "../../src/redux/effects/session";

// From the sample data's cast.
export const PHONES = {
  staff: "+919000000001",
  owner: "+919000000002",
  agent: "+919000000003",
  teammate: "+919000000004",
};

export const send = async (url, { method, headers, body, signal }) => {
  const outgoing = request(url, { method, headers, agent: false });
  signal?.addEventListener("abort", () => outgoing.destroy());
  const [reply] = await once(outgoing.end(body), "response");
  return { status: reply.statusCode, headers: reply.headers, data: await text(reply) };
};

/**
 * Stands in for the phone's XMLHttpRequest, which is native. `carry(deliver, config)` is the
 * network between: it may delay `deliver()`, skip it, or throw away its reply. Whatever it does,
 * the request ends at its `timeout` or its `signal`, and a failure is a network error.
 */
export const overNetwork = (carry) => async (config) => {
  const { method, headers, data: body, timeout } = config;
  const connection = new AbortController();
  const { signal } = connection;
  const deliver = async () => {
    if (signal.aborted) throw new Error("The request had ended before it was sent.");
    return send(api.getUri(config), { method, headers: headers.toJSON(), body, signal });
  };

  let timer;
  const reply = await new Promise((resolve, reject) => {
    const fail = (message, code) => reject(new AxiosError(message, code, config));
    if (timeout) timer = setTimeout(() => fail("Timed out", "ETIMEDOUT"), timeout);
    config.signal?.addEventListener("abort", () => reject(new CanceledError(null, config)));
    (async () => carry(deliver, config))().then(resolve, () =>
      fail("Network Error", "ERR_NETWORK"),
    );
  }).finally(() => {
    clearTimeout(timer);
    connection.abort();
  });

  const response = { ...reply, config };
  if (reply.status >= 400) throw new AxiosError("Refused", "ERR_BAD_REQUEST", config, {}, response);
  return response;
};

/** A network that works. */
export const overNodeHttp = overNetwork((deliver) => deliver());

/** Runs the real server, with its sample data, for the tests of one file. */
export const withSampleServer = () => {
  let loan;

  beforeAll(async () => {
    loan = connect(process.env.SAMPLE_SERVERS_PORT, "127.0.0.1");
    api.defaults.baseURL = String((await once(loan, "data"))[0]);
  });

  beforeEach(() => {
    api.defaults.adapter = overNodeHttp;
  });

  afterAll(() => once(loan.end(), "close"));
};

const post = async (path, body, token) => {
  const headers = { "content-type": "application/json", authorization: `Bearer ${token}` };
  const { status, data } = await send(api.defaults.baseURL + path, {
    method: "POST",
    headers,
    body: JSON.stringify(body),
  });
  if (status >= 400) throw new Error(`POST ${path} answered ${status}: ${data}`);
  return JSON.parse(data);
};

const tokenFor = async (phone) => {
  const { code } = await post("/auth/otp/request", { phone });
  return (await post("/auth/otp/verify", { phone, code })).token;
};

/** Something that another person does, on another phone. */
export const postAs = async (phone, path, body = {}) => post(path, body, await tokenFor(phone));

/** Signs in without the screen, and gives `{member, partner}`. */
export const signInAs = async (phone) => {
  await startSession(await tokenFor(phone));
  return (await api.get("/me")).data;
};
