import { useIsRestoring, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { MINUTE, SECOND } from "#rules/time";
import { useConfig } from "../hooks/api/config";
import { useDutiesChange } from "../hooks/useDutiesChange";
import { MeContext, describeAccount } from "../hooks/useMe";
import { useOnline } from "../hooks/useOnline";
import { selectSession } from "../redux/slices/session";
import { LockedOutScreen, NoServerScreen, StartingScreen } from "../screens/sign-in/GateScreens";
import { SignInScreen } from "../screens/sign-in/SignInScreen";
import { startCrashReports } from "../services/crashReports";
import { paced } from "../services/pollPace";
import { SERVER_ADDRESS_PROBLEM } from "../services/serverAddress";
import { meQuery } from "../redux/effects/session";
import { loadSignedInApp } from "./loadSignedInApp";

// If this fails, signing in tries again and shows the failure.
const preloadSignedInApp = () => loadSignedInApp().catch(() => {});

/** Not `lazy`, since Suspense keeps its fallback up for 300 ms however soon the code is there. */
const useSignedInApp = (wanted) => {
  const [{ SignedInApp, error }, setOutcome] = useState({});
  useEffect(() => {
    if (wanted) loadSignedInApp().then(setOutcome, (failure) => setOutcome({ error: failure }));
  }, [wanted]);
  if (error) throw error;
  return SignedInApp;
};

const AccountGate = ({ lockout, SignedInApp }) => {
  const online = useOnline();
  const query = useQuery({
    ...meQuery,
    // Whoever waits, for approval or for the server, moves on without touching anything.
    refetchInterval: ({ state: { data } }) =>
      online && !lockout && data && describeAccount(data).may("work") ? paced(MINUTE) : 4 * SECOND,
  });
  const me = useMemo(() => query.data && describeAccount(query.data), [query.data]);
  const hasNewDuties = useDutiesChange(me);

  if (lockout || (me && !me.may("useAccount"))) return <LockedOutScreen lockout={lockout} />;
  if (!me || hasNewDuties) return <StartingScreen query={query} />;
  if (!SignedInApp) return <StartingScreen />;
  return (
    <MeContext value={me}>
      <SignedInApp key={`${me.member.id} ${me.standing}`} />
    </MeContext>
  );
};

const SignInGate = () => {
  const { signedIn, lockout } = useSelector(selectSession);
  const SignedInApp = useSignedInApp(signedIn);
  const restoring = useIsRestoring();
  const sentryDsn = useConfig()?.sentryDsn;

  useEffect(() => {
    startCrashReports(sentryDsn);
  }, [sentryDsn]);

  if (restoring) return <StartingScreen />;
  return signedIn ? (
    <AccountGate {...{ lockout, SignedInApp }} />
  ) : (
    <SignInScreen onBegin={preloadSignedInApp} />
  );
};

export const SessionGate = () =>
  SERVER_ADDRESS_PROBLEM ? <NoServerScreen problem={SERVER_ADDRESS_PROBLEM} /> : <SignInGate />;
