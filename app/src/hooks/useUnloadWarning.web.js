import { useEffect } from "react";

export const useUnloadWarning = (when) => {
  useEffect(() => {
    if (!when) return;
    const warn = (event) => event.preventDefault();
    window.addEventListener("beforeunload", warn);
    return () => window.removeEventListener("beforeunload", warn);
  }, [when]);
};
