import { AddButton, Screen } from "../../components/ui";
import { VisitList } from "../../components/visits/VisitList";

export const VisitsScreen = ({ navigation, route }) => (
  <Screen
    title="Visits"
    scroll={false}
    floating={<AddButton label="New visit" onPress={() => navigation.navigate("VisitForm")} />}
  >
    <VisitList initialSegment={route.params?.segment} />
  </Screen>
);
