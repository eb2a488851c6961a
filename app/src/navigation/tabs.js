import { AT_WORK, PARTNERS, STAFF } from "../constants/standings";
import { ReviewTab } from "./ReviewTab";
import { tabScreensFor } from "./routes";

const TABS = [
  { name: "Home", path: "", icon: "home", standings: AT_WORK },
  { name: "Desk", path: "desk", icon: "clipboard", standings: STAFF },
  {
    name: "Review",
    path: "review",
    icon: "check-square",
    standings: STAFF,
    component: ReviewTab,
  },
  { name: "Leads", path: "leads", icon: "users", standings: PARTNERS },
  { name: "Projects", path: "projects", icon: "grid", standings: AT_WORK },
  { name: "Earnings", path: "earnings", icon: "trending-up", standings: PARTNERS },
  { name: "Profile", path: "profile", icon: "user", standings: AT_WORK },
];

export const tabsFor = (me) =>
  TABS.filter(({ standings }) => standings.includes(me.standing))
    .map((tab) => ({ ...tab, ...tabScreensFor(me).find(({ name }) => name === tab.name) }))
    .filter(({ component }) => component);
