import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { selectQueuedLeads } from "../src/redux/slices/leadQueue";
import { recognised, sessionExpired } from "../src/redux/slices/session";
import { store } from "../src/redux/store";
import { api } from "../src/services/api";
import { addLead, sendQueuedLeads, cancelRetryDelay } from "../src/redux/effects/leadQueue";
import { queryClient } from "../src/services/queryCache";
import { meQuery, signOut } from "../src/redux/effects/session";
import { refusalDismissed, selectRefusals } from "../src/redux/slices/saves";
import { setConnected } from "./support/render";
import { PHONES, overNodeHttp, signInAs, withSampleServer } from "./support/server";

jest.mock("../src/services/toast");

withSampleServer();

let serial = 0;
const newLead = (name) => ({ name, phone: `+9177${String((serial += 1)).padStart(8, "0")}` });
const add = (lead, options) => addLead(lead, { isFormOpen: () => true, ...options });
const queued = () => selectQueuedLeads(store.getState());
const states = () => queued().map(({ state }) => state);
const emptied = () => waitFor(() => expect(queued()).toEqual([]));
const foundOnServer = async (search) =>
  (await api.get("/leads", { params: { search } })).data.items.map(({ name }) => name).reverse();

const enter = async (phone) => {
  const { member } = await signInAs(phone);
  store.dispatch(recognised(member.id));
  return member;
};

const addOffline = async (...leads) => {
  await setConnected(false);
  for (const lead of leads) expect(await add(lead)).toBeNull();
  await sendQueuedLeads();
  await setConnected(true);
};

/** Gives the next request to `fault`, and those after it to the server. Returns all that is sent. */
const failOnce = (fault) => {
  const requests = [];
  api.defaults.adapter = (config) => (requests.push(config) === 1 ? fault : overNodeHttp)(config);
  return requests;
};

const replyWith =
  (status, data, headers = {}) =>
  async (config) => {
    throw new AxiosError(
      "Refused",
      "ERR_BAD_RESPONSE",
      config,
      {},
      { status, data, headers, config },
    );
  };

beforeEach(async () => {
  for (const { id } of store.getState().saves.refusals) store.dispatch(refusalDismissed(id));
  queryClient.mount();
  await setConnected(true);
  await enter(PHONES.agent);
});

afterEach(async () => {
  cancelRetryDelay();
  await signOut();
  queryClient.unmount();
});

test("a lead is on the phone's storage before its request leaves", async () => {
  let stored;
  failOnce(async (config) => {
    stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    return overNodeHttp(config);
  });
  const leadId = await add(newLead("Stored First"));
  expect(stored).toContain("Stored First");
  expect((await api.get(`/leads/${leadId}`)).data.name).toBe("Stored First");
  await emptied();
});

test("a lead that cannot be stored fails in its form, and the next one goes through", async () => {
  AsyncStorage.setItem.mockImplementation((key, value) =>
    value.includes("No Room")
      ? Promise.reject(new Error("The disk is full"))
      : AsyncStorage.multiSet([[key, value]]),
  );
  await expect(add(newLead("No Room"))).rejects.toThrow("The disk is full");
  expect(await add(newLead("Room Again"))).toEqual(expect.any(String));
  expect(await foundOnServer("Room")).toEqual(["Room Again"]);
});

test("leads go in order and once each, however often sending is asked for", async () => {
  await addOffline(newLead("Order 1"), newLead("Order 2"), newLead("Order 3"));
  const requests = failOnce(overNodeHttp);
  await Promise.all([sendQueuedLeads(), add(newLead("Order 4")), sendQueuedLeads()]);
  await emptied();
  expect(requests).toHaveLength(4);
  expect(await foundOnServer("Order")).toEqual(["Order 1", "Order 2", "Order 3", "Order 4"]);
});

test("a request that times out is queued, and sent again under the same key", async () => {
  const requests = failOnce(async (config) => {
    await overNodeHttp(config);
    throw new AxiosError("Timeout", "ETIMEDOUT", config);
  });
  expect(await add(newLead("Timed Out"))).toBeNull();
  expect(states()).toEqual(["waiting"]);

  await setConnected(false);
  await setConnected(true);
  await emptied();
  const [first, second] = requests.map(({ headers }) => headers["Idempotency-Key"]);
  expect(first).toHaveLength(32);
  expect(second).toBe(first);
  expect(await foundOnServer("Timed Out")).toHaveLength(1);
});

test.each([
  ["a server fault", replyWith(503, { code: "unavailable", message: "Later." })],
  ["a proxy's own page", replyWith(404, "<html>")],
  ["a suspension", replyWith(403, { code: "partner_suspended", message: "Suspended." })],
])("%s pauses the whole queue, and refuses nothing", async (_cause, fault) => {
  await addOffline(newLead("Paused"), newLead("Paused"));
  const requests = failOnce(fault);
  await sendQueuedLeads();
  await sendQueuedLeads();
  expect(states()).toEqual(["waiting", "waiting"]);
  expect(requests).toHaveLength(1);
});

