import { View } from "react-native";
import { formatFullDay, formatTime, indiaDate } from "#rules/time";
import { isOpen } from "#rules/visits/actions";
import { formatVisitCode } from "#rules/visits/code";
import { describeStatus } from "#rules/visits/wording";
import { Card, IndiaTimeNote, Text } from "../../ui";
import { HeadsUp } from "../HeadsUp";
import { VisitStatusChip } from "../VisitStatusChip";

/** When the visit is, how it stands, and the code for the gate while it is open. */
export const VisitPass = ({ visit, now }) => (
  <Card padded={false} className="overflow-hidden">
    <View className="gap-1 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="display">{formatTime(visit.scheduledAt)}</Text>
        <View>
          <VisitStatusChip visit={visit} now={now} />
        </View>
      </View>
      <Text variant="row">{formatFullDay(indiaDate(visit.scheduledAt), now)}</Text>
      <Text variant="small" tone="muted">
        {describeStatus(visit, now).sentence}
        {visit.cancelReason && !visit.lapsed ? ` Reason: ${visit.cancelReason}` : ""}
      </Text>
      <IndiaTimeNote />
      <HeadsUp visit={visit} now={now} className="mt-1" />
    </View>
    {isOpen(visit, now) && (
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 bg-brand-tint px-4 py-3">
        <Text variant="label" tone="brand">
          Code for the gate
        </Text>
        <Text selectable variant="title" tone="brand" style={{ letterSpacing: 2 }}>
          {formatVisitCode(visit.code)}
        </Text>
      </View>
    )}
  </Card>
);
