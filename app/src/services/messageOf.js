import { ApiError } from "./apiError";
import { reportError } from "./crashReports";

/** What to tell the user of a failure. One that nobody foresaw is also reported. */
export const messageOf = (error) => {
  if (error instanceof ApiError) return error.message;
  reportError(error);
  return "Something went wrong. Try again.";
};
