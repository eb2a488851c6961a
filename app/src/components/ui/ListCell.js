import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";

/**
 * FlashList's frame around a row. A size can be reported after its row has gone or been reused, as
 * when a search shortens the list, and FlashList throws on the old index. So only the row that is
 * here now hears of it.
 */
export const ListCell = ({ onLayout, index, ...props }) => {
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => {
      latest.current = null;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
};
