import { INVITATION_STATUS_LABELS } from "#rules/invitations";
import { formatPhone } from "#rules/phone";
import { formatDate, indiaDate } from "#rules/time";
import { useWithdrawInvitation } from "../../hooks/api/invitations";
import { ConfirmSheet } from "../../modals";
import { callPhone } from "../../services/device";
import { Button, Details, StatusChip } from "../ui";

const TONES = { invited: "neutral", signed_in: "warning", joined: "success" };

export const InvitationChip = ({ status }) => (
  <StatusChip label={INVITATION_STATUS_LABELS[status]} tone={TONES[status]} />
);

const Facts = ({ invitation }) => {
  const { phone, contactName, email, reraNumber, reraExpiry, taxId, createdAt } = invitation;
  return (
    <>
      <Details
        items={[
          { label: "Contact name", value: contactName },
          { label: "E-mail", value: email },
          { label: "RERA number", value: reraNumber },
          { label: "RERA expiry", value: reraExpiry && formatDate(reraExpiry) },
          { label: "PAN or GSTIN", value: taxId },
          { label: "Invited", value: formatDate(indiaDate(createdAt)) },
        ]}
      />
      <Button
        variant="soft"
        icon="phone"
        title={`Call ${formatPhone(phone)}`}
        onPress={() => callPhone(phone)}
      />
    </>
  );
};

/** A firm that has not joined: what its owner will find filled in, and a way to take that back. */
export const InvitationSheet = ({ invitation, open, onClose }) => {
  const withdraw = useWithdrawInvitation();
  return (
    <ConfirmSheet
      open={open}
      onClose={onClose}
      title={invitation?.firmName}
      message="Its owner can correct any of this when applying."
      confirmLabel="Withdraw invitation"
      cancelLabel="Keep it"
      danger
      onConfirm={() => withdraw.run({ seen: invitation })}
    >
      {invitation && <Facts invitation={invitation} />}
    </ConfirmSheet>
  );
};
