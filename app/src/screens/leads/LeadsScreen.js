import { LeadList } from "../../components/leads/LeadList";
import { AddButton, Screen, Segments } from "../../components/ui";
import { VisitList } from "../../components/visits/VisitList";

const SECTIONS = [
  { value: "leads", label: "Leads", List: LeadList, add: "Add lead", form: "LeadForm" },
  { value: "visits", label: "Visits", List: VisitList, add: "Schedule visit", form: "VisitForm" },
];

export const LeadsScreen = ({ navigation, route }) => {
  const { value, label, List, add, form } =
    SECTIONS.find((section) => section.value === route.params?.section) ?? SECTIONS[0];
  return (
    <Screen
      title={label}
      width="wide"
      scroll={false}
      toolbar={
        <Segments
          label="Leads or visits"
          options={SECTIONS}
          value={value}
          onChange={(section) => navigation.setParams({ section })}
        />
      }
      floating={<AddButton label={add} onPress={() => navigation.navigate(form)} />}
    >
      <List />
    </Screen>
  );
};
