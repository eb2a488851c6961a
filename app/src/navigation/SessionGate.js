import { useIsRestoring, useQuery } from "@tanstack/react-query";
import { Suspense, lazy, useEffect, useMemo } from "react";
import { useSelector } from "react-redux";
import { MINUTE, SECOND } from "#rules/time";
import { AT_WORK, EVERYONE } from "../constants/standings";
import { useConfig } from "../hooks/api/config";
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
      online && !lockout && data && AT_WORK.includes(describeAccount(data).standing)
        ? MINUTE
        : 4 * SECOND,
  });
  const me = useMemo(() => query.data && describeAccount(query.data), [query.data]);

  useEffect(() => {
    loadSignedInApp();
  }, []);

  if (lockout || (me && !EVERYONE.includes(me.standing)))
    return <LockedOutScreen lockout={lockout} />;
  if (!me) return <StartingScreen query={query} />;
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
