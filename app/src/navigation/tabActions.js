import { CommonActions } from "@react-navigation/native";

/** Lets any screen open a tab by its own name, as in `navigate("Leads")`. */
export const openingTabs = (tabNames) => (router) => ({
  getStateForAction: (state, action, options) => {
    const { name, params } = action.payload ?? {};
    const opensTab =
      ["NAVIGATE", "POP_TO", "REPLACE"].includes(action.type) && tabNames.includes(name);
    return router.getStateForAction(
      state,
      opensTab ? CommonActions.navigate("Tabs", { screen: name, params }, { pop: true }) : action,
      options,
    );
  },
});

/** Counts a tab's `openings` with params, as from a card on Home. The tab bar's are not counted. */
export const countingOpenings = (router) => ({
  getStateForAction: (state, action, options) => {
    const next = router.getStateForAction(state, action, options);
    // The tab bar sends a tab's own params back, and addresses them to its navigator.
    if (!next || action.type !== "NAVIGATE" || !action.payload.params || action.target) return next;
    const routes = next.routes.map((route, index) =>
      index === next.index ? { ...route, openings: (route.openings ?? 0) + 1 } : route,
    );
    return { ...next, routes };
  },
});
