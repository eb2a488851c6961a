// Every save in hooks/api, against the real server, first with its request cut and then its reply.
// A new save needs a row in server/test/every-save/rows.js.
import { act, screen } from "@testing-library/react-native";
import { fork } from "node:child_process";
import { once } from "node:events";
import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { Screen } from "../src/components/ui";
import { findOut } from "../src/redux/effects/saves";
import { meQuery, startSession } from "../src/redux/effects/session";
import { api } from "../src/services/api";
import { queryClient } from "../src/services/queryCache";
import { toast } from "../src/services/toast";
import { renderInApp } from "./support/render";
import { overNetwork, overNodeHttp } from "./support/server";

const HOOKS = join(__dirname, "../src/hooks/api");
const DOUBT = "We couldn't tell whether this went through";
const UNFILLED = /undefined|null|NaN|\[object/;

const files = readdirSync(HOOKS).map((file) => join(HOOKS, file));
const exported = Object.assign({}, ...files.map((file) => require(file)));
const definitions = files
  .flatMap((file) => readFileSync(file, "utf8").split(/^(?:export )?const /m))
  .map((text) => ({ name: text.match(/^\w*/)[0], text }));

/** These hooks, and all that call one of them, at any remove. */
const withCallers = (names) => {
  const callers = definitions
    .filter(
      ({ name, text }) => !names.includes(name) && names.some((one) => text.includes(`${one}(`)),
    )
    .map(({ name }) => name);
  return callers.length === 0 ? names : withCallers([...names, ...callers]);
};
const SAVES = withCallers(["useAction", "useDecision", "useEdit"]).filter((name) => exported[name]);

let server;
const answer = async () => (await once(server, "message"))[0];

beforeAll(async () => {
  server = fork(join(__dirname, "../../server/test/every-save/serve.js"), { execArgv: [] });
  api.defaults.baseURL = (await answer()).origin;
});
afterAll(() => server.disconnect());
afterEach(() => jest.restoreAllMocks());

const open = async (hook, { token, args }) => {
  api.defaults.adapter = overNodeHttp;
  await startSession(token);
  await queryClient.fetchQuery(meQuery);
  const latest = {};
  const useSave = exported[hook];
  await renderInApp(function Subject() {
    Object.assign(latest, useSave(...args));
    return <Screen title="Form" />;
  });
  return latest;
};

/** Saves over a signal that dies before or after the request arrives, and later returns. */
const saveOverCut = async (action, input, { arrives }) => {
  const sent = [];
  const replies = [];
  let signal = false;
  api.defaults.adapter = overNetwork(async (deliver, config) => {
    const isSave = config.method !== "get" && config.url !== "/saves/check";
    if (isSave) sent.push(config);
    if (isSave && arrives) replies.push(await deliver());
    if (!signal) throw new Error("No signal");
    return deliver();
  });
  const successes = jest.spyOn(toast, "success").mockClear();
  const ended = jest.fn((outcome) => outcome);
  const outcome = action.run(input).then(
    (reply) => ended({ reply }),
    (error) => ended({ error }),
  );

  await screen.findByText(DOUBT);
  await act(findOut);
  expect(screen.queryByText(UNFILLED)).toBeNull();
  expect(ended).not.toHaveBeenCalled();
  expect(successes).not.toHaveBeenCalled();

  signal = true;
  await act(findOut);
  const { reply, error } = await outcome;
  expect(screen.queryByText(DOUBT)).toBeNull();
  expect(sent).toHaveLength(1);
  return { reply, error, request: sent[0], lost: replies[0], said: successes.mock.calls.join() };
};

test("the saves are found, and reads are not taken for them", () => {
  expect(SAVES).toEqual(expect.arrayContaining(["useRequestVisit", "useApproveInvoice"]));
  expect(SAVES).not.toContain("useVisit");
});

test.each(SAVES)("%s claims nothing until it knows, and is sent once", async (hook) => {
  server.send(hook);
  const { saves, failure } = await answer();
  if (failure) throw new Error(failure);
  if (saves.length === 0) throw new Error(`Add ${hook} to server/test/every-save/rows.js.`);

  for (const save of saves) {
    const action = await open(hook, save);

    const cut = await saveOverCut(action, save.input, { arrives: false });
    expect(cut).toMatchObject({ error: { code: "not_arrived" }, said: "" });
    const late = await overNodeHttp(cut.request).catch(({ response }) => response);
    expect(JSON.parse(late.data)).toMatchObject({ code: "abandoned" });

    const { reply, error, lost, said } = await saveOverCut(action, save.input, { arrives: true });
    expect(error).toBeUndefined();
    expect([JSON.parse(lost.data), null]).toContainEqual(reply);
    expect(said).not.toMatch(UNFILLED);
    screen.unmount();
  }
});
