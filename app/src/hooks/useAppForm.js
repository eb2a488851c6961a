import { zodResolver } from "@hookform/resolvers/zod";
import { useCallback, useRef } from "react";
import { useForm } from "react-hook-form";
import { useFailure } from "./useFailure";
import { useHoldReload } from "./useNewVersion";

/**
 * react-hook-form with a zod schema. `submit()` checks the values and hands the parsed ones to
 * `onSubmit`. If that rejects, the server's field messages land on the fields, and anything else
 * becomes `failure`, for a FormError to show. While a field has a question, from `setQuestion`,
 * that is shown as its error and nothing is sent.
 */
export const useAppForm = ({ schema, onSubmit, ...options }) => {
  const form = useForm({ resolver: zodResolver(schema), ...options });
  const { failure, fail, isInFront, clearFailure } = useFailure();
  const saving = useRef(false);
  useHoldReload(form.formState.isDirty);

  const questions = useRef({});
  const setQuestion = useCallback((name, question) => {
    questions.current[name] = question;
  }, []);

  const askOrSubmit = (values) => {
    const [name, message] = Object.entries(questions.current).find(([, text]) => text) ?? [];
    if (!name) return onSubmit(values);
    form.setError(name, { type: "question", message }, { shouldFocus: true });
  };

  const showFailure = (error) => {
    const messages = Object.entries(error.fields ?? {});
    const placed = messages.filter(([name]) => form.getValues(name) !== undefined);
    placed.forEach(([name, message], index) =>
      form.setError(name, { type: "server", message }, { shouldFocus: index === 0 }),
    );
    const isShown = placed.length > 0 && placed.length === messages.length && isInFront();
    if (!isShown) fail(error);
  };

  const submit = async () => {
    if (saving.current) return;
    saving.current = true;
    clearFailure();
    await form.handleSubmit(askOrSubmit)().catch(showFailure);
    saving.current = false;
  };

  return {
    ...form,
    submit,
    submitting: form.formState.isSubmitting,
    failure,
    clearFailure,
    setQuestion,
    isSaving: () => saving.current,
  };
};
