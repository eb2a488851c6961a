export const GATEWAY_TIME_LIMIT = 10_000;

/** Posts JSON text to one of the operator's own services. Gives `{ok, status}`. */
export const postToGateway = async (address, body, { headers: given, signal }) => {
  const url = new URL(address);
  const headers = { "content-type": "application/json", ...given };
  // fetch refuses an address with a password in it, and would put that address in its error.
  if (url.username || url.password) {
    const login = decodeURIComponent(`${url.username}:${url.password}`);
    headers.authorization = `Basic ${Buffer.from(login).toString("base64")}`;
    Object.assign(url, { username: "", password: "" });
  }
  const response = await fetch(url, { method: "POST", headers, body, redirect: "manual", signal });
  await response.body?.cancel();
  return { ok: response.ok, status: response.status };
};
