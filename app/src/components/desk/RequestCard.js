import { View } from "react-native";
import { formatTime } from "#rules/time";
import { TABLE_WINDOW } from "../../constants/theme";
import { useWide } from "../../hooks";
import { Card, Text } from "../ui";
import { VisitStatusChip } from "../visits/VisitStatusChip";
import { FOR_REQUESTS } from "./actions";
import { useDesk } from "./deskContext";
import { SelectBox } from "./Selection";
import { SlotLoad } from "./SlotLoad";
import { VisitButtons } from "./VisitButtons";
import { Buyer, Firm, Remarks } from "./VisitParts";

export const RequestCard = ({ visit }) => {
  const { now } = useDesk();
  const wide = useWide(TABLE_WINDOW);
  const waits = visit.status === "requested";

  const box = <SelectBox visit={visit} />;
  const time = <Text variant="strong">{formatTime(visit.scheduledAt)}</Text>;
  const project = (
    <Text variant="small" tone="muted">
      {visit.projectName}
    </Text>
  );
  const answers = waits ? (
    <VisitButtons visit={visit} preferred={FOR_REQUESTS} more={false} />
  ) : (
    <VisitStatusChip visit={visit} now={now} />
  );

  return (
    <Card role="group" aria-label={visit.leadName} className="gap-2.5">
      {wide ? (
        <View className="flex-row items-center gap-4">
          {box}
          <View className="w-56">
            <View className="flex-row flex-wrap items-center gap-x-3">
              <View className="min-w-20">{time}</View>
              <SlotLoad {...visit.slot} />
            </View>
            {project}
          </View>
          <Buyer visit={visit} className="flex-1" />
          <View className="flex-1">
            <Firm visit={visit} stacked />
          </View>
          <View className="w-72">{answers}</View>
        </View>
      ) : (
        <>
          <View className="flex-row items-start gap-3 border-b border-line pb-2.5">
            {box}
            <View className="flex-1">
              <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                {time}
                <SlotLoad {...visit.slot} />
              </View>
              {project}
            </View>
          </View>
          <Buyer visit={visit}>
            <Firm visit={visit} />
          </Buyer>
        </>
      )}
      <Remarks visit={visit} className={wide ? "pl-10" : ""} />
      {!wide && answers}
    </Card>
  );
};
