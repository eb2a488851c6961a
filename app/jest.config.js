const { readFileSync, readdirSync } = require("node:fs");
const { join } = require("node:path");

// These are published as untranspiled source or as ES modules. Only the first need Babel's presets.
const FOR_BABEL = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@gorhom",
  "nativewind",
];
const FOR_ESBUILD = [
  "react-native-(reanimated|toast-message)/",
  "@react-navigation",
  "@sentry",
  "@shopify/flash-list",
  "@reduxjs",
  "immer",
  "react-redux",
  "standard-navigation",
];

const TESTS = join(__dirname, "test");
const testFiles = readdirSync(TESTS, { recursive: true }).filter((file) =>
  file.endsWith(".test.js"),
);
const differsByPlatform = (file) => readFileSync(join(TESTS, file), "utf8").includes("Platform.OS");

const on = (platform, files) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: files.map((file) => `<rootDir>/test/${file}`),
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup", "./test/support/nativeFakes.js"],
  setupFilesAfterEnv: ["./test/support/eachTest.js", "./test/support/files/fakes.js"],
  transform: {
    [`/node_modules/(${FOR_ESBUILD.join("|")}).*\\.[jt]sx?$`]: "./test/support/esbuildTransform.js",
  },
  transformIgnorePatterns: [`/node_modules/(?!${[...FOR_BABEL, ...FOR_ESBUILD].join("|")})`],
  moduleNameMapper: {
    "^#rules/(.*)$": "<rootDir>/../rules/src/$1.js",
    "\\.css$": "<rootDir>/test/support/noStyles.js",
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/mock",
  },
});

// Every test runs as Android. A file that reads Platform.OS runs as iOS too.
module.exports = {
  projects: [on("android", testFiles), on("ios", testFiles.filter(differsByPlatform))],
  globalSetup: "./test/support/startSampleServers.js",
  testTimeout: 60_000,
};
