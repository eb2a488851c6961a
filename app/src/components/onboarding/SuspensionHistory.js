import { Section, Timeline } from "../ui";
import { formatStamp } from "./firmStatus";

const toEntries = ({ reason, suspendedAt, suspendedByName, reinstatedAt, reinstatedByName }) => [
  reinstatedAt && {
    tone: "success",
    title: `Reinstated by ${reinstatedByName}`,
    caption: formatStamp(reinstatedAt),
  },
  {
    tone: "danger",
    title: `Suspended by ${suspendedByName}`,
    note: reason,
    caption: formatStamp(suspendedAt),
  },
];

/** For staff: who suspended and reinstated the firm, newest first. */
export const SuspensionHistory = ({ suspensions }) =>
  suspensions.length > 0 && (
    <Section title="Suspensions">
      <Timeline items={suspensions.flatMap(toEntries).filter(Boolean)} />
    </Section>
  );
