import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useMe } from "../../hooks";
import { PickerFilter } from "../PickerFilter";
import { PROJECT_CHOICES } from "../projects/projectChoices";
import { IconButton } from "../ui";
import { MemberFilter } from "../visits/MemberFilter";

/** The list's lesser filters, `{member, project}`, and what is done to many leads at once. */
export const LeadTools = ({ filters, onFilter, onAssign }) => {
  const navigation = useNavigation();
  const runsFirm = useMe().may("runFirm");
  return (
    <View className="-ml-4 -mr-2 flex-row items-center">
      <View className="flex-1 flex-row">
        <PickerFilter
          name="Project"
          icon="grid"
          label="Filter by project"
          title="Which project?"
          className="-mr-4 shrink"
          chosen={filters.project}
          onChange={(project) => onFilter({ ...filters, project })}
          {...PROJECT_CHOICES}
        />
        {runsFirm && (
          <MemberFilter
            title="Whose leads?"
            member={filters.member}
            onChange={(member) => onFilter({ ...filters, member })}
          />
        )}
      </View>
      {runsFirm && <IconButton plain icon="user-check" label="Assign leads" onPress={onAssign} />}
      <IconButton
        plain
        icon="upload"
        label="Import leads"
        onPress={() => navigation.navigate("LeadImport")}
      />
    </View>
  );
};
