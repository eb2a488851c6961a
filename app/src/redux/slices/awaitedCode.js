import { createSlice } from "@reduxjs/toolkit";
import { CODE_LIFETIME } from "#rules/sign-in";
import { signedIn } from "./session";

/** Android may end the app while its user is reading the SMS, so the code's step is remembered. */
export const awaitedCodeSlice = createSlice({
  name: "awaitedCode",
  initialState: null,
  reducers: {
    /** `{phone, at, wasSent, sampleCode?}`, by the phone's clock. */
    codeAwaited: (_state, { payload }) => payload,
  },
  extraReducers: (builder) => builder.addCase(signedIn, () => null),
});

export const { codeAwaited } = awaitedCodeSlice.actions;
export const selectAwaitedCode = (state) => state.awaitedCode;

export const isRecent = (awaited) => !!awaited && Math.abs(Date.now() - awaited.at) < CODE_LIFETIME;
