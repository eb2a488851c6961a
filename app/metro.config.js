const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const buildViewerPages = require("./viewer/build");

buildViewerPages();

const RULES = path.join(__dirname, "../rules/src");
const config = getDefaultConfig(__dirname);

config.watchFolders.push(RULES);
config.resolver.resolveRequest = (context, name, platform) =>
  name.startsWith("#rules/")
    ? { type: "sourceFile", filePath: path.join(RULES, `${name.slice("#rules/".length)}.js`) }
    : context.resolveRequest(context, name, platform);

// A native rem is 14 by default, which would shrink every touch target.
module.exports = withNativeWind(config, {
  input: "./global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
