import { AxiosError } from "axios";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { join } from "node:path";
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

export const send = async (url, { method, headers, body }) => {
  const [reply] = await once(request(url, { method, headers, agent: false }).end(body), "response");
  return { status: reply.statusCode, headers: reply.headers, data: await text(reply) };
};

/** Stands in for the phone's XMLHttpRequest, which is native. */
export const overNodeHttp = async (config) => {
  const { method, headers, data: body } = config;
  const reply = await send(api.getUri(config), { method, headers: headers.toJSON(), body }).catch(
    () => {
      throw new AxiosError("Network Error", "ERR_NETWORK", config);
    },
  );
  const response = { ...reply, config };
  if (reply.status >= 400) throw new AxiosError("Refused", "ERR_BAD_REQUEST", config, {}, response);
  return response;
};

/** Runs the real server, with its sample data, for the tests of one file. */
export const withSampleServer = () => {
  let server;

  beforeAll(async () => {
    const main = join(__dirname, "../../../server/src/cli/main.js");
    server = spawn(process.execPath, [main, "demo", "--port", "0"], {
      stdio: ["ignore", "pipe", "inherit"],
    });
    api.defaults.baseURL = await new Promise((resolve, reject) => {
      server.once("exit", () => reject(new Error("The sample server did not start.")));
      server.stdout.on("data", (output) => {
        const [origin] = String(output).match(/http:\/\/[\w.]+:\d+/) ?? [];
        if (origin) resolve(origin);
      });
    });
  });

  beforeEach(() => {
    api.defaults.adapter = overNodeHttp;
  });

  afterAll(() => server.kill());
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
