import { createSelector, createSlice } from "@reduxjs/toolkit";
import { lockedOut, signedOut } from "./session";

const without = (entries, memberId) => entries.filter((entry) => entry.memberId !== memberId);

/**
 * New leads on their way to the server, oldest first, as `{id, memberId, lead, projectName, state}`.
 * The state is `waiting`, then `refused` (with a `refusal`) or `sent` (with its `leadId`).
 */
export const leadQueueSlice = createSlice({
  name: "leadQueue",
  initialState: [],
  reducers: {
    /** A corrected lead keeps its id, and so its place. */
    leadQueued: (entries, { payload }) => {
      const index = entries.findIndex(({ id }) => id === payload.id);
      entries[index < 0 ? entries.length : index] = { ...payload, state: "waiting" };
    },
    leadAnswered: (entries, { payload }) =>
      entries.map((entry) => (entry.id === payload.id ? { ...entry, ...payload } : entry)),
    leadsDropped: (entries, { payload: ids }) => entries.filter(({ id }) => !ids.includes(id)),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, (entries, { payload }) => without(entries, payload.memberId))
      .addCase(lockedOut, (entries, { payload }) =>
        payload.code === "member_deactivated" ? without(entries, payload.memberId) : entries,
      ),
});

export const { leadQueued, leadAnswered, leadsDropped } = leadQueueSlice.actions;

/** The signed-in account's entries. Another account's wait, unseen, for it to come back. */
export const selectQueuedLeads = createSelector(
  [(state) => state.leadQueue, (state) => state.session.memberId],
  (entries, memberId) => entries.filter((entry) => entry.memberId === memberId),
);

export const selectQueuedLead = (state, id) =>
  selectQueuedLeads(state).find((entry) => entry.id === id);

export const selectUnsentCount = (state) =>
  selectQueuedLeads(state).filter((entry) => entry.state !== "sent").length;
