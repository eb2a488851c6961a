import { invitationSchema } from "#rules/invitations";
import { useAppForm } from "../../hooks";
import { useInviteFirm } from "../../hooks/api/invitations";
import { Sheet } from "../../modals";
import { Button, FormError, FormField } from "../ui";

const schema = invitationSchema("standard").pick({
  firmName: true,
  contactName: true,
  phone: true,
});

const InviteForm = ({ onClose }) => {
  const invite = useInviteFirm();
  const form = useAppForm({
    schema,
    defaultValues: { firmName: "", contactName: "", phone: "" },
    onSubmit: (firm) => invite.run(firm).then(onClose),
  });
  return (
    <>
      <FormField form={form} name="firmName" label="Firm name" kind="name" />
      <FormField form={form} name="phone" label="Owner's mobile number" kind="phone" />
      <FormField form={form} name="contactName" label="Contact name" kind="name" optional />
      <FormError form={form} />
      <Button title="Invite" loading={form.submitting} onPress={form.submit} />
    </>
  );
};

export const InviteFirmSheet = ({ open, onClose }) => (
  <Sheet
    open={open}
    onClose={onClose}
    title="Invite a firm"
    subtitle="No message is sent. Its owner signs in with this number, and finds the form begun."
  >
    <InviteForm onClose={onClose} />
  </Sheet>
);
