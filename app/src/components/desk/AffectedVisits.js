import { View } from "react-native";
import { countOf } from "#rules/text";
import { formatDay, formatMoment, indiaDate } from "#rules/time";
import { Banner, Card, Row, Section, Text } from "../ui";
import { FOR_MISFITS } from "./actions";
import { BulkButtons } from "./BulkButtons";
import { DeskVisits } from "./DeskVisit";

const NAMED = 10;
const NAMED_EACH_DAY = 3;
const REMEDIES = ["move", "cancel"];

const Rest = ({ shown, total }) =>
  total > shown && (
    <Text variant="small" tone="muted" className="pt-3">
      And {total - shown} more.
    </Text>
  );

/** The visits that unsaved rules would not fit, at `most` so many of them. */
export const WouldBeAffected = ({ items, total, most = NAMED }) => (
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

const Heading = ({ title, visits }) => (
  <View className="flex-row flex-wrap items-center justify-between gap-2 py-3">
    <Text variant="strong">{title}</Text>
    <BulkButtons visits={visits} actions={REMEDIES} about={title} />
  </View>
);

const ByDay = ({ items }) => {
  const dates = items.map((visit) => indiaDate(visit.scheduledAt));
  const days = [...new Set(dates)];
  return (
    <>
      {days.length > 1 && <Heading title="All days" visits={items} />}
      {days.map((date) => {
        const visits = items.filter((_, index) => dates[index] === date).map(flaggedAsMisfit);
        return (
          <Card key={date} padded={false} className="px-4">
            {visits.length > 1 && <Heading title={formatDay(date)} visits={visits} />}
            <DeskVisits visits={visits} few={NAMED_EACH_DAY} preferred={FOR_MISFITS} dated />
          </Card>
        );
      })}
    </>
  );
};

/** The visits that the rules do not fit. Once those are `saved`, they can be moved or cancelled. */
export const AffectedVisits = ({ items, total, saved }) => {
  if (total === 0) {
    const message = saved ? "Every booked visit fits these rules." : "No booked visit is affected.";
    return <Banner tone="success" message={message} />;
  }
  if (!saved) {
    return (
      <Section
        title={`${countOf(total, "visit")} would be affected`}
        caption="Saving cancels nothing. You can then move or cancel them, all at once."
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
      <ByDay items={items} />
      <Rest shown={items.length} total={total} />
    </Section>
  );
};
