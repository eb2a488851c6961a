import { projectUpdateSchema } from "#rules/publishing";
import { ProjectField, StaffForm } from "../../components/projects/StaffForm";
import { FormField } from "../../components/ui";
import { useAppForm } from "../../hooks";
import { usePublish } from "../../hooks/api/publishing";

export const UpdateFormScreen = ({ navigation, route }) => {
  const publish = usePublish("project-updates");
  const form = useAppForm({
    schema: projectUpdateSchema,
    defaultValues: { projectId: route.params?.projectId ?? null, title: "", body: "" },
    onSubmit: async (values) => {
      const { projectId } = await publish.run(values);
      navigation.popTo("ProjectDetail", { projectId, section: "updates" });
    },
  });

  return (
    <StaffForm
      form={form}
      title="New update"
      subtitle="Every approved partner is told"
      submit={{ title: "Publish update" }}
    >
      <ProjectField form={form} />
      <FormField form={form} name="title" label="Title" />
      <FormField form={form} name="body" label="Details" multiline />
    </StaffForm>
  );
};
