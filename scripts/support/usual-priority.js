// Loaded first by every process of a test run. The server opens files at a low priority, which on
// cores that other tests keep full would leave it next to no time.
import { syncBuiltinESMExports } from "node:module";
import os from "node:os";

os.setPriority = () => {};
syncBuiltinESMExports();
