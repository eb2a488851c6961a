import RequestsSection from "../../components/desk/RequestsSection";
import DeskBookingScreen from "../../screens/desk/DeskBookingScreen";
import DeskScreen from "../../screens/desk/DeskScreen";
import VisitRulesScreen from "../../screens/desk/VisitRulesScreen";

export default {
  tabs: [{ name: "Desk", component: DeskScreen }],
  reviewSections: [
    { key: "requests", label: "Requests", component: RequestsSection, needs: "runDesk" },
  ],
  screens: [
    {
      name: "DeskBooking",
      path: "projects/:projectId/book-visit",
      component: DeskBookingScreen,
      needs: "runDesk",
    },
    {
      name: "VisitRules",
      path: "projects/:projectId/visit-rules",
      component: VisitRulesScreen,
      needs: "runDesk",
    },
  ],
};
