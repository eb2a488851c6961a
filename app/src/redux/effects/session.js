import { get } from "../../services/queries";
import { clockCorrected, selectAheadOfPhone } from "../slices/clock";
import {
  lockedOut,
  recognised,
  selectSession,
  sessionExpired,
  signedIn,
  signedOut,
} from "../slices/session";
import { eraseWorkOf } from "../storage";
import { store } from "../store";
import { looksExpired } from "../../utils/tokenClaims";
import { api, setRefusalHandler, setToken } from "../../services/api";
import { reportError } from "../../services/crashReports";
import { forgetAddress } from "../../services/device";
import { forgetFiles } from "../../services/files/forgetFiles";
import { onStoredByOtherTab } from "../../services/otherTabs";
import { clearCache, forgetRecords, queryClient } from "../../services/queryCache";
import { onClockCorrection, setAheadOfPhone } from "../../services/serverClock";
import "./sharedDrafts";
import { dropLeadsOf, loadLeads } from "./storedLeads";
import { TOKEN_KEY, tokenVault } from "../../services/tokenVault";

const LOCKOUT_CODES = ["partner_suspended", "member_deactivated"];
const ME = "/me";
const BRIEFLY = { timeout: 3000 };
const session = () => selectSession(store.getState());

export const meQuery = {
  queryKey: [ME, {}],
  meta: { essential: true },
  queryFn: async ({ signal }) => {
    const account = await get(ME, {}, signal);
    store.dispatch(recognised(account.member.id));
    return account;
  },
};

const forgetSession = (action) => {
  setToken(null);
  store.dispatch(action);
  return Promise.all([clearCache(), forgetFiles()]);
};

const endSession = (action) =>
  Promise.all([forgetSession(action), tokenVault.erase()]).catch(reportError);

const unlessExpected = (error) => {
  if (!error.isOffline && !error.isRefusal) reportError(error);
};

export const startSession = async (token) => {
  await Promise.all([tokenVault.write(token), clearCache()]);
  setToken(token);
  store.dispatch(signedIn());
};

// A browser has one session, whichever of its tabs begins or ends it. That tab sees to the drafts.
onStoredByOtherTab(TOKEN_KEY, (_key, token) => {
  forgetSession(signedOut({ memberId: null })).catch(reportError);
  if (!token) return;
  setToken(token);
  store.dispatch(signedIn());
});

const resume = async () => {
  const token = await tokenVault.read();
  if (!token) return endSession(sessionExpired());
  setToken(token);
  // The server is asked before the account's stored screens show, and only its 401 ends the
  // session. So a wrong clock costs one request, and offline it costs nothing.
  if (looksExpired(token)) await api.get(ME, BRIEFLY).catch(unlessExpected);
};

onClockCorrection((ahead) => store.dispatch(clockCorrected(ahead)));

export const restoreSession = async () => {
  setAheadOfPhone(selectAheadOfPhone(store.getState()));
  await loadLeads().catch(reportError);
  // The iOS keychain outlives a reinstall, so a token counts only beside a stored session.
  if (!session().signedIn) return tokenVault.erase().catch(reportError);
  await resume().catch((error) => {
    reportError(error);
    return endSession(sessionExpired());
  });
};

export const signOut = async () => {
  const { memberId } = session();
  // Leaving must work offline too: the phone then only forgets the token.
  await api.post("/auth/sign-out", {}, BRIEFLY).catch(unlessExpected);
  const ended = endSession(signedOut({ memberId }));
  forgetAddress();
  await Promise.all([ended, dropLeadsOf(memberId), eraseWorkOf(memberId)]).catch(reportError);
};

setRefusalHandler(({ status, code, message }, path) => {
  if (status === 401) return endSession(sessionExpired());
  if (![...LOCKOUT_CODES, "not_allowed"].includes(code)) return;
  // Only /me can tell a lockout from an owner who may still renew, or say which duties are left.
  if (path !== ME) return queryClient.invalidateQueries(meQuery, { cancelRefetch: false });
  store.dispatch(lockedOut({ code, message, memberId: session().memberId }));
  if (code === "member_deactivated") {
    // Unsent leads stay: they are on no server, and the account may be reactivated.
    forgetRecords();
    forgetFiles().catch(reportError);
  }
});
