import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { formatNearDay, formatTime, indiaDate } from "#rules/time";
import { isOpen } from "#rules/visits/actions";
import { lastEndedStart } from "#rules/visits/clashes";
import { partyOf } from "#rules/visits/wording";
import { useMe, useNow } from "../../hooks";
import { Card, Text } from "../ui";
import { HeadsUp } from "./HeadsUp";
import { VisitStatusChip } from "./VisitStatusChip";

const line = (...facts) => facts.filter(Boolean).join(" · ");

const TimeTile = ({ visit, now }) => {
  const [clock, half] = formatTime(visit.scheduledAt).split(" ");
  const ahead = isOpen(visit, now) && visit.scheduledAt > lastEndedStart(now);
  return (
    <View
      className={`min-h-16 min-w-16 items-center justify-center self-start rounded-2xl px-2 ${ahead ? "bg-brand-tint" : "bg-fill"}`}
    >
      <Text variant="strong" tone={ahead ? "brand" : "muted"}>
        {clock}
      </Text>
      <Text variant="caption" tone={ahead ? "brand" : "muted"}>
        {half}
      </Text>
    </View>
  );
};

/** Opens its visit. Leave out the day with `showDay={false}` under a heading that gives it. */
export const VisitCard = ({ visit, showDay = true }) => {
  const navigation = useNavigation();
  const { member } = useMe();
  const now = useNow();
  const day = showDay && formatNearDay(indiaDate(visit.scheduledAt), now);
  const teammate = visit.memberId !== member.id && visit.memberName.split(" ")[0];

  return (
    <Card
      onPress={() => navigation.navigate("VisitDetail", { visitId: visit.id })}
      className="flex-row gap-3.5"
    >
      <TimeTile visit={visit} now={now} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {visit.leadName}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {line(day, visit.projectName)}
        </Text>
        <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <VisitStatusChip visit={visit} now={now} />
          <HeadsUp brief visit={visit} now={now} />
          <Text variant="small" tone="muted" className="shrink">
            {line(partyOf(visit.attendees), teammate)}
          </Text>
        </View>
      </View>
    </Card>
  );
};
