import { useState } from "react";
import { leadSchema } from "#rules/leads";
import { formatPhone } from "#rules/phone";
import { useAppForm } from "../../hooks";
import { PROJECT_CHOICES } from "../projects/projectChoices";
import { LeaveGuard } from "../LeaveGuard";
import { PickerField } from "../PickerField";
import { Button, FormControl, FormError, FormField, Screen } from "../ui";
import { ContactImport } from "./ContactImport";

const asTyped = ({ name, phone, email, projectId, budget, notes }) => ({
  name: name ?? "",
  phone: phone ? formatPhone(phone) : "",
  email: email ?? "",
  projectId: projectId ?? null,
  budget: budget?.toLocaleString("en-IN") ?? "",
  notes: notes ?? "",
});

/**
 * A whole screen, filled from `lead`. `onSave(values, {projectName})` may reject; a duplicate then
 * shows under the phone, and `onDuplicate` gets the existing lead's id where it can be opened.
 */
export const LeadForm = ({ title, lead = {}, onSave, onDuplicate }) => {
  const [projectName, setProjectName] = useState(lead.projectName);

  const form = useAppForm({
    schema: leadSchema,
    defaultValues: asTyped(lead),
    onSubmit: (values) =>
      onSave(values, { projectName }).catch((error) => {
        if (error.code !== "duplicate_lead") throw error;
        if (error.details.leadId) onDuplicate?.(error.details.leadId);
        throw Object.assign(error, { fields: { phone: error.message } });
      }),
  });

  const fill = (contact) =>
    Object.entries(contact)
      .filter(([, value]) => value)
      .forEach(([field, value]) =>
        form.setValue(field, value, { shouldDirty: true, shouldValidate: true }),
      );

  return (
    <Screen
      title={title}
      width="narrow"
      footer={
        <>
          <FormError form={form} />
          <Button title="Save lead" loading={form.submitting} onPress={form.submit} />
        </>
      }
    >
      <ContactImport onImport={fill} />
      <FormField form={form} name="name" label="Name" kind="name" />
      <FormField form={form} name="phone" label="Phone" kind="phone" placeholder="98765 43210" />
      <FormField form={form} name="email" label="E-mail" kind="email" optional />
      <FormControl
        as={PickerField}
        form={form}
        name="projectId"
        label="Project"
        optional
        valueLabel={projectName}
        onChange={(_id, project) => setProjectName(project?.name)}
        {...PROJECT_CHOICES}
      />
      <FormField form={form} name="budget" label="Budget" kind="amount" optional />
      <FormField form={form} name="notes" label="Notes" multiline optional />
      <LeaveGuard form={form} />
    </Screen>
  );
};
