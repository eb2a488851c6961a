import { useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import { formKeyOf } from "../utils/formKey";
import { useDraft } from "./useDraft";
import { useKeptUploads, useWaitingResults } from "./useUploads";

/** The purpose of this screen's kept form, for the `draft` of the save that sends it. */
export const useFormKey = () => formKeyOf(useRoute());

/**
 * Android may kill the app behind the camera, and a session may end during an upload. This keeps
 * a form's values through both, until its screen is left by saving or discarding. Gives its draft.
 */
export const useKeptForm = ({ getValues, reset, subscribe }) => {
  const draft = useDraft(useFormKey());
  useKeptUploads(draft);
  useWaitingResults();

  useEffect(() => {
    reset({ ...getValues(), ...draft.found?.values }, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => draft.save({ values }),
    });
  }, [draft, getValues, reset, subscribe]);

  // A save from before a restart was found to have gone through, and must not be sent twice.
  const wasSent = useSelector(() => Boolean(draft.found) && !draft.read());
  useEffect(() => {
    if (wasSent) reset();
  }, [wasSent, reset]);

  return draft;
};
