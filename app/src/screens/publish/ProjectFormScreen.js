import { View } from "react-native";
import { formatRupees } from "#rules/money";
import { formatPhone } from "#rules/phone";
import { PROJECT_STATUS_LABELS, projectSchema } from "#rules/projects";
import { PictureField } from "../../components/attach/PictureField";
import { StaffForm } from "../../components/projects/StaffForm";
import { ConflictSheet } from "../../components/saves/ConflictSheet";
import { AmountField, Chips, FieldFrame, FormControl, FormField } from "../../components/ui";
import { WhenLoaded } from "../../components/WhenLoaded";
import { useAppForm } from "../../hooks";
import { useCreateProject, useEditProject, useProject } from "../../hooks/api/projects";
import { asTyped, useEditForm } from "../../hooks/useEditForm";
import { useKeptForm } from "../../hooks/useKeptForm";
import { useUploading } from "../../hooks/useUploads";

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
  coverUrl: "",
};

const percent = (rate) => `${rate}%`;

const FIELDS = {
  name: { label: "Project name" },
  city: { label: "City" },
  status: { label: "Status", format: (status) => PROJECT_STATUS_LABELS[status] },
  startingPrice: { label: "Starting price", format: formatRupees },
  commissionRate: { label: "Commission", format: percent },
  taxRate: { label: "Tax", format: percent },
  address: { label: "Site address" },
  deskPhone: { label: "Site desk phone", format: formatPhone },
  coverUrl: { label: "Cover photo", format: () => "A new photo" },
};

const ProjectForm = ({ form, project, children }) => {
  const rate = { form, kind: "decimal", className: "flex-1" };

  return (
    <StaffForm
      form={form}
      title={project ? "Edit project" : "New project"}
      submit={{ title: project ? "Save project" : "Create project", disabled: useUploading() }}
    >
      <FormField form={form} name="name" label="Project name" kind="name" />
      <FormField form={form} name="city" label="City" kind="name" />
      <FieldFrame label="Status">
        <FormControl as={Chips} wrap form={form} name="status" label="Status" options={STATUSES} />
      </FieldFrame>
      <AmountField form={form} name="startingPrice" label="Starting price" />
      <FieldFrame hint={project && "Bookings that are already confirmed keep their rates."}>
        <View className="flex-row gap-3">
          <FormField {...rate} name="commissionRate" label="Commission (%)" />
          <FormField {...rate} name="taxRate" label="Tax (%)" />
        </View>
      </FieldFrame>
      <FormField form={form} name="address" label="Site address" optional multiline />
      <FormField form={form} name="deskPhone" label="Site desk phone" kind="phone" optional />
      <PictureField
        form={form}
        name="coverUrl"
        label="Cover photo"
        hint="Crop it about twice as wide as it is tall."
      />
      {children}
    </StaffForm>
  );
};

const NewProject = ({ navigation }) => {
  const create = useCreateProject();
  const form = useAppForm({
    schema: projectSchema,
    defaultValues: NEW_PROJECT,
    onSubmit: async (values) =>
      navigation.replace("ProjectDetail", { projectId: (await create.run(values)).id }),
  });
  useKeptForm(form);
  return <ProjectForm form={form} />;
};

const EditProject = ({ project, navigation }) => {
  const edit = useEditProject(project);
  const form = useEditForm({
    record: project,
    toValues: (record) => asTyped(record, Object.keys(FIELDS)),
    schema: projectSchema,
    onSave: (changes) => edit.run(changes).then(navigation.goBack),
  });
  return (
    <ProjectForm form={form} project={project}>
      <ConflictSheet edit={edit} fields={FIELDS} />
    </ProjectForm>
  );
};

export const ProjectFormScreen = ({ navigation, route: { params } }) => {
  const query = useProject(params?.projectId);
  if (!params?.projectId) return <NewProject navigation={navigation} />;
  return (
    <WhenLoaded title="Edit project" query={query}>
      {(project) => <EditProject project={project} navigation={navigation} />}
    </WhenLoaded>
  );
};
