import { View } from "react-native";
import { countOf } from "#rules/text";
import { useConfirmMany } from "../../hooks/api/desk";
import { showRefusal } from "../../redux/effects/saves";
import { toast } from "../../services/toast";
import { Button, IconButton, Text } from "../ui";

const report = ({ confirmedIds, refused }, visits) => {
  const done = `Confirmed ${countOf(confirmedIds.length, "visit")}`;
  if (refused.length === 0) return toast.success(done);
  const [{ id, message }, ...others] = refused;
  const { leadName } = visits.find((visit) => visit.id === id);
  const who = others.length > 0 ? `${leadName} and ${countOf(others.length, "other")}` : leadName;
  showRefusal({ title: `${done}, but not ${who}`, message });
};

/** Confirms the ticked requests together. */
export const SelectionBar = ({ visits, onClear }) => {
  const confirm = useConfirmMany({ onDone: report });
  const flagged = visits.filter((visit) => visit.flags.length > 0).length;

  return (
    <View className="flex-row items-center gap-2 border-t border-line bg-white py-2.5 pl-2.5 pr-5">
      <IconButton plain icon="x" tone="neutral" label="Clear selection" onPress={onClear} />
      <View className="flex-1" aria-live="polite">
        <Text variant="label">{visits.length} selected</Text>
        {flagged > 0 && (
          <Text variant="caption" tone="danger">
            {flagged} flagged
          </Text>
        )}
      </View>
      <Button
        small
        title={`Confirm ${visits.length}`}
        loading={confirm.pending}
        onPress={() => confirm.fire(visits, onClear)}
      />
    </View>
  );
};
