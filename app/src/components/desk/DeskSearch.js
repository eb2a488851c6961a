import { useContext, useEffect, useEffectEvent, useRef } from "react";
import { visitCodeIn } from "#rules/visits/code";
import { findInDay, visitToReceive } from "#rules/visits/desk";
import { FocusContext } from "../../contexts/screen";
import { searchNow } from "../../hooks/api/desk";
import { useFirstFocus } from "../../hooks/useFirstFocus";
import { focusForKeys } from "../../services/keys";
import { serverNow } from "../../services/serverClock";
import { SearchBox } from "../ui";
import { useDesk } from "./deskContext";

/**
 * The desk's search. Enter opens the check-in of the one visit that it means, and once the buyer is
 * in, the box is empty. Where there is a `keyboard`, the box has the focus between buyers.
 */
export const DeskSearch = ({ projectId, chosen, day, keyboard, onSearch }) => {
  const { start, arrivals, closings } = useDesk();
  const box = useFirstFocus(useContext(FocusContext) && keyboard);
  const sought = useRef("");
  const takesFocusBack = useRef(false);
  const enteredEarly = useRef(null);

  // A project or day that is `chosen` ends a search too, which would otherwise hide it.
  useEffect(() => {
    if (sought.current) box.current.clear();
  }, [arrivals, chosen, box]);
  useEffect(() => {
    takesFocusBack.current = arrivals > 0;
  }, [arrivals]);
  useEffect(() => {
    if (takesFocusBack.current && keyboard) focusForKeys(box.current);
    takesFocusBack.current = false;
  }, [closings, keyboard, box]);

  const search = (text) => {
    sought.current = text;
    onSearch(text);
  };

  const receive = async (text) => {
    // Until the desk knows its site, it cannot tell another project's code from its own.
    enteredEarly.current = projectId ? null : text;
    if (!projectId) return;
    const code = visitCodeIn(text);
    const atHand = day ? findInDay(day, text).filter((visit) => visit.code === code) : [];
    const found = atHand.length > 0 ? atHand : await searchNow(projectId, text);
    const visit = visitToReceive(text, found, serverNow());
    if (sought.current !== text) return;
    // A scanner would otherwise add the next code to this one.
    if (!visit) return focusForKeys(box.current);
    takesFocusBack.current = true;
    start("complete", visit);
  };

  const receiveEarlyEntry = useEffectEvent(() => {
    if (enteredEarly.current) receive(enteredEarly.current);
  });
  useEffect(() => receiveEarlyEntry(), [projectId]);

  return (
    <SearchBox
      ref={box}
      label="Find a visit"
      placeholder={keyboard ? "Code, phone, buyer, agent or firm" : "Code or name"}
      onSearch={search}
      onEnter={receive}
    />
  );
};
