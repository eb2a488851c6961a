import { personSchema } from "#rules/members";
import { formatPhone } from "#rules/phone";
import { useEditMember } from "../../hooks/api/team";
import { useEditForm } from "../../hooks/useEditForm";
import { Sheet } from "../../modals";
import { ConflictSheet } from "../saves/ConflictSheet";
import { Button, FormError, FormField } from "../ui";

const FIELDS = { name: { label: "Name" }, phone: { label: "Mobile number", format: formatPhone } };

const EditForm = ({ member, edit, onClose }) => {
  const form = useEditForm({
    record: member,
    toValues: ({ name, phone }) => ({ name, phone: formatPhone(phone) }),
    schema: personSchema,
    onSave: (changes) => edit.run(changes).then(onClose),
  });
  return (
    <>
      <FormField form={form} name="name" label="Name" kind="name" />
      {!member.hasWorked && (
        <FormField
          form={form}
          name="phone"
          label="Mobile number"
          kind="phone"
          hint="Changing it signs the old number out."
        />
      )}
      <FormError form={form} />
      <Button title="Save member" loading={form.submitting} onPress={form.submit} />
    </>
  );
};

export const EditMemberSheet = ({ member, open, onClose }) => {
  const edit = useEditMember(member);
  return (
    <>
      <Sheet open={open} onClose={onClose} title="Edit member">
        <EditForm {...{ member, edit, onClose }} />
      </Sheet>
      <ConflictSheet edit={edit} fields={FIELDS} />
    </>
  );
};
