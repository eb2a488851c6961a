import { formatMoment } from "#rules/time";
import { describeEvent, describeStatus } from "#rules/visits/wording";
import { Section, SkeletonList, Text, Timeline } from "../../ui";

const authorOf = ({ byName, byRole }) => (byRole === "staff" ? `${byName}, site desk` : byName);

const toItem = (event) => ({
  title: describeEvent(event),
  note: event.reason,
  caption: [formatMoment(event.at), authorOf(event)].filter(Boolean).join(" · "),
  tone: describeStatus(event, event.at).tone,
});

/** Newest first. `history` is missing while it loads, or if that `failed`. */
export const VisitHistory = ({ history, failed }) => (
  <Section title="History">
    {history && <Timeline items={history.map(toItem).reverse()} />}
    {!history && !failed && <SkeletonList count={1} />}
    {!history && failed && <Text tone="muted">The history needs a connection.</Text>}
  </Section>
);
