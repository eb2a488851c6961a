import { createSlice } from "@reduxjs/toolkit";
import { signedOut } from "./session";

const NEVER_STORED = ["bankAccount", "bankAccountAgain"];
const NO_DRAFTS = {};

// A copy, since Redux freezes what it stores. An account number does not even enter an action.
const storable = (change) =>
  JSON.parse(
    JSON.stringify(change, (key, value) => (NEVER_STORED.includes(key) ? undefined : value)),
  );

const withoutEnded = (files) =>
  Object.fromEntries(Object.entries(files).filter(([, file]) => file));

/** Whether anything was typed or chosen in a draft. */
export const hasInput = (draft) => Object.keys({ ...draft?.values, ...draft?.unsent }).length > 0;

/**
 * Unsent forms, by member and then by purpose. A draft has the `values` that were entered, the
 * files still `unsent` by field, and `openAt`, its `{screen, params}`, until that screen is left.
 */
export const draftsSlice = createSlice({
  name: "drafts",
  initialState: {},
  reducers: {
    draftChanged: {
      prepare: (change) => ({ payload: storable(change) }),
      reducer: (drafts, { payload: { memberId, purpose, values, unsent, ...rest } }) => {
        const own = (drafts[memberId] ??= {});
        own[purpose] = {
          ...own[purpose],
          ...rest,
          values: { ...own[purpose]?.values, ...values },
          unsent: withoutEnded({ ...own[purpose]?.unsent, ...unsent }),
        };
      },
    },
    draftReplaced: (drafts, { payload: { memberId, purpose, draft } }) => {
      (drafts[memberId] ??= {})[purpose] = draft;
    },
    draftClosed: (drafts, { payload: { memberId, purpose } }) => {
      const own = drafts[memberId];
      if (hasInput(own?.[purpose])) delete own[purpose].openAt;
      else delete own?.[purpose];
    },
    draftDropped: (drafts, { payload: { memberId, purpose } }) =>
      void delete drafts[memberId]?.[purpose],
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (drafts, { payload }) => void delete drafts[payload.memberId]),
});

export const { draftChanged, draftReplaced, draftClosed, draftDropped } = draftsSlice.actions;
export const selectDraftsOf = (state, memberId) => state.drafts[memberId] ?? NO_DRAFTS;
