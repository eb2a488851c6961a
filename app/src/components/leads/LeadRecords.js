// What hangs from a lead: its units, its visits and its history.
import { useNavigation } from "@react-navigation/native";
import { describeLeadEvent } from "#rules/leads";
import { formatMoment } from "#rules/time";
import { Card, Row, Section, Timeline } from "../ui";
import { LEAD_TONES } from "./LeadStatusChip";

export const LeadUnits = ({ lead }) => {
  const navigation = useNavigation();
  const blocks = lead.blocks.filter(({ status }) => status === "active");
  if (blocks.length === 0) return null;
  return (
    <Section title="Units">
      {blocks.map((block) => (
        <Card key={block.id} padded={false} className="px-4">
          <Row
            icon="lock"
            divider={false}
            title={`${block.unitLabel}, ${block.projectName}`}
            subtitle={`Blocked until ${formatMoment(block.expiresAt)}`}
            onPress={() => navigation.navigate("Blocks")}
          />
        </Card>
      ))}
    </Section>
  );
};

export const LeadTimeline = ({ lead }) => (
  <Section title="Timeline">
    <Timeline
      items={[...lead.timeline].reverse().map((event) => ({
        ...describeLeadEvent(event),
        caption: [formatMoment(event.at), event.byName].filter(Boolean).join(" · "),
        tone: event.fromStatus === event.status ? "neutral" : LEAD_TONES[event.status],
      }))}
    />
  </Section>
);
