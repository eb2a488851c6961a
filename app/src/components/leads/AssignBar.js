import { useState } from "react";
import { View } from "react-native";
import { countOf } from "#rules/text";
import { useAssignLeads } from "../../hooks/api/leads";
import { PickerSheet } from "../../modals";
import { ACTIVE_MEMBERS } from "../team/memberChoices";
import { Button, Text } from "../ui";

/** Shown while an owner ticks the leads to assign. */
export const AssignBar = ({ leadIds, onClose }) => {
  const [picking, setPicking] = useState(false);
  const assign = useAssignLeads();
  const leads = countOf(leadIds.length, "lead");
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="label" role="status" className="flex-1">
        {leadIds.length > 0 ? `${leads} chosen` : "Tick leads"}
      </Text>
      <Button small variant="ghost" title="Cancel" onPress={onClose} />
      <Button
        small
        variant="soft"
        title="Assign to"
        disabled={leadIds.length === 0}
        loading={assign.pending}
        onPress={() => setPicking(true)}
      />
      <PickerSheet
        open={picking}
        onClose={() => setPicking(false)}
        title={`Who takes ${leads}?`}
        onPick={({ value }) => assign.fire({ leadIds, toMemberId: value }, onClose)}
        {...ACTIVE_MEMBERS}
      />
    </View>
  );
};
