import { View } from "react-native";
import { SUBMISSION_KINDS } from "#rules/partners/submissions";
import { countOf } from "#rules/text";
import { daysBetween, formatTime, indiaDate } from "#rules/time";
import { usePrefetchedCertificate, useWaitingSubmissions } from "../../hooks/api/firms";
import { Avatar, PagedList, Row, StatusChip, Text } from "../ui";
import { useNow } from "../../hooks";

const KIND_TONES = { onboarding: "success", renewal: "info", change: "warning" };

const waitedFor = (submittedAt, now) => {
  const days = daysBetween(indiaDate(submittedAt), indiaDate(now));
  return days > 0 ? `Waiting ${countOf(days, "day")}` : `Today, ${formatTime(submittedAt)}`;
};

const KindChip = ({ kind }) => (
  <StatusChip label={SUBMISSION_KINDS[kind]} tone={KIND_TONES[kind]} />
);

const columnsAt = (now) => [
  { title: "Firm", flex: 1.4, cell: ({ firmName }) => firmName },
  { title: "Contact", cell: ({ contactName }) => contactName },
  { title: "RERA number", cell: ({ reraNumber }) => reraNumber },
  { title: "Kind", flex: 1.1, cell: ({ kind }) => <KindChip kind={kind} /> },
  { title: "Sent", cell: ({ submittedAt }) => waitedFor(submittedAt, now) },
];

export const OnboardingQueue = ({ navigation }) => {
  const query = useWaitingSubmissions();
  usePrefetchedCertificate(query.items[0]?.partnerId);
  const now = useNow();
  const total = query.firstPage?.total;
  const actionOf = ({ partnerId }) => ({
    onPress: () => navigation.navigate("FirmReview", { partnerId }),
  });

  return (
    <PagedList
      query={query}
      extraData={now}
      table={{ label: "Onboardings", columns: columnsAt(now), actionOf }}
      header={
        total > 0 && (
          <Text variant="label" tone="muted">
            {total} waiting, oldest first
          </Text>
        )
      }
      empty={{
        icon: "check-circle",
        title: "No firm is waiting",
        message: "Applications, renewals and changes of details arrive here.",
      }}
      renderItem={({ partnerId, firmName, contactName, reraNumber, kind, submittedAt }) => (
        <Row
          left={<Avatar name={firmName} />}
          title={firmName}
          subtitle={`${contactName} · ${reraNumber}`}
          {...actionOf({ partnerId })}
        >
          <View className="mt-1 flex-row flex-wrap items-center gap-2">
            <KindChip kind={kind} />
            <Text variant="small" tone="muted">
              {waitedFor(submittedAt, now)}
            </Text>
          </View>
        </Row>
      )}
    />
  );
};
