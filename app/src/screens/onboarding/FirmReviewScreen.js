import { findingsOn } from "#rules/partners/findings";
import { FIELD_LABELS } from "#rules/partners/submissions";
import { FirmFacts } from "../../components/onboarding/FirmFacts";
import { FirmStanding } from "../../components/onboarding/FirmStanding";
import { ReviewChecks } from "../../components/onboarding/ReviewChecks";
import { SubmissionSheets } from "../../components/onboarding/SubmissionDecision";
import { SubmissionHistory } from "../../components/onboarding/SubmissionHistory";
import { SuspensionButton } from "../../components/onboarding/SuspensionButton";
import { SuspensionHistory } from "../../components/onboarding/SuspensionHistory";
import { DecisionButtons } from "../../components/review/Decision";
import { DocumentScreen, InlineDocument } from "../../components/review/DocumentScreen";
import { FirmMembers } from "../../components/team/FirmMembers";
import { QueryState } from "../../components/ui";
import { useNow, useQuestion } from "../../hooks";
import { useFirmReview } from "../../hooks/api/firms";

const FirmReviewScreen = ({ navigation, route }) => {
  const { partnerId } = route.params;
  const query = useFirmReview(partnerId);
  const firm = query.data;
  const question = useQuestion(firm?.submission);
  const now = useNow();
  const findings = firm ? findingsOn(firm, now) : [];
  const waits = firm?.submission.status === "pending";
  const before = waits ? firm.checks.changes?.before : undefined;
  const certificate = firm && { url: firm.submission.reraDocUrl, title: FIELD_LABELS.reraDocUrl };

  return (
    <DocumentScreen
      title={query.firmName ?? "Firm"}
      document={certificate}
      onRefresh={query.refetch}
      footer={
        waits && (
          <DecisionButtons
            question={question}
            accept="Approve"
            refuse="Reject"
            canAccept={!findings.some(({ tone }) => tone === "danger")}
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
      {firm && <SubmissionSheets {...{ question, findings }} onDecided={navigation.goBack} />}
      {firm && <SuspensionButton firm={firm} />}
    </DocumentScreen>
  );
};

export default FirmReviewScreen;
