import { createContext } from "react";

/** Whether the screen that a part is in is the one being looked at. */
export const FocusContext = createContext(true);

/** What a Screen tells the list inside it: `{onScroll, underlap, bottomSpace}`. */
export const ScrollContext = createContext({ onScroll: undefined, underlap: 0, bottomSpace: 0 });

/** Refs to the scrolling `view` of a screen or sheet, and to its `content`. */
export const ScrollerContext = createContext(null);

/**
 * Inside a sheet: its `title`; `noteTyping(label, text)`, which makes it ask before it closes;
 * `typedText()`; and `isDismissed()`, once the user has closed it.
 */
export const InSheetContext = createContext(null);

/** False inside a sheet for as long as the sheet beneath it would take the keyboard's focus back. */
export const MayFocusContext = createContext(true);

/** Where a screen sits in the navigators. */
export const PlaceContext = createContext({ isTab: false, tabBarHeight: 0, goBack: undefined });
