// npm runs this after installing, and before packing, so a package always holds the web app.
import { noteInstalled } from "./support/install.js";
import { ensureWebBuild } from "./support/web-build.js";

if (["ci", "install"].includes(process.env.npm_command)) noteInstalled();
await ensureWebBuild();
