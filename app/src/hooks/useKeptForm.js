import { useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { shallowEqual, useStore } from "react-redux";
import { formKept, formLeft } from "../redux/slices/keptForm";
import { selectSession } from "../redux/slices/session";
import { useMe } from "./useMe";
import { useCancelUploads } from "./useUploads";

/**
 * Android may kill the app behind the camera, and a session may end during an upload. This keeps
 * a form's values through both, until its screen is left. FormReopener brings the screen back.
 */
export const useKeptForm = ({ reset, subscribe }) => {
  const store = useStore();
  const memberId = useMe().member.id;
  const { name: screen, params } = useRoute();
  const cancelUploads = useCancelUploads();

  useEffect(() => {
    const kept = store.getState().keptForm[memberId];
    const isOurs = kept?.screen === screen && shallowEqual(kept.params ?? {}, params ?? {});
    const keep = (values) => store.dispatch(formKept({ memberId, screen, params, values }));
    if (!isOurs) keep();
    else if (kept.values) reset(kept.values, { keepDefaultValues: true });

    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => keep(values),
    });
    return () => {
      unsubscribe();
      cancelUploads();
      if (!selectSession(store.getState()).expired) store.dispatch(formLeft({ memberId }));
    };
  }, [store, memberId, screen, params, reset, subscribe, cancelUploads]);
};
