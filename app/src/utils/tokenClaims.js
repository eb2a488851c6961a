// All that the app reads from its token. Both are hints: the server decides on every request.
import { jwtDecode } from "jwt-decode";
import { SECOND } from "#rules/time";

export const roleIn = (token) => jwtDecode(token).role;

/** By the phone's own clock, which may be wrong. */
export const looksExpired = (token) => jwtDecode(token).exp * SECOND <= Date.now();
