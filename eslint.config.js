import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import importPlugin from "eslint-plugin-import";
import globals from "globals";

const forbidImports = (group, message) => ({
  "no-restricted-imports": ["error", { patterns: [{ group, message }] }],
});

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
      "import/no-unresolved": ["error", { ignore: ["^#rules/"] }],
      ...forbidImports(["**/server/**"], "The app reaches the server only over HTTP."),
    },
  },
  {
    files: ["app/*.config.js", "app/plugins/**", "app/viewer/build.js"],
    languageOptions: { globals: globals.node },
  },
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
