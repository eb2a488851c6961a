import { registerRootComponent } from "expo";
import App from "./App";
import { startCrashReports } from "./src/services/crashReports";

// Without a DSN in the build, reports start once the server's own has been read.
startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(App);
