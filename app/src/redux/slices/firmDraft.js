import { createSlice } from "@reduxjs/toolkit";
import { signedOut } from "./session";

/**
 * The unsent firm form, by member: `{after, values, unsent, place, openFor}`. `after` is the id of the
 * submission that it follows, so a draft is void once a newer one exists.
 */
export const firmDraftSlice = createSlice({
  name: "firmDraft",
  initialState: {},
  reducers: {
    firmDraftChanged: {
      // The account number goes no further than the form's memory, not even into an action.
      prepare: ({ values: { bankAccount, bankAccountAgain, ...values } = {}, ...rest }) => ({
        payload: { ...rest, values },
      }),
      reducer: (drafts, { payload: { memberId, after, values, unsent, ...rest } }) => {
        const draft = drafts[memberId]?.after === after ? drafts[memberId] : {};
        drafts[memberId] = {
          ...draft,
          ...rest,
          after,
          values: { ...draft.values, ...values },
          unsent: { ...draft.unsent, ...unsent },
        };
      },
    },
    firmFormClosed: (drafts, { payload }) => void delete drafts[payload.memberId]?.openFor,
    firmDraftDropped: (drafts, { payload }) => void delete drafts[payload.memberId],
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (drafts, { payload }) => void delete drafts[payload.memberId]),
});

export const { firmDraftChanged, firmFormClosed, firmDraftDropped } = firmDraftSlice.actions;
