import { UpcomingKeeper } from "../../components/visits/UpcomingKeeper";
import { BuyerRecordScreen } from "../../screens/claims/BuyerRecordScreen";
import { VisitDetailScreen } from "../../screens/visits/VisitDetailScreen";
import { VisitFormScreen } from "../../screens/visits/VisitFormScreen";

export default {
  screens: [
    {
      name: "VisitForm",
      path: "visits/schedule",
      getComponent: () => VisitFormScreen,
      needs: "bookVisits",
    },
    {
      name: "VisitDetail",
      path: "visits/:visitId",
      getComponent: () => VisitDetailScreen,
      needs: "seeVisits",
    },
    {
      name: "BuyerRecord",
      path: "projects/:projectId/buyer",
      getComponent: () => BuyerRecordScreen,
      needs: "seeBuyerRecords",
    },
  ],
  workers: [{ key: "upcoming-visits", component: UpcomingKeeper, needs: "sell" }],
};
