import { createContext, useContext } from "react";

export const DeskContext = createContext(null);

/** What a DeskProvider gives. */
export const useDesk = () => useContext(DeskContext);

/** Rows inside it can be ticked. Its value is what useSelection gives. */
export const SelectionContext = createContext(null);
