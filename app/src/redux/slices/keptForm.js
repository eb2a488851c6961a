import { createSlice } from "@reduxjs/toolkit";
import { signedOut } from "./session";

const drop = (forms, { payload }) => void delete forms[payload.memberId];

/** The form with an attachment that each member has open: `{screen, params, values?}`. */
export const keptFormSlice = createSlice({
  name: "keptForm",
  initialState: {},
  reducers: {
    // Redux freezes what it stores, and the form goes on changing its own values.
    formKept: {
      prepare: (form) => ({ payload: JSON.parse(JSON.stringify(form)) }),
      reducer: (forms, { payload: { memberId, ...form } }) => void (forms[memberId] = form),
    },
    formLeft: drop,
  },
  extraReducers: (builder) => builder.addCase(signedOut, drop),
});

export const { formKept, formLeft } = keptFormSlice.actions;
