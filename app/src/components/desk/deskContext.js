import { createContext, useContext } from "react";

export const DeskContext = createContext(null);

/** `{now, start, latest, sending, resting, openWalkIn}`, from the DeskProvider above. */
export const useDesk = () => useContext(DeskContext);
