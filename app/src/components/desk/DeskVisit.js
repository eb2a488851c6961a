import { View } from "react-native";
import { formatMoment, formatTime } from "#rules/time";
import { isEnteredLate, isOnSite } from "#rules/visits/arrivals";
import { isLate } from "#rules/visits/desk";
import { StatusChip, Text } from "../ui";
import { VisitStatusChip } from "../visits/VisitStatusChip";
import { FOR_THE_DAY } from "./actions";
import { useDesk } from "./deskContext";
import { FirstFew } from "./FirstFew";
import { SelectBox } from "./Selection";
import { VisitButtons } from "./VisitButtons";
import { Buyer, Firm, Remarks } from "./VisitParts";

const BUTTONS_IN_A_ROW = 2;

const Status = ({ visit, now }) => {
  if (isLate(visit, now)) return <StatusChip label="Late" tone="warning" icon="clock" />;
  if (isOnSite(visit, now)) return <StatusChip label="On site" tone="info" icon="map-pin" />;
  return <VisitStatusChip visit={visit} now={now} />;
};

/** `In at 3:05 pm, entered late · With Meera` */
const Arrival = ({ visit, now }) => {
  if (!visit.arrivedAt) return null;
  const host = isOnSite(visit, now) && visit.feedback?.host;
  return (
    <Text variant="small" tone="muted">
      In at {formatTime(visit.arrivedAt)}
      {isEnteredLate(visit) ? ", entered late" : ""}
      {host ? <Text variant="label"> · With {host}</Text> : null}
    </Text>
  );
};

/**
 * A visit in one of the desk's lists: a table's row where it is `wide`. Outside its own slot it is
 * `dated`, and among those of other projects also `placed`. Inside a Selectable it is `selectable`.
 */
export const DeskVisit = ({ visit, wide, dated, placed, selectable, preferred = FOR_THE_DAY }) => {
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
          {selectable && <SelectBox visit={visit} />}
          <Buyer visit={visit} className="flex-1">
            {when}
          </Buyer>
          <View className="flex-1">
            <Firm visit={visit} stacked />
          </View>
          <View className="w-52 gap-0.5">
            <Status visit={visit} now={now} />
            <Arrival visit={visit} now={now} />
          </View>
          <VisitButtons {...buttons} className="w-72" />
        </View>
      ) : (
        <View>
          {when}
          <View className="flex-row items-center gap-3">
            {selectable && <SelectBox visit={visit} aligned={false} />}
            <Buyer visit={visit} className="flex-1" />
            <Status visit={visit} now={now} />
          </View>
          <Firm visit={visit} />
          <Arrival visit={visit} now={now} />
        </View>
      )}
      <Remarks visit={visit} className={wide ? `pb-1 ${selectable ? "pl-10" : ""}` : ""} />
      {!wide && <VisitButtons {...buttons} />}
    </View>
  );
};

/** Visits one under another, with a line between them. It starts with the first `few`. */
export const DeskVisits = ({ visits, few, ...props }) => (
  <FirstFew
    items={visits}
    few={few}
    renderItem={(visit, index) => (
      <View key={visit.id} className={index > 0 ? "border-t border-line" : ""}>
        <DeskVisit visit={visit} {...props} />
      </View>
    )}
  />
);
