import { View } from "react-native";
import { PROJECT_STATUS_LABELS, projectSchema } from "#rules/projects";
import { EditedRecord, StaffForm } from "../../components/projects/StaffForm";
import { Chips, FieldFrame, FormControl, FormField } from "../../components/ui";
import { useAction, useAppForm } from "../../hooks";

const STATUSES = Object.entries(PROJECT_STATUS_LABELS).map(([value, label]) => ({ value, label }));

const NEW_PROJECT = {
  name: "",
  city: "",
  status: "launched",
  startingPrice: "",
  commissionRate: "",
  taxRate: "18",
  address: "",
  deskPhone: "",
};

const ProjectForm = ({ project, navigation }) => {
  const save = useAction(project ? `/projects/${project.id}` : "/projects", {
    method: project ? "patch" : "post",
    success: project ? "Project saved" : "Project created",
  });
  const form = useAppForm({
    schema: projectSchema,
    defaultValues: project ?? NEW_PROJECT,
    onSubmit: async (values) => {
      const { id } = await save.run(values);
      if (project) navigation.goBack();
      else navigation.replace("ProjectDetail", { projectId: id });
    },
  });
  const rate = { form, kind: "decimal", className: "flex-1" };

  return (
    <StaffForm
      form={form}
      title={project ? "Edit project" : "New project"}
      submit={{ title: project ? "Save project" : "Create project" }}
    >
      <FormField form={form} name="name" label="Project name" kind="name" />
      <FormField form={form} name="city" label="City" kind="name" />
      <FieldFrame label="Status">
        <FormControl as={Chips} wrap form={form} name="status" label="Status" options={STATUSES} />
      </FieldFrame>
      <FormField form={form} name="startingPrice" label="Starting price" kind="amount" />
      <FieldFrame hint={project && "Bookings that are already confirmed keep their rates."}>
        <View className="flex-row gap-3">
          <FormField {...rate} name="commissionRate" label="Commission (%)" />
          <FormField {...rate} name="taxRate" label="Tax (%)" />
        </View>
      </FieldFrame>
      <FormField form={form} name="address" label="Site address" optional multiline />
      <FormField form={form} name="deskPhone" label="Site desk phone" kind="phone" optional />
    </StaffForm>
  );
};

const ProjectFormScreen = ({ navigation, route }) => (
  <EditedRecord title="Edit project" list="/projects" id={route.params?.projectId}>
    {(project) => <ProjectForm project={project} navigation={navigation} />}
  </EditedRecord>
);

export default ProjectFormScreen;
