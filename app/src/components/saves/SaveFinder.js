import { useEffect } from "react";
import { useSelector } from "react-redux";
import { SECOND } from "#rules/time";
import { useOnline } from "../../hooks/useOnline";
import { findOut } from "../../redux/effects/saves";
import { selectUnsettledSaves } from "../../redux/slices/saves";

const ASK_EVERY = 3 * SECOND;

/** Finds out what became of the saves that got no answer, from before a restart too. */
export const SaveFinder = () => {
  const online = useOnline();
  const anyUnsettled = useSelector(selectUnsettledSaves).length > 0;

  useEffect(() => {
    if (!anyUnsettled) return;
    findOut();
    const timer = setInterval(findOut, ASK_EVERY);
    return () => clearInterval(timer);
  }, [anyUnsettled, online]);

  return null;
};
