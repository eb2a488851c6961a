import { formatPeriod } from "#rules/reports";
import { ExportButton } from "../../components/reports/ExportButton";
import { OUTCOMES } from "../../components/reports/outcomes";
import { usePeriod } from "../../components/reports/PeriodButton";
import { Chips, PagedList, Screen } from "../../components/ui";
import { VisitCard } from "../../components/visits/VisitCard";
import { useVisitTable } from "../../components/visits/visitTable";
import { useCountedVisits, useVisitReport } from "../../hooks/api/reports";

const renderVisit = (visit) => <VisitCard visit={visit} />;

/** The visits behind a report's figure. The params `of` and `at` name its firm and its project. */
export const CountedVisitsScreen = ({ navigation, route: { params = {} } }) => {
  const { partnerId, projectId, of, at, status = "" } = params;
  const { from, to } = usePeriod(params);
  const counted = { from, to, partnerId, projectId };
  const total = useVisitReport({ ...counted, by: "project" }).data?.total;
  const filters = { ...counted, status };
  const options = [
    { value: "", label: "All", count: total?.visits },
    ...OUTCOMES.map(({ status: value, label, countIn }) => ({
      ...{ value, label },
      count: total && countIn(total),
    })),
  ];

  return (
    <Screen
      title={of ?? "Visits"}
      subtitle={[formatPeriod(counted), at].filter(Boolean).join(" · ")}
      width="wide"
      scroll={false}
      right={<ExportButton name="visits" filters={filters} />}
      toolbar={
        <Chips
          label="Outcome"
          options={options}
          value={status}
          onChange={(value) => navigation.setParams({ status: value })}
        />
      }
    >
      <PagedList
        cards
        key={status}
        query={useCountedVisits(filters)}
        table={useVisitTable()}
        renderItem={renderVisit}
        empty={{ icon: "calendar", title: "No such visits in these dates" }}
      />
    </Screen>
  );
};
