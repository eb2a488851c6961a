const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** Gives each screen an address. One opened by its address has the start screen beneath it. */
export const linkingFor = (tabs, screens) => ({
  prefixes: ["channelpartner://"],
  config: {
    path: process.env.EXPO_OS === "web" ? process.env.EXPO_BASE_URL?.slice(1) : undefined,
    initialRouteName: tabs.length > 0 ? "Tabs" : screens[0]?.name,
    screens: { ...(tabs.length > 0 && { Tabs: { screens: pathsOf(tabs) } }), ...pathsOf(screens) },
  },
});
