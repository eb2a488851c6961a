import { GATEWAY_TIME_LIMIT, postToGateway } from "../../gateway.js";

export const postCodeTo = (gateway) => async (message) => {
  const signal = AbortSignal.timeout(GATEWAY_TIME_LIMIT);
  const response = await postToGateway(gateway, JSON.stringify(message), { signal });
  if (!response.ok) throw new Error(`OTP_WEBHOOK_URL answered ${response.status}.`);
};

export const printCode = ({ phone, code }) => {
  console.log(`Sign-in code for ${phone}: ${code}`);
};
