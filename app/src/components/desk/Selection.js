import { useContext } from "react";
import { Pressable, View } from "react-native";
import { AWAITED_STATUSES } from "#rules/visits/actions";
import { isDoubtful } from "#rules/visits/desk";
import { ScrollContext } from "../../contexts/screen";
import { useWide } from "../../hooks";
import { IconButton, Text, Tick } from "../ui";
import { BulkButtons } from "./BulkButtons";
import { SelectionContext } from "./deskContext";

export const isSelectable = (visit) => AWAITED_STATUSES.includes(visit.status);

/** A row's checkbox, inside a Selectable. One that cannot be ticked leaves a gap if `aligned`. */
export const SelectBox = ({ visit, aligned = true }) => {
  const selection = useContext(SelectionContext);
  if (!isSelectable(visit)) return aligned && <View className="w-6" />;
  const checked = selection.has(visit);
  return (
    <Pressable
      role="checkbox"
      aria-label={`Select ${visit.leadName}`}
      aria-checked={checked}
      onPress={() => selection.toggle(visit)}
      className="-m-2.5 h-11 w-11 items-center justify-center active:opacity-60"
    >
      <Tick checked={checked} />
    </Pressable>
  );
};

const SelectionBar = ({ selected, clear }) => {
  const wide = useWide();
  const flagged = selected.filter(isDoubtful).length;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 border-t border-line bg-white py-2.5 pl-2.5 pr-5">
      <IconButton plain icon="x" tone="neutral" label="Clear selection" onPress={clear} />
      <View className="grow flex-row items-baseline gap-2" aria-live="polite">
        <Text variant="label">{selected.length} selected</Text>
        {flagged > 0 && (
          <Text variant="caption" tone="danger">
            {flagged} flagged
          </Text>
        )}
      </View>
      <BulkButtons visits={selected} brief={!wide} onDone={clear} />
    </View>
  );
};

/** A list whose rows can be ticked, with what can be done to the `selection` beneath it. */
export const Selectable = ({ selection, children }) => {
  const scrolling = useContext(ScrollContext);
  const hasTicks = selection.selected.length > 0;
  return (
    <SelectionContext value={selection}>
      <ScrollContext value={hasTicks ? { ...scrolling, underlap: 0 } : scrolling}>
        {children}
      </ScrollContext>
      {hasTicks && <SelectionBar {...selection} />}
    </SelectionContext>
  );
};
