import { addressProblem } from "../utils/addressProblem";

export const SERVER_ADDRESS = (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/+$/, "");

/** Why this build cannot reach a server, or null. */
export const SERVER_ADDRESS_PROBLEM = addressProblem(SERVER_ADDRESS, !__DEV__);
