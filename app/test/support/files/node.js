/** Loads a module as Node would, outside Jest: for sharp, and the server tests' fixture makers. */
export const requireInNode = process.getBuiltinModule("node:module").createRequire(__filename);
