import { useEffect, useState } from "react";
import { findingsOn } from "#rules/partners/findings";
import { LeaveGuard } from "../../components/LeaveGuard";
import { FirmFacts } from "../../components/onboarding/FirmFacts";
import { FirmStanding } from "../../components/onboarding/FirmStanding";
import { ReviewChecks } from "../../components/onboarding/ReviewChecks";
import { ReviewNotes } from "../../components/onboarding/ReviewNotes";
import { SubmissionSheets } from "../../components/onboarding/SubmissionDecision";
import {
  PrintHistoryButton,
  SubmissionHistory,
} from "../../components/onboarding/SubmissionHistory";
import { SupportingFiles } from "../../components/onboarding/SupportingFiles";
import { SuspensionButton } from "../../components/onboarding/SuspensionButton";
import { SuspensionHistory } from "../../components/onboarding/SuspensionHistory";
import { FirmReport } from "../../components/reports/FirmReport";
import { DecisionButtons } from "../../components/review/Decision";
import { DocumentScreen, InlineDocument } from "../../components/review/DocumentScreen";
import { FirmMembers } from "../../components/team/FirmMembers";
import { QueryState } from "../../components/ui";
import { useMe, useNow, useQuestion } from "../../hooks";
import { useFirmReview } from "../../hooks/api/firms";
import { useCertificateView } from "../../hooks/useCertificateView";
import { useReviewNotes } from "../../hooks/useReviewNotes";

export const FirmReviewScreen = ({ navigation, route }) => {
  const { partnerId } = route.params;
  const query = useFirmReview(partnerId);
  const firm = query.data;
  const question = useQuestion(firm?.submission);
  const now = useNow();
  const findings = firm ? findingsOn(firm, now) : [];
  const waits = firm?.submission.status === "pending";
  const mayReview = useMe().may("reviewFirms");
  const before = waits ? firm.checks.changes?.before : undefined;
  const certificate = useCertificateView(firm);
  const notes = useReviewNotes(firm?.submission.id);

  // The screen is left only after the guard over the notes has stood down.
  const [decided, setDecided] = useState(null);
  const onDecided = ({ goesOn }) => setDecided({ next: goesOn && firm.nextPartnerId });
  useEffect(() => {
    if (decided?.next) navigation.replace("FirmReview", { partnerId: decided.next });
    else if (decided) navigation.goBack();
  }, [decided, navigation]);

  return (
    <DocumentScreen
      title={query.firmName ?? "Firm"}
      document={certificate}
      onRefresh={query.refetch}
      footer={
        mayReview &&
        waits && (
          <DecisionButtons
            question={question}
            accept="Approve"
            refuse="Reject"
            canAccept={notes.isReady && !findings.some(({ tone }) => tone === "danger")}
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
            <ReviewChecks findings={findings} places={firm.reading.places} />
            <FirmFacts details={submission} before={before} steps={["firm", "bank"]} />
            <SupportingFiles files={submission.supportingFiles} />
            {mayReview && (waits || notes.hasWriting) && <ReviewNotes notes={notes} />}
          </>
        )}
      </QueryState>
      {(firm || !query.error) && (
        <>
          {firm && <FirmReport firm={firm} />}
          <SubmissionHistory partnerId={partnerId} />
          {firm && <SuspensionHistory suspensions={firm.suspensions} />}
          <PrintHistoryButton partnerId={partnerId} />
          <FirmMembers partnerId={partnerId} firm={firm} />
        </>
      )}
      {firm && (
        <SubmissionSheets
          {...{ question, findings, notes, onDecided }}
          hasNext={Boolean(firm.nextPartnerId)}
        />
      )}
      {firm && mayReview && <SuspensionButton firm={firm} />}
      <LeaveGuard when={notes.hasWriting && !decided} />
    </DocumentScreen>
  );
};
