import { constants } from "node:os";
import { serveFiles } from "../../uploads/inspection/serve-files.js";

// Loaded once the priority is lowered, since the threads that it starts inherit that.
serveFiles(constants.priority.PRIORITY_LOW, async (path) =>
  (await import("./read-file.js")).readCertificate(path),
);
