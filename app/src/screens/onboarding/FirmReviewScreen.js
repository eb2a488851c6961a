import { ScrollView, View } from "react-native";
import { FIELD_LABELS } from "#rules/partners/submissions";
import { DecisionButtons } from "../../components/onboarding/DecisionButtons";
import { findingsOn } from "../../components/onboarding/findings";
import { FirmFacts } from "../../components/onboarding/FirmFacts";
import { FirmStanding } from "../../components/onboarding/FirmStanding";
import { ReviewChecks } from "../../components/onboarding/ReviewChecks";
import { SubmissionHistory } from "../../components/onboarding/SubmissionHistory";
import { SuspensionButton } from "../../components/onboarding/SuspensionButton";
import { FirmMembers } from "../../components/team/FirmMembers";
import { QueryState, Screen } from "../../components/ui";
import { DocumentViewer } from "../../components/viewer/DocumentViewer";
import { cachedRow, useNow, useResource, useWide } from "../../hooks";

const Certificate = ({ firm, className }) => (
  <View className={`overflow-hidden rounded-[20px] border border-line bg-fill ${className}`}>
    {firm && <DocumentViewer url={firm.submission.reraDocUrl} title={FIELD_LABELS.reraDocUrl} />}
  </View>
);

const FirmReviewScreen = ({ navigation, route }) => {
  const { partnerId } = route.params;
  // This reply has whole account numbers, so it is never stored on the device.
  const query = useResource(`/partners/${partnerId}`, {}, { persist: false });
  const firm = query.data;
  const wide = useWide();
  const now = useNow();
  const findings = firm ? findingsOn(firm, now) : [];
  const waits = firm?.submission.status === "pending";
  const before = waits ? firm.checks.changes?.before : undefined;

  const details = (
    <>
      <QueryState query={query}>
        {({ submission }) => (
          <>
            <FirmStanding firm={firm} />
            {!wide && <Certificate firm={firm} className="h-[360px]" />}
            <FirmFacts details={submission} before={before} steps={["rera"]} />
            <ReviewChecks findings={findings} />
            <FirmFacts details={submission} before={before} steps={["firm", "bank"]} />
          </>
        )}
      </QueryState>
      {(firm || !query.error) && (
        <>
          <SubmissionHistory partnerId={partnerId} />
          <FirmMembers partnerId={partnerId} />
        </>
      )}
      {firm && <SuspensionButton firm={firm} />}
    </>
  );

  return (
    <Screen
      title={(firm ?? cachedRow("/partners", partnerId))?.firmName ?? "Firm"}
      width={wide ? "wide" : "usual"}
      scroll={!wide}
      onRefresh={query.refetch}
      footer={
        waits && (
          <DecisionButtons
            submission={firm.submission}
            findings={findings}
            onDecided={() => navigation.goBack()}
          />
        )
      }
    >
      {wide ? (
        <View className="flex-1 flex-row pl-5">
          <Certificate firm={firm} className="mb-4 mt-2.5 flex-1" />
          <View className="w-[480px]">
            <ScrollView contentContainerClassName="gap-4 px-5 pb-5 pt-2.5">{details}</ScrollView>
          </View>
        </View>
      ) : (
        details
      )}
    </Screen>
  );
};

export default FirmReviewScreen;
