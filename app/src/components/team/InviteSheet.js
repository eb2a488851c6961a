import { personSchema } from "#rules/members";
import { useAction, useAppForm } from "../../hooks";
import { Sheet } from "../../modals";
import { Button, FormError, FormField } from "../ui";

const InviteForm = ({ onClose }) => {
  const invite = useAction("/members", { success: ({ name }) => `${name} can now sign in` });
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
