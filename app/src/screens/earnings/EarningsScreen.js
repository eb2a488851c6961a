import { SectionSwitch } from "../../components/SectionSwitch";
import { Screen } from "../../components/ui";
import { useMe } from "../../hooks";
import { refreshScreens } from "../../services/queryCache";
import { PerformanceSection } from "../../components/earnings/PerformanceSection";
import { BookingsSection, DisbursementsSection } from "../../components/earnings/lists";

const SECTIONS = [
  { value: "bookings", label: "Bookings", component: BookingsSection },
  { value: "disbursements", label: "Disbursements", component: DisbursementsSection, owner: true },
  { value: "performance", label: "Performance", component: PerformanceSection },
];

export const EarningsScreen = ({ navigation, route }) => {
  const { isOwner } = useMe();
  const sections = SECTIONS.filter(({ owner }) => isOwner || !owner);
  const section = sections.find(({ value }) => value === route.params?.section) ?? sections[0];

  return (
    <Screen
      title="Earnings"
      width="wide"
      scroll={section.value === "performance"}
      onRefresh={refreshScreens}
      toolbar={
        <SectionSwitch
          label="Earnings sections"
          options={sections}
          value={section.value}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      }
    >
      <section.component navigation={navigation} />
    </Screen>
  );
};
