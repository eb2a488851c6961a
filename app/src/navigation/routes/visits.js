import { UpcomingKeeper } from "../../components/visits/UpcomingKeeper";
import { AT_WORK, PARTNERS } from "../../constants/standings";
import { VisitDetailScreen } from "../../screens/visits/VisitDetailScreen";
import { VisitFormScreen } from "../../screens/visits/VisitFormScreen";

export default {
  screens: [
    { name: "VisitForm", path: "visits/schedule", component: VisitFormScreen, standings: AT_WORK },
    {
      name: "VisitDetail",
      path: "visits/:visitId",
      component: VisitDetailScreen,
      standings: AT_WORK,
    },
  ],
  workers: [{ key: "upcoming-visits", component: UpcomingKeeper, standings: PARTNERS }],
};
