import { View } from "react-native";
import { formatMoment } from "#rules/time";
import { isLate } from "#rules/visits/desk";
import { StatusChip, Text } from "../ui";
import { VisitStatusChip } from "../visits/VisitStatusChip";
import { FOR_THE_DAY } from "./actions";
import { useDesk } from "./deskContext";
import { VisitButtons } from "./VisitButtons";
import { Buyer, Firm, Remarks } from "./VisitParts";

const BUTTONS_IN_A_ROW = 2;

const Status = ({ visit, now }) =>
  isLate(visit, now) ? (
    <StatusChip label="Late" tone="warning" icon="clock" />
  ) : (
    <VisitStatusChip visit={visit} now={now} />
  );

/**
 * A visit in one of the desk's lists: a table's row where it is `wide`. Outside its own slot it is
 * `dated`, and among those of other projects also `placed`.
 */
export const DeskVisit = ({ visit, wide, dated, placed, preferred = FOR_THE_DAY }) => {
  const { now } = useDesk();
  const buttons = { visit, preferred, room: BUTTONS_IN_A_ROW };
  const when = dated && (
    <Text variant="label" tone="brand">
      {formatMoment(visit.scheduledAt)}
      {placed ? ` · ${visit.projectName}` : ""}
    </Text>
  );

  return (
    <View role="group" aria-label={visit.leadName} className={wide ? "gap-1 py-2" : "gap-2 py-3"}>
      {wide ? (
        <View className="flex-row items-center gap-4">
          <Buyer visit={visit} className="flex-1">
            {when}
          </Buyer>
          <View className="flex-1">
            <Firm visit={visit} stacked />
          </View>
          <View className="w-28">
            <Status visit={visit} now={now} />
          </View>
          <VisitButtons {...buttons} className="w-64" />
        </View>
      ) : (
        <View>
          {when}
          <View className="flex-row items-start gap-2">
            <Buyer visit={visit} className="flex-1" />
            <Status visit={visit} now={now} />
          </View>
          <Firm visit={visit} />
        </View>
      )}
      <Remarks visit={visit} className={wide ? "pb-1" : ""} />
      {!wide && <VisitButtons {...buttons} />}
    </View>
  );
};

/** Visits one under another, with a line between them. */
export const DeskVisits = ({ visits, ...props }) =>
  visits.map((visit, index) => (
    <View key={visit.id} className={index > 0 ? "border-t border-line" : ""}>
      <DeskVisit visit={visit} {...props} />
    </View>
  ));
