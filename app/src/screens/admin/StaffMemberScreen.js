import { useState } from "react";
import { formatPhone } from "#rules/phone";
import { staffSchema } from "#rules/staff";
import { countOf } from "#rules/text";
import { DutyFields } from "../../components/admin/DutyFields";
import { StaffForm } from "../../components/projects/StaffForm";
import { ConflictSheet } from "../../components/saves/ConflictSheet";
import { Button, FormField } from "../../components/ui";
import { WhenLoaded } from "../../components/WhenLoaded";
import { useAppForm } from "../../hooks";
import { useAddStaff, useEditStaff, useRemoveStaff, useStaffMember } from "../../hooks/api/staff";
import { useEditForm } from "../../hooks/useEditForm";
import { ConfirmSheet } from "../../modals";

const FIELDS = {
  name: { label: "Name" },
  projectIds: { label: "The desk's projects", format: (ids) => countOf(ids.length, "project") },
};
const EDITED = staffSchema.omit({ phone: true });

const NewStaff = ({ navigation }) => {
  const add = useAddStaff();
  const form = useAppForm({
    schema: staffSchema,
    defaultValues: { name: "", phone: "", duties: [], projectIds: null },
    onSubmit: (values) => add.run(values).then(navigation.goBack),
  });
  return (
    <StaffForm form={form} title="Add staff" submit={{ title: "Add to staff" }}>
      <FormField form={form} name="name" label="Name" kind="name" />
      <FormField
        form={form}
        name="phone"
        label="Mobile number"
        kind="phone"
        hint="They sign in with this number."
      />
      <DutyFields form={form} />
    </StaffForm>
  );
};

const EditStaff = ({ person, navigation }) => {
  const [isRemoving, setIsRemoving] = useState(false);
  const edit = useEditStaff(person);
  const remove = useRemoveStaff();
  const form = useEditForm({
    record: person,
    toValues: ({ name, duties, projectIds }) => ({ name, duties, projectIds }),
    schema: EDITED,
    onSave: (changes) => edit.run(changes).then(navigation.goBack),
  });
  return (
    <StaffForm
      form={form}
      title={person.name}
      subtitle={formatPhone(person.phone)}
      submit={{ title: "Save" }}
    >
      <FormField form={form} name="name" label="Name" kind="name" />
      <DutyFields form={form} />
      <Button
        variant="secondary"
        icon="user-x"
        title="Remove from staff"
        onPress={() => setIsRemoving(true)}
      />
      <ConfirmSheet
        danger
        open={isRemoving}
        onClose={() => setIsRemoving(false)}
        title={`Remove ${person.name}?`}
        message="They are shut out at once. What they did stays on record under their name."
        confirmLabel="Remove"
        onConfirm={() => remove.run({ seen: person }).then(navigation.goBack)}
      />
      <ConflictSheet edit={edit} fields={FIELDS} />
    </StaffForm>
  );
};

export const StaffMemberScreen = ({ navigation, route: { params } }) => {
  const query = useStaffMember(params?.staffId);
  if (!params?.staffId) return <NewStaff navigation={navigation} />;
  return (
    <WhenLoaded title="Staff" query={query}>
      {(person) => <EditStaff person={person} navigation={navigation} />}
    </WhenLoaded>
  );
};