test("after a 429 the queue goes on by itself", async () => {
  failOnce(replyWith(429, { code: "too_often", message: "Wait." }, { "retry-after": "1" }));
  expect(await add(newLead("Too Often"))).toBeNull();
  await emptied();
  expect(await foundOnServer("Too Often")).toHaveLength(1);
});

test("a refused lead stays with its reason, holds nothing up, and can be corrected", async () => {
  const lead = newLead("Refused 1");
  await addOffline({ ...lead, projectId: "gone" }, newLead("Refused 2"));
  await sendQueuedLeads();
  await waitFor(() => expect(states()).toEqual(["refused"]));
  expect(selectRefusals(store.getState())).toMatchObject([{ title: "Refused 1 was not added" }]);
  expect(queued()[0].refusal.message).toBe("This project was not found.");

  await add(lead, { earlier: queued()[0] });
  await emptied();
  expect(await foundOnServer("Refused")).toEqual(["Refused 2", "Refused 1"]);
});

test("a waiting lead is corrected, whether or not it had reached the server", async () => {
  const correctTo = async (name) => {
    const [earlier] = queued();
    cancelRetryDelay();
    await add({ ...earlier.lead, name }, { earlier });
    await emptied();
  };
  await addOffline(newLead("Mended Typo"));
  await correctTo("Mended Unsent");

  failOnce(async (config) => {
    await overNodeHttp(config);
    return replyWith(503, {})(config);
  });
  expect(await add(newLead("Mended Typo"))).toBeNull();
  await correctTo("Mended Arrived");
  expect(await foundOnServer("Mended")).toEqual(["Mended Unsent", "Mended Arrived"]);
});

test("a refusal goes back to an open form, and stays in the queue if the form has closed", async () => {
  const lead = newLead("Twice");
  const leadId = await add(lead);
  await emptied();
  await expect(add(lead)).rejects.toMatchObject({ code: "duplicate_lead", details: { leadId } });
  expect(queued()).toEqual([]);
  expect(selectRefusals(store.getState())).toEqual([]);
  expect(await add(lead, { isFormOpen: () => false })).toBeNull();
  expect(states()).toEqual(["refused"]);
});

test("a number that is already waiting is refused offline", async () => {
  const lead = newLead("Waiting");
  await setConnected(false);
  await add(lead);
  await expect(add({ ...lead, name: "Again" })).rejects.toThrow("Waiting has this number");
  expect(queued()).toHaveLength(1);
});

test("after a 401 the queue waits for its own account, whoever signs in and out meanwhile", async () => {
  await addOffline(newLead("Kept Apart"));
  await api.post("/auth/sign-out", {});
  await sendQueuedLeads();
  expect(store.getState().session.expired).toBe(true);
  cancelRetryDelay();

  await enter(PHONES.owner);
  await sendQueuedLeads();
  expect(queued()).toEqual([]);
  expect(await foundOnServer("Kept Apart")).toEqual([]);
  await signOut();

  await enter(PHONES.agent);
  await sendQueuedLeads();
  expect(await foundOnServer("Kept Apart")).toHaveLength(1);
});

test("signing out deletes the account's queue", async () => {
  await addOffline(newLead("Signed Out"));
  await signOut();
  expect(store.getState().leadQueue).toEqual([]);
});

test("a deactivated member's leads wait, and are sent once the account is reactivated", async () => {
  await enter(PHONES.owner);
  const ownersHeaders = { Authorization: (await api.get("/me")).config.headers.Authorization };
  const { data: member } = await api.post("/members", { name: "Leaver", phone: "9123456789" });
  store.dispatch(sessionExpired());
  await enter(member.phone);
  await addOffline(newLead("Deactivated"));

  const deactivation = { method: "post", url: `/members/${member.id}/deactivate` };
  await overNodeHttp({ ...deactivation, headers: { toJSON: () => ownersHeaders } });
  await expect(queryClient.fetchQuery(meQuery)).rejects.toThrow("deactivated");
  await sendQueuedLeads();
  expect(states()).toEqual(["waiting"]);

  const reactivation = { method: "post", url: `/members/${member.id}/reactivate` };
  await overNodeHttp({ ...reactivation, headers: { toJSON: () => ownersHeaders } });
  await queryClient.fetchQuery(meQuery);
  await sendQueuedLeads();
  expect((await api.get("/leads")).data.items).toMatchObject([
    { name: expect.stringContaining("Deactivated") },
  ]);
});
