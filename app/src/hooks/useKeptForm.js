import { useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { formKeyOf } from "../utils/formKey";
import { useDraft } from "./useDraft";
import { useKeptUploads, useWaitingResults } from "./useUploads";

/**
 * Android may kill the app behind the camera, and a session may end during an upload. This keeps
 * a form's values through both, until its screen is left by saving or discarding. Gives its draft.
 */
export const useKeptForm = ({ getValues, reset, subscribe }) => {
  const draft = useDraft(formKeyOf(useRoute()));
  useKeptUploads(draft);
  useWaitingResults();

  useEffect(() => {
    reset({ ...getValues(), ...draft.found?.values }, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => draft.save({ values }),
    });
  }, [draft, getValues, reset, subscribe]);

  return draft;
};
