export const SERVER_ADDRESS = (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/+$/, "");

export const addressProblem = (address, isRelease) => {
  if (address === "") return "This build has no server address.";
  return !isRelease || address.startsWith("https://")
    ? null
    : "This build's server address does not start with https://.";
};

/** Why this build cannot reach a server, or null. */
export const SERVER_ADDRESS_PROBLEM = addressProblem(SERVER_ADDRESS, !__DEV__);
