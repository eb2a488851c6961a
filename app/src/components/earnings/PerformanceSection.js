import { useState } from "react";
import { View } from "react-native";
import { formatRupees } from "#rules/money";
import { FIGURE_NOTES, PERIOD_LABELS, formatConversion } from "#rules/performance";
import { countOf } from "#rules/text";
import { usePerformance } from "../../hooks/api/home";
import { Figure } from "./Figure";
import { FunnelChart } from "./FunnelChart";
import { Chips, QueryState, Row, Section, Text } from "../ui";

const PERIODS = Object.entries(PERIOD_LABELS).map(([value, label]) => ({ value, label }));
const STEP_LABELS = { leads: "Leads", visits: "Visits", bookings: "Bookings" };

const MemberRow = ({ member }) => (
  <Row
    title={member.active ? member.name : `${member.name} (deactivated)`}
    subtitle={[
      countOf(member.leads, "lead"),
      countOf(member.visits, "visit"),
      countOf(member.bookings, "booking"),
    ].join(" · ")}
  >
    <Text variant="small" tone="muted">
      Conversion {formatConversion(member.conversion)}
    </Text>
    <Text variant="label" tone="brand">
      Commission {formatRupees(member.commission)}
    </Text>
  </Row>
);

const Figures = ({ figures }) => (
  <>
    <Section title={figures.period.label}>
      <Figure
        label="Commission"
        value={formatRupees(figures.commission)}
        note={FIGURE_NOTES.commission}
      />
      <FunnelChart
        steps={Object.entries(STEP_LABELS).map(([name, label]) => ({
          label,
          count: figures[name],
          note: FIGURE_NOTES[name],
        }))}
      />
      <Figure
        label="Conversion"
        value={formatConversion(figures.conversion)}
        note={FIGURE_NOTES.conversion}
      />
    </Section>
    {figures.members.length > 1 && (
      <Section title="By member" caption="Together they make the firm's figures above">
        <View>
          {figures.members.map((member) => (
            <MemberRow key={member.memberId} member={member} />
          ))}
        </View>
      </Section>
    )}
  </>
);

export const PerformanceSection = () => {
  const [period, setPeriod] = useState("month");
  const query = usePerformance(period);
  return (
    <View className="gap-2">
      <Chips wrap label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      <QueryState query={query}>{(figures) => <Figures figures={figures} />}</QueryState>
    </View>
  );
};
