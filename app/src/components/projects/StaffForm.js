import { useProject } from "../../hooks/api/projects";
import { LeaveGuard } from "../LeaveGuard";
import { PickerField } from "../PickerField";
import { Button, FormControl, FormError, Screen } from "../ui";
import { PROJECT_CHOICES } from "./projectChoices";

/** The screen around a form from useAppForm. `submit` is its button's props. */
export const StaffForm = ({ form, submit, children, ...screen }) => (
  <Screen
    {...screen}
    footer={
      <>
        <FormError form={form} />
        <Button loading={form.submitting} onPress={form.submit} {...submit} />
      </>
    }
  >
    {children}
    <LeaveGuard form={form} />
  </Screen>
);

export const ProjectPicker = (props) => (
  <PickerField
    label="Project"
    {...PROJECT_CHOICES}
    valueLabel={useProject(props.value, { refetchInterval: false }).data?.name}
    {...props}
  />
);

export const ProjectField = (props) => (
  <FormControl as={ProjectPicker} name="projectId" {...props} />
);
