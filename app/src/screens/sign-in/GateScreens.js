// What shows in place of the app while it starts, or when it cannot.
import { View } from "react-native";
import { UnsentLeadsWarning } from "../../components/leads/UnsentLeadsWarning";
import { SaveFinder } from "../../components/saves/SaveFinder";
import { Button } from "../../components/ui/Button";
import { EmptyState, ErrorState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { useSignOut } from "../../hooks/useSignOut";
import { BrandMark } from "../../components/sign-in/BrandMark";

const WithSignOut = ({ children }) => {
  const { signOut, pending } = useSignOut();
  return (
    <Screen
      width="narrow"
      footer={
        <>
          <UnsentLeadsWarning />
          <Button variant="secondary" title="Sign out" loading={pending} onPress={signOut} />
        </>
      }
    >
      <View className="grow justify-center">{children}</View>
    </Screen>
  );
};

export const StartingScreen = ({ query }) =>
  query?.error ? (
    <WithSignOut>
      <ErrorState error={query.error} onRetry={query.refetch} />
    </WithSignOut>
  ) : (
    <View
      role="progressbar"
      aria-label="Loading"
      className="flex-1 items-center justify-center bg-white"
    >
      <BrandMark size={72} />
    </View>
  );

export const LockedOutScreen = ({ lockout }) => (
  <WithSignOut>
    <SaveFinder />
    <EmptyState
      icon="lock"
      tone="warning"
      title={
        lockout?.code === "member_deactivated"
          ? "Your account is deactivated"
          : "Your firm is suspended"
      }
      message={[lockout?.message, "The app opens again by itself once access is restored."]
        .filter(Boolean)
        .join("\n\n")}
    />
  </WithSignOut>
);

export const NoServerScreen = ({ problem }) => (
  <View className="flex-1 justify-center bg-white">
    <EmptyState
      icon="server"
      tone="danger"
      title="The app is not set up"
      message={`${problem} Build it again with EXPO_PUBLIC_API_URL set to the server's HTTPS address.`}
    />
  </View>
);
