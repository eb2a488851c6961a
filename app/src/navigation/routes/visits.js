import { UpcomingKeeper } from "../../components/visits/UpcomingKeeper";
import { AT_WORK, PARTNERS, STAFF } from "../../constants/standings";
import { BuyerRecordScreen } from "../../screens/claims/BuyerRecordScreen";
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
    {
      name: "BuyerRecord",
      path: "projects/:projectId/buyer",
      component: BuyerRecordScreen,
      standings: STAFF,
    },
  ],
  workers: [{ key: "upcoming-visits", component: UpcomingKeeper, standings: PARTNERS }],
};
