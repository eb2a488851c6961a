import { deskSlice } from "./desk";
import { leadQueueSlice } from "./leadQueue";
import { firmDraftSlice } from "./firmDraft";
import { keptFormSlice } from "./keptForm";
import { sessionSlice } from "./session";

/** Each is kept on the phone between starts; the lead queue by effects/storedLeads. */
export const slices = [
  // The session comes first.
  sessionSlice,
  firmDraftSlice,
  leadQueueSlice,
  deskSlice,
  keptFormSlice,
];
