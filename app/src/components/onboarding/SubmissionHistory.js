import { FIELD_LABELS, SUBMISSION_KINDS } from "#rules/partners/submissions";
import { useSubmissionHistory } from "../../hooks/api/firms";
import { QueryState, Section, ShowMore, SkeletonList, Timeline } from "../ui";
import { formatStamp, statusChipOf } from "./firmStatus";

const lines = (...texts) => texts.filter(Boolean).join("\n");

const toEntry = (submission) => {
  const { kind, reason, changedFields, submittedAt, decidedAt, decidedByName } = submission;
  const { label, tone } = statusChipOf(submission);
  const changed = changedFields.map((field) => FIELD_LABELS[field]).join(", ");
  return {
    tone,
    title: `${SUBMISSION_KINDS[kind]} · ${label}`,
    note: lines(reason, changed && `Changed: ${changed}`),
    caption: lines(
      `Sent ${formatStamp(submittedAt)}`,
      decidedByName && `${label} by ${decidedByName}, ${formatStamp(decidedAt)}`,
    ),
  };
};

export const SubmissionHistory = ({ partnerId }) => {
  const query = useSubmissionHistory(partnerId);
  return (
    <Section title="History">
      <QueryState query={query} skeleton={<SkeletonList count={2} />}>
        {() => <Timeline items={query.items.map(toEntry)} />}
      </QueryState>
      <ShowMore query={query} />
    </Section>
  );
};
