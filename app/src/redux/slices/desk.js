import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { dutiesNoted, sessionExpired, signedOut } from "./session";

const initialState = { project: null };

/** A desk serves one site all day, so it is chosen once. */
export const deskSlice = createSlice({
  name: "desk",
  initialState,
  reducers: { deskProjectChosen: (_state, { payload: project }) => ({ project }) },
  extraReducers: (builder) =>
    builder
      .addCase(dutiesNoted, (state, { payload }) => (payload.hasChanged ? initialState : state))
      .addMatcher(isAnyOf(signedOut, sessionExpired), () => initialState),
});

export const { deskProjectChosen } = deskSlice.actions;
export const selectDeskProject = (state) => state.desk.project;
