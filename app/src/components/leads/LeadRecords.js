// What hangs from a lead: its units, its visits and its history.
import { useNavigation } from "@react-navigation/native";
import { BOOKING_STATUS_LABELS } from "#rules/bookings";
import { describeLeadEvent } from "#rules/leads";
import { formatRupeesShort } from "#rules/money";
import { formatMoment } from "#rules/time";
import { Card, IndiaTimeNote, Row, Section, Timeline } from "../ui";
import { VisitCard } from "../visits/VisitCard";
import { LEAD_TONES } from "./LeadStatusChip";

const UnitCard = ({ of: { unitLabel, projectName }, ...row }) => (
  <Card padded={false} className="px-4">
    <Row divider={false} title={`${unitLabel}, ${projectName}`} {...row} />
  </Card>
);

export const LeadUnits = ({ lead: { blocks, bookings } }) => {
  const navigation = useNavigation();
  const held = blocks.filter(({ status }) => status === "active");
  if (held.length + bookings.length === 0) return null;
  return (
    <Section title="Units">
      {held.map((block) => (
        <UnitCard
          key={block.id}
          of={block}
          icon="lock"
          subtitle={`Blocked until ${formatMoment(block.expiresAt)}`}
          onPress={() => navigation.navigate("Blocks")}
        />
      ))}
      {bookings.map((booking) => (
        <UnitCard
          key={booking.id}
          of={booking}
          icon="key"
          subtitle={`Booking of ${formatRupeesShort(booking.agreementValue)} · ${BOOKING_STATUS_LABELS[booking.status]}`}
          onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
        />
      ))}
    </Section>
  );
};

export const LeadVisits = ({ lead: { visits } }) =>
  visits.length > 0 && (
    <Section title="Site visits">
      {visits.map((visit) => (
        <VisitCard key={visit.id} visit={visit} />
      ))}
    </Section>
  );

export const LeadTimeline = ({ lead }) => (
  <Section title="Timeline">
    <Timeline
      items={[...lead.timeline].reverse().map((event) => ({
        ...describeLeadEvent(event),
        caption: [formatMoment(event.at), event.byName].filter(Boolean).join(" · "),
        tone: event.fromStatus === event.status ? "neutral" : LEAD_TONES[event.status],
      }))}
    />
    <IndiaTimeNote />
  </Section>
);
