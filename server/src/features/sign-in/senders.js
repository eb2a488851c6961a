const GATEWAY_TIME_LIMIT = 10_000;

export const postCodeTo = (gateway) => async (message) => {
  const url = new URL(gateway);
  const headers = { "content-type": "application/json" };
  // fetch refuses an address with a password in it, and would put that address in its error.
  if (url.username || url.password) {
    const login = decodeURIComponent(`${url.username}:${url.password}`);
    headers.authorization = `Basic ${Buffer.from(login).toString("base64")}`;
    Object.assign(url, { username: "", password: "" });
  }
  const response = await fetch(url, {
    method: "POST",
    headers,
    body: JSON.stringify(message),
    redirect: "error",
    signal: AbortSignal.timeout(GATEWAY_TIME_LIMIT),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`OTP_WEBHOOK_URL answered ${response.status}.`);
};

export const printCode = ({ phone, code }) => {
  console.log(`Sign-in code for ${phone}: ${code}`);
};
