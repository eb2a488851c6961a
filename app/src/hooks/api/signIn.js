import { useDispatch, useSelector } from "react-redux";
import { DEVICE_HEADER } from "#rules/sign-in";
import { codeAwaited, isRecent, selectAwaitedCode } from "../../redux/slices/awaitedCode";
import { reportError } from "../../services/crashReports";
import { deviceVault } from "../../services/tokenVault";
import { api } from "../../services/api";
import { queryClient } from "../../services/queryCache";
import { startSession } from "../../redux/effects/session";
import { roleIn } from "../../utils/tokenClaims";
import { resourceQuery } from "../../services/queries";

// A device that cannot read its token still signs in, as a new one.
const postAsDevice = async (url, body) => {
  const device = await deviceVault.read().catch(reportError);
  return api.post(url, body, { headers: device ? { [DEVICE_HEADER]: device } : {} });
};

/** `awaited` is the number whose code is to be typed. `awaitCode` sets it and asks for none. */
export const useSignIn = () => {
  const awaited = useSelector(selectAwaitedCode);
  const dispatch = useDispatch();

  const requestCode = async ({ phone }) => {
    const { data } = await postAsDevice("/auth/otp/request", { phone });
    dispatch(codeAwaited({ phone, at: Date.now(), wasSent: true, sampleCode: data.code }));
  };

  const awaitCode = ({ phone }) => {
    if (phone === awaited?.phone && isRecent(awaited)) return;
    dispatch(codeAwaited({ phone, at: Date.now(), wasSent: false }));
  };

  const verify = async ({ phone, code }) => {
    const { token, partnerStatus } = await postAsDevice("/auth/otp/verify", { phone, code }).then(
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

  return { awaited, requestCode, awaitCode, verify };
};
