// These are published as untranspiled source or as ES modules.
const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@sentry",
  "@gorhom",
  "@shopify/flash-list",
  "@reduxjs",
  "immer",
  "nativewind",
  "react-redux",
  "standard-navigation",
];

const on = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/**/*.test.js"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup", "./test/support/nativeFakes.js"],
  setupFilesAfterEnv: ["./test/support/eachTest.js", "./test/support/files/fakes.js"],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join("|")})`],
  moduleNameMapper: {
    "^#rules/(.*)$": "<rootDir>/../rules/src/$1.js",
    "\\.css$": "<rootDir>/test/support/noStyles.js",
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/mock",
  },
});

module.exports = { projects: [on("ios"), on("android")], testTimeout: 60_000 };
