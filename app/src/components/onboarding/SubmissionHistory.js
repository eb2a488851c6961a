import { useMe } from "../../hooks";
import { readWholeHistory, useSubmissionHistory } from "../../hooks/api/firms";
import { serverNow } from "../../services/serverClock";
import { PrintButton } from "../PrintButton";
import { QueryState, Section, ShowMore, SkeletonList, Timeline } from "../ui";
import { FileLinks } from "./FileLink";
import { decisionOf, filesOf, historyPage, remarksOn, titleOf } from "./firmHistory";
import { formatStamp, statusChipOf } from "./firmStatus";

const lines = (...texts) => texts.filter(Boolean).join("\n");

// The files of one that was replaced or cut up are with those that followed it.
const isDecided = ({ status }) => status === "approved" || status === "rejected";

const toEntry = (submission) => ({
  tone: statusChipOf(submission).tone,
  title: titleOf(submission),
  note: lines(submission.reason, ...remarksOn(submission).map((remark) => remark.join(": "))),
  caption: lines(`Sent ${formatStamp(submission.submittedAt)}`, decisionOf(submission)),
  extra: isDecided(submission) && <FileLinks files={filesOf(submission)} />,
});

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

/** For staff. It prints the firm's whole history as it is now, however little of it is on screen. */
export const PrintHistoryButton = ({ partnerId }) => {
  const printedBy = useMe().member.name;
  const getPage = async () =>
    historyPage({ ...(await readWholeHistory(partnerId)), printedBy, now: serverNow() });
  return <PrintButton title="Print history" getPage={getPage} />;
};
