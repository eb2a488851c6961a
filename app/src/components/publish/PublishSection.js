import { ScrollView } from "react-native";
import { Row } from "../ui";
import { GUTTER } from "../../constants/theme";

const TASKS = [
  ["OfferForm", "gift", "Publish an offer", "For one project, or for all"],
  ["CollateralForm", "file-text", "Publish a collateral", "A PDF, a picture or a video's link"],
  ["UpdateForm", "radio", "Publish an update", "News from a project's site"],
  ["ProjectForm", "grid", "Create a project", "With its commission and tax rates"],
  ["UnitImport", "upload", "Import units", "From a spreadsheet saved as CSV"],
  ["UnitForm", "plus-square", "Add a unit", "One at a time"],
];

export const PublishSection = ({ navigation }) => (
  <ScrollView contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}>
    {TASKS.map(([screen, icon, title, subtitle]) => (
      <Row
        key={screen}
        {...{ icon, title, subtitle }}
        onPress={() => navigation.navigate(screen)}
      />
    ))}
  </ScrollView>
);
