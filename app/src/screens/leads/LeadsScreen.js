import { LeadList } from "../../components/leads/LeadList";
import { AddButton, Screen } from "../../components/ui";

const LeadsScreen = ({ navigation }) => (
  <Screen
    title="Leads"
    scroll={false}
    floating={<AddButton label="Add lead" onPress={() => navigation.navigate("LeadForm")} />}
  >
    <LeadList />
  </Screen>
);

export default LeadsScreen;
