import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { formatPhone } from "#rules/phone";
import { LOST_LEAD } from "#rules/visits/clashes";
import { LEADS } from "../../../hooks/api/leads";
import { PickerField } from "../../PickerField";
import { Avatar, Text } from "../../ui";

const LEAD_CHOICES = {
  resource: LEADS,
  toOption: ({ id, name, phone, status }) => ({
    value: id,
    label: name,
    description: status === "lost" ? LOST_LEAD.message : formatPhone(phone),
    disabled: status === "lost",
  }),
};

export const BuyerLine = ({ name, detail }) => (
  <View className="flex-row items-center gap-3">
    <Avatar name={name} />
    <View className="flex-1">
      <Text variant="strong">{name}</Text>
      <Text variant="small" tone="muted">
        {detail}
      </Text>
    </View>
  </View>
);

/** Who is coming, and where, on one line to leave room for the times. A given lead stays fixed. */
export const Subject = ({ plan, choice, leadIsFixed, onChange }) => {
  const navigation = useNavigation();
  const addLead = { title: "Add your first lead", onPress: () => navigation.replace("LeadForm") };
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <PickerField
          label="Lead"
          disabled={Boolean(leadIsFixed)}
          source={LEAD_CHOICES}
          searchLabel="Search by name or phone"
          empty={{ icon: "users", title: "No leads yet", action: addLead }}
          value={choice.leadId}
          valueLabel={plan.lead?.name}
          onChange={(leadId) => onChange({ ...choice, leadId })}
        />
      </View>
      <View className="flex-1">
        <PickerField
          label="Project"
          options={plan.projects.map(({ id, name, city }) => ({
            value: id,
            label: name,
            description: city,
          }))}
          empty={{ icon: "home", title: "No projects yet" }}
          value={choice.projectId ?? plan.project?.id}
          onChange={(projectId) => onChange({ ...choice, projectId })}
        />
      </View>
    </View>
  );
};
