// A tab takes over what others type, so that it never opens a form on an older draft.
import { onStoredByOtherTab } from "../../services/otherTabs";
import { draftDropped, draftReplaced, selectDraftsOf } from "../slices/drafts";
import { selectSession } from "../slices/session";
import { DRAFT, draftKey, noteStoredDraft } from "../storage";
import { store } from "../store";

const openHere = new Set();

/** Until the function that this gives is called, another tab's leaving does not erase the draft. */
export const holdDraft = (id) => {
  const hold = { key: draftKey(id) };
  openHere.add(hold);
  return () => openHere.delete(hold);
};

const isHeld = (key) =>
  selectSession(store.getState()).signedIn && [...openHere].some((hold) => hold.key === key);

onStoredByOtherTab(DRAFT, (key, text) => {
  const { draft, ...id } = noteStoredDraft(key, text);
  const own = selectDraftsOf(store.getState(), id.memberId)[id.purpose];
  // A copy counts as a change, and so is stored again.
  const kept = draft ?? (own && isHeld(key) && { ...own });
  store.dispatch(kept ? draftReplaced({ ...id, draft: kept }) : draftDropped(id));
});
