import { useState } from "react";

/**
 * Sheets that ask about a record. Each shows it as `seen` when `ask(name)` opened it, and
 * `answer(action, fields)` acts on that. If it has changed, the refusal brings it up to date.
 */
export const useQuestion = (record) => {
  const [{ asking, seen = record }, setQuestion] = useState({});

  const answer = (action, fields) =>
    action.run({ seen, ...fields }).catch((error) => {
      const { current } = error.details ?? {};
      if (current) setQuestion((question) => ({ ...question, seen: current }));
      throw error;
    });

  return {
    asking,
    seen,
    answer,
    ask: (name, about = record) => setQuestion({ asking: name, seen: about }),
    close: () => setQuestion((question) => ({ ...question, asking: null })),
  };
};
