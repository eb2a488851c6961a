// The app's classes, compiled as NativeWind compiles them for a phone.
import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { requireInNode } from "./support/files/node";

jest.mock("../viewer/build", () => () => {});
jest.mock("expo/metro-config", () => ({
  getDefaultConfig: () => ({ watchFolders: [], resolver: {}, transformer: {} }),
}));
jest.mock("nativewind/metro", () => ({ withNativeWind: (_config, options) => options }));

const APP = join(__dirname, "..");

const compile = async (classNames) => {
  const config = {
    ...requireInNode(join(APP, "tailwind.config.js")),
    presets: [requireInNode("nativewind/dist/tailwind/native").default],
    content: [{ raw: classNames }],
  };
  const tailwind = requireInNode("postcss")([requireInNode("tailwindcss")(config)]);
  const { css } = await tailwind.process("@tailwind utilities;", { from: undefined });
  const { cssToReactNativeRuntime } = requireInNode("react-native-css-interop/dist/css-to-rn");
  return cssToReactNativeRuntime(css, { inlineRem: require("../metro.config").inlineRem }).rules;
};

// A view that gains one of these after its first render is mounted again, which can crash.
const remounting = (rules) =>
  Object.keys(rules).filter(
    (name) => rules[name].variables || rules[name].animation || rules[name].container,
  );

const stringsIn = (file) =>
  requireInNode("espree")
    .tokenize(readFileSync(file, "utf8"), {
      ecmaVersion: "latest",
      sourceType: "module",
      ecmaFeatures: { jsx: true },
    })
    // A font variant in a style is spelt like a class.
    .filter((_token, at, tokens) => tokens[at - 3]?.value !== "fontVariant")
    .filter(({ type, value }) => type === "Template" || value.startsWith('"'))
    .map(({ value }) => value);

test("no class in the app would remount a view when it is switched on", async () => {
  const traps = await compile("shadow-md transition-all p-4");
  expect(remounting(traps).sort()).toEqual(["shadow-md", "transition-all"]);

  const strings = readdirSync(join(APP, "src"), { recursive: true })
    .filter((file) => /(?<!\.web)\.js$/.test(file))
    .flatMap((file) => stringsIn(join(APP, "src", file)));
  const rules = await compile(strings.join(" "));
  expect(Object.keys(rules)).toContain("flex-row");
  expect(remounting(rules)).toEqual([]);
});

test("h-11 is a thumb's 44 points on a phone, as in a browser", async () => {
  expect(JSON.stringify(await compile("h-11"))).toContain('"height":44');
});
