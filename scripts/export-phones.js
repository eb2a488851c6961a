// Bundles the app for Android and iOS, which catches imports that only a browser accepts.
import { APP, EXPO_ENVIRONMENT, appTool, runOrStop } from "./support/run.js";

const options = [
  "-p",
  "android",
  "-p",
  "ios",
  "--no-bytecode",
  "--no-minify",
  "--output-dir",
  ".expo/phones",
];
runOrStop(process.execPath, [appTool("expo/bin/cli"), "export", ...options], {
  cwd: APP,
  env: EXPO_ENVIRONMENT,
});
