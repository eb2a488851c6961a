import { STAFF } from "../../constants/standings";
import RequestsSection from "../../components/desk/RequestsSection";
import SiteDeskSection from "../../components/desk/SiteDeskSection";
import VisitRulesScreen from "../../screens/desk/VisitRulesScreen";

export default {
  reviewSections: [
    { key: "requests", label: "Requests", component: RequestsSection },
    { key: "site-desk", label: "Site desk", component: SiteDeskSection },
  ],
  screens: [
    {
      name: "VisitRules",
      path: "projects/:projectId/visit-rules",
      component: VisitRulesScreen,
      standings: STAFF,
    },
  ],
};
