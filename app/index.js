import { registerRootComponent } from "expo";
import { Appearance, Platform } from "react-native";
import App from "./App";
import { startCrashReports } from "./src/services/crashReports";
import { startWebApp } from "./src/services/webApp";

// app.json keeps iOS light. On Android the system's bars and dialogs would follow a dark phone.
if (Platform.OS === "android") Appearance.setColorScheme("light");

// Without a DSN in the build, reports start once the server's own has been read.
startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
startWebApp();
registerRootComponent(App);
