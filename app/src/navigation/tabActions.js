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
