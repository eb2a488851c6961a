// Every new lead is stored on the phone before it is sent, so neither a lost signal nor a closed
// app loses it.
import { onlineManager } from "@tanstack/react-query";
import { changedFields } from "#rules/changes";
import { SECOND } from "#rules/time";
import { keepReply } from "../../services/savedRecords";
import { selectQueuedLead, selectQueuedLeads } from "../slices/leadQueue";
import { refusalOutdated } from "../slices/saves";
import { selectSession } from "../slices/session";
import { store } from "../store";
import { randomId } from "../../utils/randomId";
import { api } from "../../services/api";
import { ApiError } from "../../services/apiError";
import { reportError } from "../../services/crashReports";
import { oneTabAtATime } from "../../services/otherTabs";
import { refresh } from "../../services/queryCache";
import { showRefusal } from "./saves";
import { dropLeads, loadLeads, storeAnswer, storeLead } from "./storedLeads";

const RETRY_AFTER_SILENCE = 2 * SECOND;
const RETRY_AFTER_FAILURE = 10 * SECOND;
// Any other failure is about the account or the server, and says nothing of this lead.
const ABOUT_THE_LEAD = [400, 404, 409, 413, 422];
const ALREADY_SAVED = ["already_added", "already_done"];

let sending = Promise.resolve();
let retryTimer = null;
// The lead whose form is waiting for the answer, and will show a refusal itself.
let watched = null;

const entriesIn = (wanted) =>
  selectQueuedLeads(store.getState()).filter(({ state }) => state === wanted);

const mayBeSent = () => onlineManager.isOnline() && !selectSession(store.getState()).lockout;

/** Gives the lead's id on the server, if its sender may still open it. */
const send = async ({ id, key = id, lead, corrections }) => {
  try {
    const headers = { "Idempotency-Key": key };
    const { data } = await api.post("/leads", { ...lead, clientId: id }, { headers });
    if (selectQueuedLead(store.getState(), id)) keepReply(`/leads/${data.id}`, data);
    return data.id;
  } catch (error) {
    if (!ALREADY_SAVED.includes(error.code)) throw error;
    const { leadId } = error.details;
    // It had arrived before it was corrected.
    if (leadId && corrections) await api.patch(`/leads/${leadId}`, corrections);
    return leadId;
  }
};

/** The server's definite answer. Rejects when there was none, and the lead must be sent again. */
const deliver = async (entry) => {
  try {
    return { state: "sent", leadId: await send(entry) };
  } catch (error) {
    const { status, code, message, fields, details } = error;
    if (!ABOUT_THE_LEAD.includes(status) || code === "server_error") throw error;
    return { state: "refused", refusal: { status, code, message, fields, ...details } };
  }
};

const retryLater = (error) => {
  if (!(error instanceof ApiError)) reportError(error);
  const asked = error.details?.retryAfterSeconds * SECOND;
  clearTimeout(retryTimer);
  retryTimer = setTimeout(
    () => {
      retryTimer = null;
      sendQueuedLeads();
    },
    asked || (error.isOffline ? RETRY_AFTER_SILENCE : RETRY_AFTER_FAILURE),
  );
};

// A sent lead keeps its row until the list has its own.
const clearSent = async () => {
  const ids = entriesIn("sent").map(({ id }) => id);
  if (ids.length === 0) return;
  await refresh(["leads"]);
  await dropLeads(({ id }) => ids.includes(id));
};

const notAdded = ({ name }) => `${name} was not added`;

const withdrawRefusal = (id) => {
  const entry = selectQueuedLead(store.getState(), id);
  if (entry?.refusal) store.dispatch(refusalOutdated(notAdded(entry.lead)));
};

const record = async ({ id, key, lead }, answer) => {
  await storeAnswer({ id, key }, answer);
  if (selectQueuedLead(store.getState(), id)?.key !== key) return;
  if (answer.refusal && !(watched?.id === id && watched.isFormOpen())) {
    showRefusal({ title: notAdded(lead), message: answer.refusal.message });
  }
};

const drain = async () => {
  // Another tab may have had its turn meanwhile.
  await loadLeads();
  while (!retryTimer && mayBeSent()) {
    const [entry] = entriesIn("waiting");
    if (!entry) return;
    await record(entry, await deliver(entry));
  }
};

/** Sends the account's waiting leads, oldest first, until one gets no definite answer. */
export const sendQueuedLeads = () => {
  sending = sending.then(async () => {
    await oneTabAtATime("lead-queue", drain).catch(retryLater);
    clearSent().catch(reportError);
  });
  return sending;
};

/** Lets the next send start at once, as when another account signs in. */
export const cancelRetryDelay = () => {
  clearTimeout(retryTimer);
  retryTimer = null;
};

export const discardQueuedLead = (id) => {
  withdrawRefusal(id);
  return dropLeads((entry) => entry.id === id);
};

const refuseQueuedTwin = (id, { phone }) => {
  const twin = entriesIn("waiting").find((entry) => entry.id !== id && entry.lead.phone === phone);
  if (!twin) return;
  const message = `${twin.lead.name} has this number, and is waiting to be sent.`;
  throw new ApiError(409, { code: "duplicate_lead", message });
};

/** Under a new key, since the server remembers what the old one was sent with. */
const correctionOf = (earlier, lead) => ({
  key: randomId(),
  corrections: { ...earlier.corrections, ...changedFields(earlier.lead, lead) },
});

/**
 * Adds a lead, or corrects the `earlier` entry. Resolves with its id on the server, or with null if
 * it stays in the queue. A refusal rejects only while `isFormOpen()` to show it.
 */
export const addLead = async (lead, { projectName, earlier, isFormOpen }) => {
  const id = earlier?.id ?? randomId();
  refuseQueuedTwin(id, lead);
  const isFirst = entriesIn("waiting").length === 0;
  if (isFirst) watched = { id, isFormOpen };
  const { memberId } = selectSession(store.getState());
  withdrawRefusal(id);
  await storeLead({ id, memberId, lead, projectName, ...(earlier && correctionOf(earlier, lead)) });

  const sent = sendQueuedLeads();
  if (!isFirst) return null;
  await sent;
  watched = null;
  const { leadId = null, refusal } = selectQueuedLead(store.getState(), id) ?? {};
  if (!refusal || !isFormOpen()) return leadId;
  if (!earlier) await discardQueuedLead(id);
  const { status, ...reply } = refusal;
  throw new ApiError(status, reply);
};
