import { STAFF } from "../../constants/standings";
import RequestsSection from "../../components/desk/RequestsSection";
import DeskBookingScreen from "../../screens/desk/DeskBookingScreen";
import DeskScreen from "../../screens/desk/DeskScreen";
import VisitRulesScreen from "../../screens/desk/VisitRulesScreen";

export default {
  tabs: [{ name: "Desk", component: DeskScreen }],
  reviewSections: [{ key: "requests", label: "Requests", component: RequestsSection }],
  screens: [
    {
      name: "DeskBooking",
      path: "projects/:projectId/book-visit",
      component: DeskBookingScreen,
      standings: STAFF,
    },
    {
      name: "VisitRules",
      path: "projects/:projectId/visit-rules",
      component: VisitRulesScreen,
      standings: STAFF,
    },
  ],
};
