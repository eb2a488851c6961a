import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { wasApproved } from "#rules/partners/submissions";
import { useMe } from "../../hooks";
import { useVisitReport } from "../../hooks/api/reports";
import { QueryState, Section, SkeletonList } from "../ui";
import { PeriodButton, usePeriod } from "./PeriodButton";
import { Totals } from "./Totals";
import { VisitChart } from "./VisitChart";

const Figures = ({ firm: { id: partnerId, firmName } }) => {
  const { navigate } = useNavigation();
  const [chosen, setChosen] = useState(null);
  const period = usePeriod(chosen);
  const filters = { from: period.from, to: period.to, partnerId };
  const query = useVisitReport({ ...filters, by: "day" });
  const open = (status) => navigate("CountedVisits", { ...filters, of: firmName, status });

  return (
    <Section title="Site visits">
      <PeriodButton period={period} onChange={setChosen} />
      <QueryState query={query} skeleton={<SkeletonList cards count={1} />}>
        {({ total, rows }) => (
          <>
            <Totals total={total} onOpen={open} />
            <VisitChart by="day" {...{ rows, period }} />
          </>
        )}
      </QueryState>
    </Section>
  );
};

/** One firm's visits, on its page. An applicant has brought none. */
export const FirmReport = ({ firm }) =>
  useMe().may("seeReports") && wasApproved(firm) && <Figures firm={firm} />;
