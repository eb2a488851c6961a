/** Why a build cannot use this server address, or null. */
export const addressProblem = (address, isRelease) => {
  if (address === "") return "This build has no server address.";
  return !isRelease || address.startsWith("https://")
    ? null
    : "This build's server address does not start with https://.";
};
