import { View } from "react-native";
import { reference } from "#rules/fields";
import { unitSchema } from "#rules/units";
import { EditedRecord, ProjectField, StaffForm } from "../../components/projects/StaffForm";
import { FormField } from "../../components/ui";
import { useAction, useAppForm } from "../../hooks";

const schema = unitSchema.extend({ projectId: reference("a project") });
const NEW_UNIT = { label: "", tower: "", floor: "", areaSqft: "", price: "" };

const UnitForm = ({ unit, projectId = null, navigation }) => {
  const save = useAction(
    (values) => (unit ? `/units/${unit.id}` : `/projects/${values.projectId}/units`),
    { method: unit ? "patch" : "post", success: unit ? "Unit saved" : "Unit added" },
  );
  const form = useAppForm({
    schema,
    defaultValues: unit ?? { ...NEW_UNIT, projectId },
    onSubmit: async (values) => {
      const saved = await save.run(values);
      navigation.popTo("ProjectDetail", { projectId: saved.projectId, section: "units" });
    },
  });

  return (
    <StaffForm
      form={form}
      title={unit ? "Edit unit" : "New unit"}
      submit={{ title: unit ? "Save unit" : "Add unit" }}
    >
      <ProjectField form={form} disabled={Boolean(unit)} />
      <FormField form={form} name="label" label="Label" kind="code" hint="Such as A-1204" />
      <View className="flex-row gap-3">
        <FormField form={form} name="tower" label="Tower" kind="name" className="flex-1" />
        <FormField
          form={form}
          name="floor"
          label="Floor"
          hint="Ground is 0"
          // A basement needs the minus sign, which the number pad lacks.
          keyboardType="numbers-and-punctuation"
          className="flex-1"
        />
      </View>
      <FormField form={form} name="areaSqft" label="Area (sq ft)" kind="decimal" />
      <FormField form={form} name="price" label="Price" kind="amount" />
    </StaffForm>
  );
};

const UnitFormScreen = ({ navigation, route: { params } }) => (
  <EditedRecord title="Edit unit" list="/units" id={params?.unitId}>
    {(unit) => <UnitForm unit={unit} projectId={params?.projectId} navigation={navigation} />}
  </EditedRecord>
);

export default UnitFormScreen;
