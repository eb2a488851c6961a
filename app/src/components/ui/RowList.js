import { FlashList } from "@shopify/flash-list";
import { ListCell } from "./ListCell";

// Otherwise a row added at the top would stay out of sight.
const FOLLOW_THE_TOP = { disabled: true };

/** Draws only the rows that are near the screen. */
export const RowList = (props) => (
  <FlashList
    CellRendererComponent={ListCell}
    maintainVisibleContentPosition={FOLLOW_THE_TOP}
    {...props}
  />
);
