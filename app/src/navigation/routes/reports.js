import { mayExport } from "#rules/exports";
import { CountedVisitsScreen } from "../../screens/reports/CountedVisitsScreen";
import { ExportsScreen } from "../../screens/reports/ExportsScreen";
import { ReportsScreen } from "../../screens/reports/ReportsScreen";

export default {
  tabs: [{ name: "Reports", getComponent: () => ReportsScreen }],
  screens: [
    {
      name: "CountedVisits",
      path: "reports/visits",
      getComponent: () => CountedVisitsScreen,
      needs: "seeReports",
    },
    { name: "Exports", path: "exports", getComponent: () => ExportsScreen, when: mayExport },
  ],
};
