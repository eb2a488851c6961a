import { awaitedCodeSlice } from "./awaitedCode";
import { clockSlice } from "./clock";
import { deskSlice } from "./desk";
import { draftsSlice } from "./drafts";
import { leadQueueSlice } from "./leadQueue";
import { savesSlice } from "./saves";
import { sessionSlice } from "./session";

/** Each is kept on the phone between starts; the lead queue by effects/storedLeads. */
export const slices = [
  // The session comes first.
  sessionSlice,
  awaitedCodeSlice,
  draftsSlice,
  leadQueueSlice,
  deskSlice,
  savesSlice,
  clockSlice,
];
