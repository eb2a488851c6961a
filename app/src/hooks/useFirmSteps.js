import { useState } from "react";
import { Keyboard } from "react-native";

const ROUTES = {
  apply: ["rera", "firm", "bank", "summary"],
  renew: ["rera", "summary"],
  resubmit: ["summary"],
  change: ["summary"],
};

const startingPlace = (purpose, saved) => {
  if (!saved) return { index: 0, detour: null };
  // A draft has no account number, so an application resumes no later than where it is typed.
  const index =
    purpose === "apply" ? Math.min(saved.index, ROUTES.apply.indexOf("bank")) : saved.index;
  return { ...saved, index };
};

/** Where the owner is in the form. A detour is a step opened from the summary, and leads back. */
export const useFirmSteps = (purpose, draft) => {
  const route = ROUTES[purpose];
  const [place, setPlace] = useState(() => startingPlace(purpose, draft.found?.place));
  const { index, detour } = place;
  const canGoBack = Boolean(detour) || index > 0;

  const moveTo = (next) => {
    Keyboard.dismiss();
    setPlace({ detour: null, ...next });
    draft.save({ place: { detour: null, ...next } });
  };
  const back = () => moveTo({ index: detour ? index : index - 1 });

  return {
    step: detour ?? route[index],
    progress: route.length > 1 && !detour ? { number: index + 1, count: route.length } : null,
    isDetour: Boolean(detour),
    back: canGoBack ? back : undefined,
    forward: () => moveTo({ index: detour ? index : index + 1 }),
    open: (step) => moveTo({ index, detour: step }),
  };
};
