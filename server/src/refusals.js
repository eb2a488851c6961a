/** An answer of "no" whose message is fit to show. Throwing one undoes the transaction. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const unauthorised = (code, message) => new Refusal(401, code, message);

export const forbidden = (code, message, details) => new Refusal(403, code, message, details);

export const notFound = (what) => new Refusal(404, "not_found", `This ${what} was not found.`);

/** The record's state, or someone else's act, is in the way. */
export const conflict = (code, message, details) => new Refusal(409, code, message, details);

/** The input breaks a rule. The first field's message is also the refusal's. */
export const invalid = (fields, { code = "invalid", ...details } = {}) =>
  new Refusal(422, code, Object.values(fields)[0], { fields, ...details });

/** Throws for a rule's `{code, message, field?}`: 422 if it names a field, else 409. Null passes. */
export const refuseFor = (problem) => {
  if (!problem) return;
  const { code, message, field } = problem;
  throw field ? invalid({ [field]: message }, { code }) : conflict(code, message);
};

export const tooOften = (message, milliseconds) =>
  new Refusal(429, "too_often", message, { retryAfter: Math.ceil(milliseconds / 1000) });

export const unavailable = (code, message, cause) =>
  Object.assign(new Refusal(503, code, message), { cause });
