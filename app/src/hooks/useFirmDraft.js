import { useMemo, useState } from "react";
import { useStore } from "react-redux";
import { firmDraftChanged, firmDraftDropped, firmFormClosed } from "../redux/slices/firmDraft";
import { useMe } from "./useMe";

/** `{found, save, close, drop}`. `found` is the draft as it was when the caller mounted, if any. */
export const useFirmDraft = () => {
  const store = useStore();
  const { member, partner } = useMe();
  const [owner] = useState({ memberId: member.id, after: partner?.submission?.id ?? null });

  return useMemo(() => {
    const stored = store.getState().firmDraft[owner.memberId];
    return {
      found: stored?.after === owner.after ? stored : undefined,
      save: (change) => void store.dispatch(firmDraftChanged({ ...owner, ...change })),
      close: () => void store.dispatch(firmFormClosed(owner)),
      drop: () => void store.dispatch(firmDraftDropped(owner)),
    };
  }, [store, owner]);
};
