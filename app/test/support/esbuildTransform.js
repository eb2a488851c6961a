// For libraries that need only their imports and JSX rewritten, which Babel is slow to do.
const { transformSync } = require("esbuild");

const OPTIONS = { format: "cjs", jsx: "automatic", supported: { "dynamic-import": false } };

module.exports = {
  process: (source, path) =>
    transformSync(source, { ...OPTIONS, loader: path.match(/\.(tsx?)$/)?.[1] ?? "jsx" }),
};
