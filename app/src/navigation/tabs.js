import { ReviewTab } from "./ReviewTab";
import { isOpenTo, reviewSectionsFor, tabScreensFor } from "./routes";

const TABS = [
  { name: "Home", path: "", icon: "home", needs: "work" },
  { name: "Desk", path: "desk", icon: "clipboard", needs: "runDesk" },
  {
    name: "Review",
    path: "review",
    icon: "check-square",
    when: (me) => reviewSectionsFor(me).length > 0,
    getComponent: () => ReviewTab,
  },
  { name: "Leads", path: "leads", icon: "users", needs: "sell" },
  { name: "Projects", path: "projects", icon: "grid", needs: "work" },
  { name: "Earnings", path: "earnings", icon: "trending-up", needs: "sell" },
  { name: "Reports", path: "reports", icon: "bar-chart-2", needs: "seeReports" },
  { name: "Profile", path: "profile", icon: "user", needs: "work" },
];

export const tabsFor = (me) =>
  TABS.filter(isOpenTo(me))
    .map((tab) => ({ ...tab, ...tabScreensFor(me).find(({ name }) => name === tab.name) }))
    .filter(({ getComponent }) => getComponent);
