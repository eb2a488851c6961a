import { findingsOn } from "#rules/partners/findings";
import { FIELD_LABELS } from "#rules/partners/submissions";
import { FirmFacts } from "../../components/onboarding/FirmFacts";
import { FirmStanding } from "../../components/onboarding/FirmStanding";
import { ReviewChecks } from "../../components/onboarding/ReviewChecks";
import { SubmissionDecision } from "../../components/onboarding/SubmissionDecision";
import { SubmissionHistory } from "../../components/onboarding/SubmissionHistory";
import { SuspensionButton } from "../../components/onboarding/SuspensionButton";
import { SuspensionHistory } from "../../components/onboarding/SuspensionHistory";
import { DocumentScreen, InlineDocument } from "../../components/review/DocumentScreen";
import { FirmMembers } from "../../components/team/FirmMembers";
import { QueryState } from "../../components/ui";
import { cachedRow, useNow, useResource } from "../../hooks";

const FirmReviewScreen = ({ navigation, route }) => {
  const { partnerId } = route.params;
  // This reply has whole account numbers, so it is never stored on the device.
  const query = useResource(`/partners/${partnerId}`, {}, { persist: false });
  const firm = query.data;
  const now = useNow();
  const findings = firm ? findingsOn(firm, now) : [];
  const waits = firm?.submission.status === "pending";
  const before = waits ? firm.checks.changes?.before : undefined;
  const certificate = firm && { url: firm.submission.reraDocUrl, title: FIELD_LABELS.reraDocUrl };

  return (
    <DocumentScreen
      title={(firm ?? cachedRow("/partners", partnerId))?.firmName ?? "Firm"}
      document={certificate}
      onRefresh={query.refetch}
      footer={
        waits && (
          <SubmissionDecision
            submission={firm.submission}
            findings={findings}
            onDecided={() => navigation.goBack()}
          />
        )
      }
    >
      <QueryState query={query}>
        {({ submission }) => (
          <>
            <FirmStanding firm={firm} />
            <InlineDocument document={certificate} />
            <FirmFacts details={submission} before={before} steps={["rera"]} />
            <ReviewChecks findings={findings} />
            <FirmFacts details={submission} before={before} steps={["firm", "bank"]} />
          </>
        )}
      </QueryState>
      {(firm || !query.error) && (
        <>
          <SubmissionHistory partnerId={partnerId} />
          {firm && <SuspensionHistory suspensions={firm.suspensions} />}
          <FirmMembers partnerId={partnerId} />
        </>
      )}
      {firm && <SuspensionButton firm={firm} />}
    </DocumentScreen>
  );
};

export default FirmReviewScreen;
