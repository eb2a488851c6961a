import {
  lockedOut,
  recognised,
  selectSession,
  sessionExpired,
  signedIn,
  signedOut,
} from "../redux/slices/session";
import { store } from "../redux/store";
import { api, setRefusalHandler, setToken } from "./api";
import { reportError } from "./crashReports";
import { forgetAddress } from "./device";
import { forgetFiles } from "./files/forgetFiles";
import { clearCache, queryClient } from "./queryCache";
import { dropLeadsOf, loadLeads } from "./storedLeads";
import { tokenVault } from "./tokenVault";

const LOCKOUT_CODES = ["partner_suspended", "member_deactivated"];
const ME = "/me";
const session = () => selectSession(store.getState());

export const meQuery = {
  queryKey: [ME, {}],
  meta: { essential: true },
  queryFn: async ({ signal }) => {
    const { data } = await api.get(ME, { signal });
    store.dispatch(recognised(data.member.id));
    return data;
  },
};

const endSession = async (action) => {
  setToken(null);
  store.dispatch(action);
  await Promise.all([tokenVault.erase(), clearCache(), forgetFiles()]).catch(reportError);
};

export const startSession = async (token) => {
  await Promise.all([tokenVault.write(token), clearCache()]);
  setToken(token);
  store.dispatch(signedIn());
};

export const restoreSession = async () => {
  await loadLeads().catch(reportError);
  // The iOS keychain outlives a reinstall, so a token counts only beside a stored session.
  if (!session().signedIn) return tokenVault.erase().catch(reportError);
  const token = await tokenVault.read().catch(reportError);
  return token ? setToken(token) : endSession(sessionExpired());
};

export const signOut = async () => {
  const action = signedOut({ memberId: session().memberId });
  // Leaving must work offline too: the phone then only forgets the token.
  await api.post("/auth/sign-out", {}, { timeout: 3000 }).catch((error) => {
    if (!error.isOffline && !error.isRefusal) reportError(error);
  });
  const ended = endSession(action);
  forgetAddress();
  await Promise.all([ended, dropLeadsOf(action.payload.memberId).catch(reportError)]);
};

setRefusalHandler(({ status, code, message }, path) => {
  if (status === 401) return endSession(sessionExpired());
  if (!LOCKOUT_CODES.includes(code)) return;
  // Only /me can tell a lockout from an owner who may still renew.
  if (path !== ME) return queryClient.invalidateQueries(meQuery, { cancelRefetch: false });
  store.dispatch(lockedOut({ code, message, memberId: session().memberId }));
  if (code === "member_deactivated") {
    queryClient.removeQueries({ predicate: ({ meta }) => !meta?.essential });
    Promise.all([forgetFiles(), dropLeadsOf(session().memberId)]).catch(reportError);
  }
});
