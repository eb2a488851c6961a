import { useState } from "react";
import { View } from "react-native";
import { GROUPINGS, formatPeriod } from "#rules/reports";
import { countOf } from "#rules/text";
import { formatDate } from "#rules/time";
import { PickerFilter } from "../../components/PickerFilter";
import { PROJECT_CHOICES } from "../../components/projects/projectChoices";
import { PeriodButton, usePeriod } from "../../components/reports/PeriodButton";
import { ReportRows } from "../../components/reports/ReportRows";
import { Totals } from "../../components/reports/Totals";
import { VisitChart } from "../../components/reports/VisitChart";
import { EmptyState, IconButton, QueryState, Screen, Segments, Text } from "../../components/ui";
import { useVisitReport } from "../../hooks/api/reports";

/** What each kind of row is called, and which visits it counts. */
const SUBJECTS = {
  firm: { title: "Firm", narrow: ({ subjectId, name }) => ({ partnerId: subjectId, of: name }) },
  project: {
    title: "Project",
    narrow: ({ subjectId, name }) => ({ projectId: subjectId, at: name }),
  },
  day: {
    title: "Day",
    narrow: ({ subjectId }) => ({ from: subjectId, to: subjectId }),
    nameOf: (date) => formatDate(date, "EEE d MMM yyyy"),
  },
};
const OPTIONS = Object.entries(GROUPINGS).map(([value, label]) => ({ value, label }));

export const ReportsScreen = ({ navigation, route }) => {
  const period = usePeriod(route.params);
  const by = OPTIONS.find(({ value }) => value === route.params?.by)?.value ?? "firm";
  const [project, setProject] = useState(null);
  const filters = { from: period.from, to: period.to, projectId: project?.value };
  const query = useVisitReport({ ...filters, by });
  const { title, narrow, nameOf = String } = SUBJECTS[by];
  const open = (more) =>
    navigation.navigate("CountedVisits", { ...filters, at: project?.label, ...more });

  return (
    <Screen
      title="Reports"
      subtitle={formatPeriod(period)}
      width="wide"
      onRefresh={query.refetch}
      right={
        <IconButton
          icon="download"
          label="Export data"
          onPress={() => navigation.navigate("Exports", { from: period.from, to: period.to })}
        />
      }
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <PeriodButton period={period} onChange={navigation.setParams} />
        <PickerFilter
          name="Project"
          icon="grid"
          label="Filter by project"
          title="Which project?"
          className="shrink"
          chosen={project}
          onChange={setProject}
          {...PROJECT_CHOICES}
        />
        <View className="grow basis-72">
          <Segments
            label="Count visits"
            options={OPTIONS}
            value={by}
            onChange={(value) => navigation.setParams({ by: value })}
          />
        </View>
      </View>
      <QueryState query={query}>
        {({ rows, total, direct }) => (
          <>
            {rows.length === 0 ? (
              <EmptyState
                icon="bar-chart-2"
                title="No firm brought a visit"
                message="Choose other dates, or another project."
              />
            ) : (
              <>
                <Totals total={total} onOpen={(status) => open({ status })} />
                <VisitChart {...{ rows, by, period }} />
                <ReportRows
                  subject={title}
                  rows={rows.map((row) => ({ ...row, name: nameOf(row.name) }))}
                  onOpen={(row, status) => open({ ...narrow(row), status })}
                />
              </>
            )}
            <Text variant="small" tone="muted">
              Turn-up is those who came, out of those who came or were marked as no-shows.
              {direct > 0 &&
                ` Not counted here: ${countOf(direct, "buyer")} who came with no firm.`}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
};
