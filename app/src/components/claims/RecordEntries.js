import { View } from "react-native";
import { describeEntry } from "#rules/visits/record-wording";
import { Button, StatusChip, Timeline } from "../ui";

const toneOf = ({ kind, isFirst, isUndone }) => {
  if (isFirst) return "success";
  return (kind === "arrival" && !isUndone) || kind.startsWith("booking") ? "info" : "neutral";
};

const linkOf = ({ kind, visitId, bookingId }) => {
  if (kind === "booking") return ["Open the booking", "BookingDetail", { bookingId }];
  return (
    visitId &&
    ["request", "arrival"].includes(kind) && ["Open the visit", "VisitDetail", { visitId }]
  );
};

/** A buyer's record, earliest first. With `onOpen(screen, params)`, its visits and bookings open. */
export const RecordEntries = ({ entries, onOpen }) => {
  const toItem = (entry) => {
    const { when, firm, what, entered, isLate } = describeEntry(entry);
    const [title, ...target] = (onOpen && linkOf(entry)) || [];
    return {
      title: `${firm}: ${what}`,
      note: entry.reason && `Reason: ${entry.reason}`,
      caption: [when, entered].filter(Boolean).join(" · "),
      tone: toneOf(entry),
      extra: (
        <View className="flex-row flex-wrap items-center justify-between">
          {title && (
            <Button
              small
              variant="ghost"
              className="-my-2 -ml-4"
              title={title}
              onPress={() => onOpen(...target)}
            />
          )}
          {isLate && <StatusChip label="Entered late" tone="warning" />}
        </View>
      ),
    };
  };
  return <Timeline items={entries.map(toItem)} />;
};
