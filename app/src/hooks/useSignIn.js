import { useState } from "react";
import { api } from "../services/api";
import { startSession } from "../services/session";

/** `sent` is `{phone, at, sampleCode}` once a code has been asked for. */
export const useSignIn = () => {
  const [sent, setSent] = useState(null);

  const requestCode = async ({ phone }) => {
    const { data } = await api.post("/auth/otp/request", { phone });
    setSent({ phone, at: Date.now(), sampleCode: data.code });
  };

  const verify = async ({ phone, code }) => {
    const token = await api.post("/auth/otp/verify", { phone, code }).then(
      ({ data }) => data.token,
      // The owner of a firm whose registration has expired is let in, but only to renew it.
      (error) => error.details?.renewalToken ?? Promise.reject(error),
    );
    await startSession(token);
  };

  return { sent, requestCode, verify };
};
