import { FlatList } from "react-native";

/**
 * FlashList reuses a row's elements for other rows, in any order. The Tab key follows the order of
 * the elements, and a reused button keeps the focus, so a browser gets a list that reuses none.
 */
export const RowList = ({ getItemType, ...props }) => (
  <FlatList windowSize={5} scrollEventThrottle={16} {...props} />
);
