import { useState } from "react";
import { UnsentLeadsWarning } from "../leads/UnsentLeadsWarning";
import { Row } from "../ui";
import { ConfirmSheet } from "../../modals";
import { signOut } from "../../redux/effects/session";

export const SignOutRow = () => {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row
        icon="log-out"
        tone="danger"
        title="Sign out"
        chevron={false}
        divider={false}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title="Sign out?"
        message="What is saved on this phone for offline use will be removed."
        confirmLabel="Sign out"
        cancelLabel="Stay signed in"
        danger
        onConfirm={signOut}
      >
        <UnsentLeadsWarning />
      </ConfirmSheet>
    </>
  );
};
