import { deskSlice } from "./desk";
import { leadQueueSlice } from "./leadQueue";
import { firmDraftSlice } from "./firmDraft";
import { sessionSlice } from "./session";

/** Every slice is kept on the phone between starts. */
export const slices = [
  // The session comes first.
  sessionSlice,
  firmDraftSlice,
  leadQueueSlice,
  deskSlice,
];
