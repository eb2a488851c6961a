import { createSelector, createSlice } from "@reduxjs/toolkit";

/**
 * A copy of what effects/storedLeads holds: new leads on their way to the server, oldest first, as
 * `{id, memberId, lead, projectName, state}`. The state is `waiting`, then `refused` (with a
 * `refusal`) or `sent` (with its `leadId`). One that was corrected also has a `key` and its
 * `corrections`.
 */
export const leadQueueSlice = createSlice({
  name: "leadQueue",
  initialState: [],
  reducers: { leadsLoaded: (_entries, { payload }) => payload },
});

export const { leadsLoaded } = leadQueueSlice.actions;

/** The signed-in account's entries. Another account's wait, unseen, for it to come back. */
export const selectQueuedLeads = createSelector(
  [(state) => state.leadQueue, (state) => state.session.memberId],
  (entries, memberId) => entries.filter((entry) => entry.memberId === memberId),
);

export const selectQueuedLead = (state, id) =>
  selectQueuedLeads(state).find((entry) => entry.id === id);

export const selectUnsentCount = (state) =>
  selectQueuedLeads(state).filter((entry) => entry.state !== "sent").length;
