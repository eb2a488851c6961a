import RequestsSection from "../../screens/desk/RequestsSection";

export default {
  reviewSections: [{ key: "requests", label: "Requests", component: RequestsSection }],
};
