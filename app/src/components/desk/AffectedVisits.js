import { View } from "react-native";
import { countOf } from "#rules/text";
import { formatMoment } from "#rules/time";
import { Banner, Card, Row, Section, Text } from "../ui";
import { FOR_MISFITS } from "./actions";
import { DeskVisits } from "./DeskVisit";

const Rest = ({ shown, total }) =>
  total > shown && (
    <Text variant="small" tone="muted" className="pt-3">
      And {total - shown} more.
    </Text>
  );

/** The visits that unsaved rules would not fit, at `most` so many of them. */
export const WouldBeAffected = ({ items, total, most = items.length }) => (
  <View>
    {items.slice(0, most).map((visit) => (
      <Row
        key={visit.id}
        title={visit.leadName}
        subtitle={`${formatMoment(visit.scheduledAt)} · ${visit.firmName}`}
      >
        <Text variant="small" tone="warning">
          {visit.misfit}
        </Text>
      </Row>
    ))}
    <Rest shown={Math.min(most, items.length)} total={total} />
  </View>
);

const flaggedAsMisfit = (visit) => ({
  ...visit,
  flags: [
    ...visit.flags.filter(({ code }) => code !== "outside_rules"),
    { code: "outside_rules", tone: "warning", message: visit.misfit },
  ],
});

/** The visits that the rules do not fit. Once those are `saved`, each can be moved or cancelled. */
export const AffectedVisits = ({ items, total, saved }) => {
  if (total === 0) {
    const message = saved ? "Every booked visit fits these rules." : "No booked visit is affected.";
    return <Banner tone="success" message={message} />;
  }
  if (!saved) {
    return (
      <Section
        title={`${countOf(total, "visit")} would be affected`}
        caption="Saving cancels nothing. You can then move or cancel each one."
      >
        <WouldBeAffected items={items} total={total} />
      </Section>
    );
  }
  return (
    <Section
      title={`${countOf(total, "visit does", "visits do")} not fit`}
      caption="Each keeps its place until you move or cancel it."
    >
      <Card padded={false} className="px-4">
        <DeskVisits visits={items.map(flaggedAsMisfit)} preferred={FOR_MISFITS} dated />
      </Card>
      <Rest shown={items.length} total={total} />
    </Section>
  );
};
