import { formatPhone } from "#rules/phone";
import { PROJECT_CHOICES } from "../projects/projectChoices";
import { LeaveGuard } from "../LeaveGuard";
import { PickerField } from "../PickerField";
import { HolderPicker } from "../team/HolderPicker";
import { AmountField, Button, FormControl, FormError, FormField, Screen } from "../ui";
import { ContactImport } from "./ContactImport";

export const leadAsTyped = ({ name, phone, email, projectId, budget, notes }) => ({
  name: name ?? "",
  phone: phone ? formatPhone(phone) : "",
  email: email ?? "",
  projectId: projectId ?? null,
  budget: budget?.toLocaleString("en-IN") ?? "",
  notes: notes ?? "",
});

/** Shows a duplicate under the phone. `onDuplicate` gets the other lead's id, if it can be opened. */
export const showingDuplicate = (onDuplicate) => (error) => {
  if (error.code !== "duplicate_lead") throw error;
  if (error.details.leadId) onDuplicate?.(error.details.leadId);
  throw Object.assign(error, { fields: { phone: error.message } });
};

/** A whole screen around a lead's `form`. With `asksWhose`, that has a `toMemberId` too. */
export const LeadForm = ({ title, form, projectName, onProject, asksWhose, children }) => {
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
        onChange={(_id, project) => onProject?.(project)}
        {...PROJECT_CHOICES}
      />
      {asksWhose && <FormControl as={HolderPicker} form={form} name="toMemberId" optional />}
      <AmountField form={form} name="budget" label="Budget" optional />
      <FormField form={form} name="notes" label="Notes" multiline optional />
      {children}
      <LeaveGuard form={form} />
    </Screen>
  );
};
