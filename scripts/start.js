// Installs and builds what is missing, then becomes `channel-partner` with the same arguments.
import { ensureInstalled } from "./support/install.js";
import { ensureWebBuild } from "./support/web-build.js";

ensureInstalled();
await ensureWebBuild();
await import("../server/src/cli/main.js");
