import { serveFiles } from "../../uploads/inspection/serve-files.js";

// Loaded once the priority is lowered, since the threads that it starts inherit that.
serveFiles(async (path) => (await import("./read-file.js")).readCertificate(path));
