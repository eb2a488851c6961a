import fp from "fastify-plugin";
import { storageFailureOf } from "../db/failures.js";
import { Refusal, invalid, notFound, unavailable } from "../refusals.js";

const STORAGE_FAILURES = {
  full: {
    code: "storage_full",
    message: "The server's disk is full, so nothing was saved.",
    problem: "A save failed just now for lack of disk space.",
  },
  locked: {
    code: "storage_away",
    message: "Something else is holding this record, so nothing was saved. Try again.",
    problem: "A save gave up just now, because something else held a lock in the database.",
  },
  away: {
    code: "storage_away",
    message: "The server cannot reach its data. Try again.",
    problem: "A request failed just now, because the database did not answer.",
  },
};

// Refusals whose cause only an operator can mend.
const PROBLEMS = {
  code_not_sent: "The gateway has failed to send a sign-in code.",
  file_lost: "An uploaded file is missing or cut short. The log names it.",
};

const fromValidation = ({ validation, validationContext }) => {
  if (validationContext === "params") return notFound("record");
  const fields = {};
  for (const { instancePath, message } of validation) {
    const field = instancePath.split("/")[1];
    fields[field || "body"] ??= field ? message : "Send the request's fields as a JSON object.";
  }
  return invalid(fields);
};

const toRefusal = (error, request) => {
  if (error instanceof Refusal) return error;
  if (error.validation) return fromValidation(error);
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    const kilobytes = Math.floor(request.routeOptions.bodyLimit / 1024);
    return invalid({ body: `The request is over ${kilobytes} KB.` }, { code: "too_large" });
  }
  if (error.statusCode === 400 || error.statusCode === 415) {
    return invalid({ body: `The request could not be read. ${error.message}` });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, "bad_request", error.message);
  }
  const failure = STORAGE_FAILURES[storageFailureOf(error)];
  if (failure) {
    request.server.noteProblem(failure.problem);
    return unavailable(failure.code, failure.message, error);
  }
  const fault = new Refusal(500, "server_error", "Something went wrong on the server. Try again.");
  return Object.assign(fault, { cause: error });
};

/** Logs a failure if it is ours, and gives the reply its status. Gives `{code, message}`. */
export const refusalOf = (error, request, reply) => {
  const { status, code, message, details, cause } = toRefusal(error, request);
  if (cause) {
    request.log.error(
      { err: cause, method: request.method, route: request.routeOptions.url },
      code,
    );
  }
  if (PROBLEMS[code]) request.server.noteProblem(PROBLEMS[code]);
  if (details.retryAfter) reply.header("retry-after", details.retryAfter);
  // The route may already have said that its file can be kept for a year.
  reply.code(status).header("cache-control", "no-store");
  return { code, message, ...details };
};

export const sendError = (error, request, reply) => reply.send(refusalOf(error, request, reply));

/** Gives every failure the shape `{code, message}`. */
export default fp(async (app) => {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound("address"), request, reply));
});
