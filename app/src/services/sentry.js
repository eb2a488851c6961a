import * as Sentry from "@sentry/react-native";
import { name, version } from "../../package.json";
import { withoutPersonalData } from "../utils/withoutPersonalData";

// These would record the console, taps, and addresses, which can hold a searched phone number.
const DISABLED_INTEGRATIONS = ["Breadcrumbs", "HttpContext", "ExpoContext"];

const scrub = ({ request, user, extra, ...event }) => ({
  ...event,
  message: event.message && withoutPersonalData(event.message),
  exception: event.exception && {
    values: event.exception.values.map((error) => ({
      ...error,
      value: withoutPersonalData(error.value ?? ""),
      stacktrace: error.stacktrace && {
        // In a browser, a frame of the page itself is named by the page's address.
        frames: error.stacktrace.frames?.map((frame) => ({
          ...frame,
          filename: frame.filename?.split("?")[0],
        })),
      },
    })),
  },
});

export const startSentry = (dsn) => {
  Sentry.init({
    dsn,
    release: `${name}@${version}`,
    // The native SDK sends its events past `beforeSend`, and keeps those that it cannot send.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    integrations: (defaults) => defaults.filter((one) => !DISABLED_INTEGRATIONS.includes(one.name)),
    beforeBreadcrumb: (crumb) => (crumb.category === "request" ? crumb : null),
    beforeSend: scrub,
  });
  return { captureException: Sentry.captureException, addBreadcrumb: Sentry.addBreadcrumb };
};
