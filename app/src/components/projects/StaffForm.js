import { useResource } from "../../hooks";
import { useProject } from "../../hooks/useProjects";
import { LeaveGuard } from "../LeaveGuard";
import { PickerField } from "../PickerField";
import { Button, FormControl, FormError, QueryState, Screen } from "../ui";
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

const ProjectPicker = (props) => (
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

const NEVER_KEPT = { persist: false, gcTime: 0, refetchInterval: false };

/**
 * Calls `children` with the record to edit, or with nothing when there is no `id`. It waits for
 * the server, since saving a cached copy would undo a colleague's changes.
 */
export const EditedRecord = ({ title, list, id, children }) => {
  const path = id ? `${list}/${id}` : null;
  const query = useResource(path, null, { ...NEVER_KEPT, queryKey: [path, {}, "edited"] });
  if (!id || query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  );
};
