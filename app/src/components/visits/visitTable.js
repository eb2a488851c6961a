import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { View } from "react-native";
import { formatPhone } from "#rules/phone";
import { formatFullDay, formatTime, indiaDate } from "#rules/time";
import { useMe, useNow } from "../../hooks";
import { Lines } from "../ui";
import { HeadsUp } from "./HeadsUp";
import { VisitStatusChip } from "./VisitStatusChip";

export const useVisitTable = () => {
  const { navigate } = useNavigation();
  const { isStaff, isOwner } = useMe();
  const now = useNow();
  return useMemo(
    () => ({
      label: "Visits",
      actionOf: ({ id }) => ({ onPress: () => navigate("VisitDetail", { visitId: id }) }),
      columns: [
        {
          title: "Buyer",
          flex: 1.3,
          cell: (visit) => <Lines title={visit.leadName} note={formatPhone(visit.leadPhone)} />,
        },
        {
          title: "When",
          flex: 1.2,
          cell: ({ scheduledAt: at }) => (
            <Lines title={formatFullDay(indiaDate(at), now)} note={formatTime(at)} />
          ),
        },
        { title: "Project", flex: 1.2, cell: (visit) => visit.projectName },
        isStaff && { title: "Firm", flex: 1.2, cell: (visit) => visit.firmName },
        (isStaff || isOwner) && {
          title: "Agent",
          roomy: isStaff,
          cell: (visit) => visit.memberName,
        },
        { title: "Party", flex: 0.4, roomy: true, cell: (visit) => visit.attendees },
        {
          title: "Status",
          flex: 1.3,
          cell: (visit) => (
            <View className="gap-1">
              <VisitStatusChip visit={visit} now={now} />
              <HeadsUp brief visit={visit} now={now} />
            </View>
          ),
        },
      ],
    }),
    [navigate, isStaff, isOwner, now],
  );
};
