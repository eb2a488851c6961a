import { createContext } from "react";

/** Whether the screen that a part is in is the one being looked at. */
export const FocusContext = createContext(true);

/** What a Screen tells the list inside it: `{onScroll, underlap, bottomSpace}`. */
export const ScrollContext = createContext({ onScroll: undefined, underlap: 0, bottomSpace: 0 });

/** Inside a sheet, `{noteTyping}`, which makes the sheet ask before it closes. */
export const InSheetContext = createContext(null);

/** Where a screen sits in the navigators. */
export const PlaceContext = createContext({ isTab: false, tabBarHeight: 0, goBack: undefined });
