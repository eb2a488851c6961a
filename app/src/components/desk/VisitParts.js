import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";
import { formatMoment } from "#rules/time";
import { describeFeedback, isOnSite } from "#rules/visits/arrivals";
import { formatVisitCode } from "#rules/visits/code";
import { partyOf } from "#rules/visits/wording";
import { Icon, Text } from "../ui";
import { HeadsUp, showsHeadsUp } from "../visits/HeadsUp";
import { useDesk } from "./deskContext";
import { VisitFlags, recordOf } from "./VisitFlags";

/** Says which visit a sheet is about. */
export const summaryOf = (visit) =>
  `${visit.leadName}, ${visit.firmName}\n${formatMoment(visit.scheduledAt)}`;

/** The buyer and their party. It opens the visit, or the record of one who came directly. */
export const Buyer = ({ visit, className = "", children }) => {
  const navigation = useNavigation();
  const target = visit.direct ? recordOf(visit) : ["VisitDetail", { visitId: visit.id }];
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(...target)}
      className={`min-h-11 justify-center active:opacity-60 ${className}`}
    >
      <Text variant="strong">{visit.leadName}</Text>
      <Text variant="small" tone="muted">
        {visit.code ? `${formatVisitCode(visit.code)} · ` : ""}
        {partyOf(visit.attendees)}
      </Text>
      {children}
    </Pressable>
  );
};

export const Firm = ({ visit, stacked = false }) =>
  stacked ? (
    <>
      <Text variant="label">{visit.firmName}</Text>
      <Text variant="small" tone="muted">
        {visit.memberName}
      </Text>
    </>
  ) : (
    <Text variant="small" tone="muted">
      <Text variant="label">{visit.firmName}</Text>
      {visit.direct ? "" : ` · ${visit.memberName}`}
    </Text>
  );

const Remark = ({ icon, text }) =>
  text ? (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name={icon} size={14} tone="neutral" />
      </View>
      <Text variant="small" tone="muted" className="flex-1">
        {text}
      </Text>
    </View>
  ) : null;

const describeTour = (visit, now) => {
  const { feedback } = visit;
  if (!feedback) return null;
  return describeFeedback(isOnSite(visit, now) ? { note: feedback.note } : feedback);
};

/** A visit's flags, and what people have written about it. */
export const Remarks = ({ visit, className = "" }) => {
  const { flags, note, cancelReason } = visit;
  const { now } = useDesk();
  const tour = describeTour(visit, now);
  const isWrittenOf = note || tour || cancelReason || showsHeadsUp(visit, now);
  if (flags.length === 0 && !isWrittenOf) return null;
  return (
    <View className={`gap-1.5 ${className}`}>
      <HeadsUp visit={visit} now={now} />
      <VisitFlags flags={flags} visit={visit} />
      <Remark icon="message-square" text={note} />
      <Remark icon="edit-3" text={tour} />
      <Remark icon="x-circle" text={cancelReason} />
    </View>
  );
};
