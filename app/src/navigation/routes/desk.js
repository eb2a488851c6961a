import { RequestsPrefetcher } from "../../components/desk/RequestsPrefetcher";
import { RequestsSection } from "../../components/desk/RequestsSection";
import { DeskBookingScreen } from "../../screens/desk/DeskBookingScreen";
import { DeskScreen } from "../../screens/desk/DeskScreen";
import { VisitRulesScreen } from "../../screens/desk/VisitRulesScreen";

export default {
  tabs: [{ name: "Desk", getComponent: () => DeskScreen }],
  reviewSections: [
    { key: "requests", label: "Requests", getComponent: () => RequestsSection, needs: "runDesk" },
  ],
  screens: [
    {
      name: "DeskBooking",
      path: "projects/:projectId/book-visit",
      getComponent: () => DeskBookingScreen,
      needs: "runDesk",
    },
    {
      name: "VisitRules",
      path: "projects/:projectId/visit-rules",
      getComponent: () => VisitRulesScreen,
      needs: "runDesk",
    },
  ],
  workers: [{ key: "first-requests", component: RequestsPrefetcher, needs: "runDesk" }],
};
