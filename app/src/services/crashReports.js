let sentry = null;

/** Sentry is loaded, and anything is sent, only once there is a DSN. */
export const startCrashReports = (dsn) => {
  if (!dsn || sentry) return;
  sentry = import("./sentry")
    .then(({ startSentry }) => startSentry(dsn))
    .catch((error) => console.warn("Crash reports are off.", error));
};

/** For failures that nobody foresaw. A refusal or a lost connection is shown, not reported. */
export const reportError = (error) => {
  console.error(error);
  sentry?.then((started) => started?.captureException(error));
};

/** Leaves a breadcrumb with no query, header or body. */
export const noteFailedRequest = ({ method, url }, { status, code }) => {
  const data = { method: method.toUpperCase(), url: url.split("?")[0], status_code: status, code };
  sentry?.then((started) =>
    started?.addBreadcrumb({ type: "http", category: "request", level: "warning", data }),
  );
};
