import { useController, useWatch } from "react-hook-form";
import { collateralSchema } from "#rules/publishing";
import { AttachField } from "../../components/attach/AttachField";
import { ProjectField, StaffForm } from "../../components/projects/StaffForm";
import { Field, FormField, Segments } from "../../components/ui";
import { useAppForm } from "../../hooks";
import { usePublish } from "../../hooks/api/publishing";
import { useKeptForm } from "../../hooks/useKeptForm";
import { useUpload } from "../../hooks/useUploads";

const SOURCES = [
  { value: "file", label: "PDF or picture" },
  { value: "link", label: "Video link" },
];

/** Fills the form's `kind` and `url`. The file and the link each survive a look at the other. */
const SourceFields = ({ form, isVideo }) => {
  const { field: url, fieldState } = useController({ control: form.control, name: "url" });
  const [file, link] = useWatch({ control: form.control, name: ["file", "link"] });
  const error = fieldState.error?.message;

  const fill = (source) => {
    form.setValue("kind", source?.kind ?? "pdf");
    url.onChange(source?.url ?? "");
  };
  const attach = (attached) => {
    form.setValue("file", attached);
    if (form.getValues("kind") !== "video") fill(attached);
  };
  const type = (text) => {
    form.setValue("link", text);
    url.onChange(text);
  };

  return (
    <>
      <Segments
        label="Kind of collateral"
        options={SOURCES}
        value={isVideo ? "link" : "file"}
        onChange={(source) => fill(source === "link" ? { kind: "video", url: link } : file)}
      />
      {isVideo ? (
        <Field
          label="Link"
          kind="url"
          placeholder="https://"
          value={link}
          onChangeText={type}
          error={error}
        />
      ) : (
        <AttachField name="collateral" label="File" value={file} onChange={attach} error={error} />
      )}
    </>
  );
};

export const CollateralFormScreen = ({ navigation, route }) => {
  const upload = useUpload("collateral");
  const publish = usePublish("collaterals");
  const form = useAppForm({
    schema: collateralSchema,
    defaultValues: {
      projectId: route.params?.projectId ?? null,
      title: "",
      kind: "pdf",
      url: "",
      file: null,
      link: "",
    },
    onSubmit: async (values) => {
      const { projectId } = await publish.run(values);
      navigation.popTo("ProjectDetail", { projectId, section: "collaterals" });
    },
  });
  useKeptForm(form);
  const isVideo = useWatch({ control: form.control, name: "kind" }) === "video";

  return (
    <StaffForm
      form={form}
      title="New collateral"
      subtitle="Every approved partner is told"
      submit={{ title: "Publish collateral", disabled: Boolean(upload) && !isVideo }}
    >
      <ProjectField form={form} />
      <FormField
        form={form}
        name="title"
        label="Title"
        hint="Such as Brochure, or 2 BHK floor plan"
      />
      <SourceFields form={form} isVideo={isVideo} />
    </StaffForm>
  );
};
