import { createSlice } from "@reduxjs/toolkit";

/** How far the server's clock was ahead of the phone's, for a start with no signal. */
export const clockSlice = createSlice({
  name: "clock",
  initialState: { aheadOfPhone: 0 },
  reducers: { clockCorrected: (_state, { payload: aheadOfPhone }) => ({ aheadOfPhone }) },
});

export const { clockCorrected } = clockSlice.actions;
export const selectAheadOfPhone = (state) => state.clock.aheadOfPhone;
