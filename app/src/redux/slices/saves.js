import { createSelector, createSlice } from "@reduxjs/toolkit";
import { signedOut } from "./session";

const dropFrom = (list, isUnwanted) => list.filter((entry) => !isUnwanted(entry));

/**
 * `unsettled` saves have left the phone and have no outcome yet: `{key, method, path, what,
 * changes, draft, memberId, sentAt, inDoubt}`, and never their contents. `refusals` wait to be dismissed:
 * `{id, memberId, title, message, typed?}`.
 */
export const savesSlice = createSlice({
  name: "saves",
  initialState: { unsettled: [], refusals: [] },
  reducers: {
    saveSent: (state, { payload: save }) => {
      state.unsettled.push({ ...save, inDoubt: false });
    },
    saveInDoubt: (state, { payload: key }) => {
      state.unsettled = state.unsettled.map((save) =>
        save.key === key ? { ...save, inDoubt: true } : save,
      );
    },
    saveSettled: (state, { payload: key }) => {
      state.unsettled = dropFrom(state.unsettled, (save) => save.key === key);
    },
    refusalShown: (state, { payload: refusal }) => {
      const repeats = ({ title, message }) =>
        title === refusal.title && message === refusal.message;
      state.refusals = [...dropFrom(state.refusals, repeats), refusal];
    },
    /** What was refused under this title has since been done, or given up. */
    refusalOutdated: (state, { payload: title }) => {
      state.refusals = dropFrom(state.refusals, (refusal) => refusal.title === title);
    },
    refusalDismissed: (state, { payload: id }) => {
      state.refusals = dropFrom(state.refusals, (refusal) => refusal.id === id);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, ({ unsettled, refusals }, { payload }) => {
      const isTheirs = ({ memberId }) => memberId === payload.memberId;
      return { unsettled: dropFrom(unsettled, isTheirs), refusals: dropFrom(refusals, isTheirs) };
    }),
});

export const {
  saveSent,
  saveInDoubt,
  saveSettled,
  refusalShown,
  refusalOutdated,
  refusalDismissed,
} = savesSlice.actions;

const ofTheAccount = (list) =>
  createSelector([(state) => state.saves[list], (state) => state.session.memberId], (all, id) =>
    all.filter(({ memberId }) => memberId === id),
  );

export const selectUnsettledSaves = ofTheAccount("unsettled");
export const selectRefusals = ofTheAccount("refusals");

export const selectSavesInDoubt = createSelector([selectUnsettledSaves], (saves) =>
  saves.filter(({ inDoubt }) => inDoubt),
);
