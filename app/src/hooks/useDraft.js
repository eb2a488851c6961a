import { NavigationContainerRefContext, useRoute } from "@react-navigation/native";
import { useContext, useEffect, useMemo } from "react";
import { useStore } from "react-redux";
import { holdDraft } from "../redux/effects/sharedDrafts";
import { draftChanged, draftClosed, draftDropped, selectDraftsOf } from "../redux/slices/drafts";
import { useMe } from "./useMe";
import { useCancelUploads } from "./useUploads";

/**
 * The account's draft for one purpose: `{found, read, save, discard}`, where `found` is the draft
 * as it was when the form opened. Until its screen is left, FormReopener brings the screen back.
 * After that the draft is discarded, unless it `waits` for its form to be opened again.
 */
export const useDraft = (purpose, { waits = false } = {}) => {
  const store = useStore();
  const memberId = useMe().member.id;
  const navigator = useContext(NavigationContainerRefContext);
  const { key, name: screen, params } = useRoute();
  const cancelUploads = useCancelUploads();

  const draft = useMemo(() => {
    const id = { memberId, purpose };
    const read = () => selectDraftsOf(store.getState(), memberId)[purpose];
    return {
      found: read(),
      read,
      save: (change) => void store.dispatch(draftChanged({ ...id, ...change })),
      close: () => void store.dispatch(draftClosed(id)),
      discard: () => {
        cancelUploads();
        store.dispatch(draftDropped(id));
      },
    };
  }, [store, memberId, purpose, cancelUploads]);

  // One that waits is erased only by sending or discarding it, which counts for every tab.
  useEffect(
    () => (waits ? undefined : holdDraft({ memberId, purpose })),
    [memberId, purpose, waits],
  );

  useEffect(() => {
    draft.save({ openAt: { screen, params } });
    let hasLeft = false;
    const noteLeaving = () => {
      // Unmounting is not leaving. Everything unmounts when a session ends, and when Android
      // destroys the activity behind the camera: the navigator is then gone, or has the screen still.
      const routes = navigator.getRootState()?.routes;
      if (hasLeft || !routes || routes.some((route) => route.key === key)) return;
      hasLeft = true;
      if (waits) draft.close();
      else draft.discard();
    };
    // A screen that slides away unmounts well after it was left, and one that does not, before the event.
    const stopListening = navigator.addListener("state", noteLeaving);
    return () => {
      stopListening();
      noteLeaving();
    };
  }, [draft, navigator, key, screen, params, waits]);

  return draft;
};
