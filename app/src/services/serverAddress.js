export const SERVER_ADDRESS = (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/+$/, "");

const problemWith = (address) => {
  if (address === "") return "This build has no server address.";
  return __DEV__ || address.startsWith("https://")
    ? null
    : "This build's server address does not start with https://.";
};

/** Why this build cannot reach a server, or null. */
export const SERVER_ADDRESS_PROBLEM = problemWith(SERVER_ADDRESS);
