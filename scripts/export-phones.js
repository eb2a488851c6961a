// Bundles the app for Android and iOS, which catches imports that only a browser accepts, and
// compiles each with React Native's hermesc, which catches syntax that a phone's engine lacks.
import { APP, EXPO_ENVIRONMENT, appTool, runOrStop } from "./support/run.js";

// hermesc is published for Linux on x64 only.
const canCompile = process.platform !== "linux" || process.arch === "x64";
if (!canCompile) console.log("There is no hermesc for this machine, so bundles are not compiled.");

const options = [
  ...["--platform", "android", "--platform", "ios", "--output-dir", ".expo/phones"],
  ...(canCompile ? [] : ["--no-bytecode", "--no-minify"]),
];
runOrStop(process.execPath, [appTool("expo/bin/cli"), "export", ...options], {
  cwd: APP,
  env: EXPO_ENVIRONMENT,
});
