import { useIsRestoring, useQuery } from "@tanstack/react-query";
import { Suspense, lazy, useEffect, useMemo } from "react";
import { useSelector } from "react-redux";
import { MINUTE, SECOND } from "#rules/time";
import { useConfig } from "../hooks/api/config";
import { useDutiesChange } from "../hooks/useDutiesChange";
import { MeContext, describeAccount } from "../hooks/useMe";
import { useOnline } from "../hooks/useOnline";
import { selectSession } from "../redux/slices/session";
import { LockedOutScreen, NoServerScreen, StartingScreen } from "../screens/sign-in/GateScreens";
import SignInScreen from "../screens/sign-in/SignInScreen";
import { startCrashReports } from "../services/crashReports";
import { SERVER_ADDRESS_PROBLEM } from "../services/serverAddress";
import { meQuery } from "../redux/effects/session";
import { loadSignedInApp } from "./loadSignedInApp";

const SignedInApp = lazy(loadSignedInApp);

const AccountGate = ({ lockout }) => {
  const online = useOnline();
  const query = useQuery({
    ...meQuery,
    // Whoever waits, for approval or for the server, moves on without touching anything.
    refetchInterval: ({ state: { data } }) =>
      online && !lockout && data && describeAccount(data).may("work") ? MINUTE : 4 * SECOND,
  });
  const me = useMemo(() => query.data && describeAccount(query.data), [query.data]);
  const hasNewDuties = useDutiesChange(me);

  useEffect(() => {
    loadSignedInApp();
  }, []);

  if (lockout || (me && !me.may("useAccount"))) return <LockedOutScreen lockout={lockout} />;
  if (!me || hasNewDuties) return <StartingScreen query={query} />;
  return (
    <MeContext value={me}>
      <Suspense fallback={<StartingScreen />}>
        <SignedInApp key={`${me.member.id} ${me.standing}`} />
      </Suspense>
    </MeContext>
  );
};

const SignInGate = () => {
  const { signedIn, lockout } = useSelector(selectSession);
  const restoring = useIsRestoring();
  const sentryDsn = useConfig()?.sentryDsn;

  useEffect(() => {
    startCrashReports(sentryDsn);
  }, [sentryDsn]);

  if (restoring) return <StartingScreen />;
  return signedIn ? (
    <AccountGate lockout={lockout} />
  ) : (
    <SignInScreen onCodeSent={loadSignedInApp} />
  );
};

export const SessionGate = () =>
  SERVER_ADDRESS_PROBLEM ? <NoServerScreen problem={SERVER_ADDRESS_PROBLEM} /> : <SignInGate />;
