import { UpcomingKeeper } from "../../components/visits/UpcomingKeeper";
import { BuyerRecordScreen } from "../../screens/claims/BuyerRecordScreen";
import { VisitDetailScreen } from "../../screens/visits/VisitDetailScreen";
import { VisitFormScreen } from "../../screens/visits/VisitFormScreen";

export default {
  screens: [
    { name: "VisitForm", path: "visits/schedule", component: VisitFormScreen, needs: "bookVisits" },
    {
      name: "VisitDetail",
      path: "visits/:visitId",
      component: VisitDetailScreen,
      needs: "seeVisits",
    },
    {
      name: "BuyerRecord",
      path: "projects/:projectId/buyer",
      component: BuyerRecordScreen,
      needs: "seeBuyerRecords",
    },
  ],
  workers: [{ key: "upcoming-visits", component: UpcomingKeeper, needs: "sell" }],
};
