import { personSchema } from "#rules/members";
import { useAppForm } from "../../hooks";
import { useInviteMember } from "../../hooks/api/team";
import { Sheet } from "../../modals";
import { Button, FormError, FormField } from "../ui";

const InviteForm = ({ onClose }) => {
  const invite = useInviteMember();
  const form = useAppForm({
    schema: personSchema,
    defaultValues: { name: "", phone: "" },
    onSubmit: (person) => invite.run(person).then(onClose),
  });
  return (
    <>
      <FormField form={form} name="name" label="Name" kind="name" />
      <FormField form={form} name="phone" label="Mobile number" kind="phone" />
      <FormError form={form} />
      <Button title="Invite" loading={form.submitting} onPress={form.submit} />
    </>
  );
};

export const InviteSheet = ({ open, onClose }) => (
  <Sheet
    open={open}
    onClose={onClose}
    title="Invite a member"
    subtitle="No message is sent. Ask them to open the app and sign in with this number."
  >
    <InviteForm onClose={onClose} />
  </Sheet>
);
