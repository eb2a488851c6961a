import { createContext, useContext } from "react";

export const DeskContext = createContext(null);

/** `{now, start, latest, sending, resting, openWalkIn, openEarlyArrival}`, from a DeskProvider. */
export const useDesk = () => useContext(DeskContext);
