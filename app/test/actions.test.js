import { act, screen } from "@testing-library/react-native";
import { useAction } from "../src/hooks/useAction";
import { api } from "../src/services/api";
import { renderInApp, setConnected } from "./support/render";
import { PHONES, overNetwork, overNodeHttp, signInAs, withSampleServer } from "./support/server";

withSampleServer();
beforeEach(() => signInAs(PHONES.owner));

const renderAction = async () => {
  const latest = {};
  await renderInApp(function Subject() {
    Object.assign(
      latest,
      useAction("/leads", { changes: ["leads"], what: "Adding the lead", success: "Lead added" }),
    );
    return null;
  });
  return latest;
};

const watchRequests = (transport = overNodeHttp) => (api.defaults.adapter = jest.fn(transport));
const keysOf = (requests) => requests.mock.calls.map(([{ headers }]) => headers["Idempotency-Key"]);
const leadsWith = async ({ phone }) =>
  (await api.get("/leads", { params: { search: phone } })).data.items;
const failureOf = (action, input) =>
  act(() =>
    action.run(input).then(
      () => null,
      (error) => error,
    ),
  );

test("a lost reply is found out by its key, and the save is not sent again", async () => {
  const lead = { name: "Lost Reply", phone: "9811100001" };
  const action = await renderAction();
  const requests = watchRequests().mockImplementationOnce(
    overNetwork((deliver) => deliver().then(() => Promise.reject(new Error("Lost")))),
  );

  expect(await act(() => action.run(lead))).toMatchObject({ name: "Lost Reply" });
  expect(requests.mock.calls.map(([{ url }]) => url)).toEqual(["/leads", "/saves/check"]);
  expect(await leadsWith(lead)).toHaveLength(1);
});

test("a request that was cut is found not to have arrived, and cannot arrive later", async () => {
  const lead = { name: "Held Up", phone: "9811100005" };
  const action = await renderAction();
  const requests = watchRequests().mockImplementationOnce(
    overNetwork(() => Promise.reject(new Error("Cut"))),
  );

  expect(await failureOf(action, lead)).toMatchObject({ code: "not_arrived" });
  await expect(overNodeHttp(requests.mock.calls[0][0])).rejects.toMatchObject({
    response: { status: 409 },
  });
  expect(await leadsWith(lead)).toEqual([]);
});

test("once the server has answered, the same input is a new attempt", async () => {
  const lead = { name: "Twice", phone: "9811100002" };
  const action = await renderAction();
  const requests = watchRequests();

  await failureOf(action, lead);
  expect(await failureOf(action, lead)).toMatchObject({ status: 409, code: "duplicate_lead" });
  await failureOf(action, lead);
  expect(new Set(keysOf(requests)).size).toBe(3);
});

test("a double tap sends one request, and finishes once", async () => {
  const lead = { name: "Double Tap", phone: "9811100003" };
  const action = await renderAction();
  const requests = watchRequests();
  const onDone = jest.fn();

  await act(async () => {
    action.fire(lead, onDone);
    action.fire(lead, onDone);
  });
  await screen.findByText("Lead added");
  expect(requests).toHaveBeenCalledTimes(1);
  expect(onDone).toHaveBeenCalledTimes(1);
});

test("offline it fails at once, and is not sent when the connection returns", async () => {
  const lead = { name: "No Signal", phone: "9811100004" };
  const action = await renderAction();

  await setConnected(false);
  expect(await failureOf(action, lead)).toMatchObject({ code: "offline" });
  await setConnected(true);
  expect(await leadsWith(lead)).toEqual([]);
});

test("a failure holds the server's field messages, and neither the token nor what was typed", async () => {
  const error = await failureOf(await renderAction(), { name: "Secret Name", phone: "12" });
  expect(error.fields.phone).toMatch(/10-digit/);
  expect(JSON.stringify(error)).not.toMatch(/Bearer|Secret Name/);
});

test("an address on another server is not followed, so the token stays with ours", () => {
  expect(api.getUri({ url: "https://elsewhere.example/file" })).toMatch(
    new RegExp(`^${api.defaults.baseURL}/`),
  );
});
