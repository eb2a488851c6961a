import { useState } from "react";
import { api } from "../../services/api";
import { queryClient } from "../../services/queryCache";
import { startSession } from "../../redux/effects/session";
import { roleIn } from "../../utils/tokenClaims";
import { resourceQuery } from "../../services/queries";

/** `sent` is `{phone, at, sampleCode}` once a code has been asked for. */
export const useSignIn = () => {
  const [sent, setSent] = useState(null);

  const requestCode = async ({ phone }) => {
    const { data } = await api.post("/auth/otp/request", { phone });
    setSent({ phone, at: Date.now(), sampleCode: data.code });
  };

  const verify = async ({ phone, code }) => {
    const { token, partnerStatus } = await api.post("/auth/otp/verify", { phone, code }).then(
      ({ data }) => data,
      // The owner of a firm whose registration has expired is let in, but only to renew it.
      (error) =>
        error.details?.renewalToken ? { token: error.details.renewalToken } : Promise.reject(error),
    );
    await startSession(token);
    // Home is asked for together with the account, which saves a round trip.
    if (roleIn(token) === "staff" || partnerStatus === "approved") {
      queryClient.prefetchQuery(resourceQuery("/home"));
    }
  };

  return { sent, requestCode, verify };
};
