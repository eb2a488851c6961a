import { useState } from "react";
import { undoInvitationProblem } from "#rules/members";
import { useMe } from "../../hooks";
import { useLeaveFirm, useMember } from "../../hooks/api/team";
import { useSignOut } from "../../hooks/useSignOut";
import { ConfirmSheet } from "../../modals";
import { Row } from "../ui";

/** For someone whose number was invited by mistake. */
export const LeaveFirmRow = () => {
  const { member, partner } = useMe();
  const [open, setOpen] = useState(false);
  const { data: self } = useMember(member.id);
  const leave = useLeaveFirm();
  const { signOut } = useSignOut();
  if (self?.hasWorked === undefined || undoInvitationProblem(self)) return null;
  return (
    <>
      <Row
        icon="user-x"
        title="Leave this firm"
        subtitle="If you were added by mistake"
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        open={open}
        onClose={() => setOpen(false)}
        title={`Leave ${partner.firmName}?`}
        message="You are signed out, and your number is free to join another firm or to register your own."
        confirmLabel="Leave"
        danger
        onConfirm={() => leave.run({ seen: self }).then(signOut)}
      />
    </>
  );
};
