import { mayExport } from "#rules/exports";
import CountedVisitsScreen from "../../screens/reports/CountedVisitsScreen";
import ExportsScreen from "../../screens/reports/ExportsScreen";
import ReportsScreen from "../../screens/reports/ReportsScreen";

export default {
  tabs: [{ name: "Reports", component: ReportsScreen }],
  screens: [
    {
      name: "CountedVisits",
      path: "reports/visits",
      component: CountedVisitsScreen,
      needs: "seeReports",
    },
    { name: "Exports", path: "exports", component: ExportsScreen, when: mayExport },
  ],
};
