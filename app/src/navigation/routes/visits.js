import { AT_WORK, PARTNERS } from "../../constants/standings";
import { VisitDetailScreen } from "../../screens/visits/VisitDetailScreen";
import { VisitFormScreen } from "../../screens/visits/VisitFormScreen";
import { VisitsScreen } from "../../screens/visits/VisitsScreen";

export default {
  screens: [
    { name: "Visits", path: "visits", component: VisitsScreen, standings: PARTNERS },
    { name: "VisitForm", path: "visits/schedule", component: VisitFormScreen, standings: AT_WORK },
    {
      name: "VisitDetail",
      path: "visits/:visitId",
      component: VisitDetailScreen,
      standings: AT_WORK,
    },
  ],
};
