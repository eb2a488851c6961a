import { useState } from "react";
import { Button } from "../ui";

const MORE = 25;

/** The first `few` of what may be thousands of rows in a longer page, and a way to the rest. */
export const FirstFew = ({ items, few, renderItem }) => {
  const [shown, setShown] = useState(few);
  const left = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map((item, index) => renderItem(item, index))}
      {left > 0 && (
        <Button
          small
          variant="ghost"
          title={left > MORE ? `Show ${MORE} of ${left} more` : `Show ${left} more`}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </>
  );
};
