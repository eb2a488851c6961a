const UNANSWERED = {
  offline: "You're offline. Connect to the internet and try again.",
  unreachable: "We couldn't reach the server. Check your connection and try again.",
  timeout: "The server took too long to answer. Try again.",
  cancelled: "Cancelled.",
};

const UNSAVED = {
  not_arrived: "That didn't go through, and nothing was changed. Try again.",
  still_unknown: "We're still finding out whether your last try went through.",
  undecided: "Not saved, since someone else changed the same thing. Save again to choose.",
  out_of_sight: "That went through, but this account can no longer open it.",
  never_known: "We couldn't find out whether it went through. Look before you try again.",
};

/**
 * Every failed request. `status` is 0 when nothing answered, `fields` holds a 422's messages, and
 * `details` the rest of the reply (`leadId`, `visitId`, `renewalToken`).
 * It never holds the request, which has the token and what was typed.
 */
export class ApiError extends Error {
  constructor(status, { code, message, fields = {}, ...details }) {
    super(message);
    Object.assign(this, { name: "ApiError", status, code, fields, details });
  }

  static unanswered(code) {
    return new ApiError(0, { code, message: UNANSWERED[code] });
  }

  /** What the app itself has to say of a save that brought no reply. */
  static unsaved(code) {
    return new ApiError(409, { code, message: UNSAVED[code] });
  }

  static from({ code, response }) {
    if (code === "ERR_CANCELED") return ApiError.unanswered("cancelled");
    if (!response?.status) {
      return ApiError.unanswered(code === "ETIMEDOUT" ? "timeout" : "unreachable");
    }
    // A proxy's error page has no message of ours.
    const body = response.data?.message
      ? response.data
      : { code: "server_error", message: "The server had a problem. Try again in a moment." };
    const retryAfterSeconds = Number(response.headers["retry-after"]) || undefined;
    return new ApiError(response.status, { retryAfterSeconds, ...body });
  }

  get isOffline() {
    return this.status === 0 && this.code !== "cancelled";
  }

  /** The server read the request and said no, so nothing happened. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500;
  }

  /** The request left the phone, and no answer says that it was not carried out. */
  get mayHaveActed() {
    return !this.isRefusal && !["offline", "storage_full"].includes(this.code);
  }
}
