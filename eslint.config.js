import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import importPlugin from "eslint-plugin-import";
import globals from "globals";

const forbidImports = (group, message) => ({
  "no-restricted-imports": ["error", { patterns: [{ group, message }] }],
});

const NO_SERVER_CODE = {
  group: ["**/server/**"],
  message: "The app reaches the server only over HTTP.",
};

const API_PLUMBING = ["useAction", "useDecision", "useEdit", "useList", "useResource"];
const ONLY_API_HOOKS = "Call the API from its resource's file in hooks/api.";

// The app's folders, lowest first. Each may import only from itself and those before it.
const APP_LAYERS = [
  ["constants", "contexts", "utils"],
  ["services"],
  ["redux"],
  ["hooks"],
  ["components/ui"],
  ["modals"],
  ["components"],
  ["screens"],
  ["navigation"],
].map((folders) => folders.map((folder) => `${import.meta.dirname}/app/src/${folder}`));

const upwardImports = APP_LAYERS.flatMap((target, height) =>
  APP_LAYERS.slice(height + 1)
    .flat()
    .map((from) => ({
      target,
      from,
      // The design system lies inside components/, and below the sheets.
      except: from.endsWith("components") && height >= 4 ? ["./ui"] : [],
      message: "A folder imports only from those below it; see APP_LAYERS.",
    })),
);

export default defineConfig([
  globalIgnores(["data", "app/dist", "app/.expo", "app/android", "app/ios"]),
  js.configs.recommended,
  {
    ignores: ["app/**"],
    plugins: { import: importPlugin },
    languageOptions: { ecmaVersion: "latest", sourceType: "module" },
    rules: { "import/named": "error" },
    settings: { "import/ignore": ["node_modules"] },
  },
  { ignores: ["app/**", "rules/src/**"], languageOptions: { globals: globals.node } },
  // Journeys and the benchmark hand functions to the browser.
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
  {
    files: ["app/**/*.js"],
    extends: [expo],
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "import/named": "error",
      "import/no-unresolved": ["error", { ignore: ["^#rules/"] }],
      "import/no-restricted-paths": ["error", { zones: upwardImports }],
      "no-restricted-imports": ["error", { patterns: [NO_SERVER_CODE] }],
    },
  },
  {
    files: ["app/src/{components,modals,navigation,screens}/**", "app/src/hooks/*.js"],
    ignores: API_PLUMBING.map((hook) => `app/src/hooks/${hook}.js`),
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            NO_SERVER_CODE,
            {
              group: ["axios", "**/services/queries", ...API_PLUMBING.map((hook) => `**/${hook}`)],
              message: ONLY_API_HOOKS,
            },
            { group: ["**/services/api"], importNames: ["api"], message: ONLY_API_HOOKS },
            { group: ["**/effects/saves"], importNames: ["save"], message: ONLY_API_HOOKS },
          ],
        },
      ],
      "no-restricted-globals": ["error", "fetch", "XMLHttpRequest"],
    },
  },
  {
    files: ["app/*.config.js", "app/plugins/**", "app/viewer/build.js"],
    languageOptions: { globals: globals.node },
  },
  { files: ["app/web/**"], languageOptions: { globals: globals.serviceworker } },
  {
    files: ["app/test/**", "app/**/*.test.js"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ["server/**"],
    rules: forbidImports(["**/app/src/**"], "What the app and server share belongs in rules/."),
  },
  {
    files: ["rules/src/**"],
    rules: {
      ...forbidImports(["node:*", "**/app/**", "**/server/**"], "Rules are pure: no I/O."),
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: "Rules are given the time.",
        },
      ],
    },
  },
  {
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      eqeqeq: ["error", "smart"],
      "prefer-const": "error",
    },
  },
]);
