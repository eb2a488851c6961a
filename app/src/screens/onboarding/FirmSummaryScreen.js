import { View } from "react-native";
import { FirmFacts } from "../../components/onboarding/FirmFacts";
import { expiryChipOf, statusChipOf } from "../../components/onboarding/firmStatus";
import { PersonHeading } from "../../components/PersonHeading";
import { FirmReport } from "../../components/reports/FirmReport";
import { FirmMembers } from "../../components/team/FirmMembers";
import { QueryState, Screen, StatusChip } from "../../components/ui";
import { useNow } from "../../hooks";
import { useFirm } from "../../hooks/api/firms";

/** A firm, for staff who may not see its papers. */
export const FirmSummaryScreen = ({ route }) => {
  const { partnerId } = route.params;
  const query = useFirm(partnerId);
  const now = useNow();

  return (
    <Screen title={query.data?.firmName ?? "Firm"} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(firm) => (
          <>
            <PersonHeading
              person={{ name: firm.contactName, phone: firm.phone }}
              chip={
                <View className="flex-row flex-wrap gap-2">
                  <StatusChip {...statusChipOf(firm)} />
                  <StatusChip {...expiryChipOf(firm, now)} />
                </View>
              }
            />
            <FirmFacts details={firm} steps={["rera", "firm"]} />
            <FirmReport firm={firm} />
          </>
        )}
      </QueryState>
      <FirmMembers partnerId={partnerId} firm={query.data} />
    </Screen>
  );
};
