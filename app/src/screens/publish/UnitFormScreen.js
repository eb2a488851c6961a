import { View } from "react-native";
import { reference } from "#rules/fields";
import { formatRupees } from "#rules/money";
import { formatFloor, unitSchema } from "#rules/units";
import { RemoveUnit } from "../../components/projects/RemoveUnit";
import { ProjectField, StaffForm } from "../../components/projects/StaffForm";
import { ConflictSheet } from "../../components/saves/ConflictSheet";
import { AmountField, Banner, FormField } from "../../components/ui";
import { WhenLoaded } from "../../components/WhenLoaded";
import { useAppForm } from "../../hooks";
import { useAddUnit, useEditUnit, useUnit } from "../../hooks/api/units";
import { asTyped, useEditForm } from "../../hooks/useEditForm";

const schema = unitSchema.extend({ projectId: reference("a project") });
const NEW_UNIT = { label: "", tower: "", floor: "", areaSqft: "", price: "" };

const FIELDS = {
  label: { label: "Label" },
  tower: { label: "Tower" },
  floor: { label: "Floor", format: formatFloor },
  areaSqft: { label: "Area", format: (area) => `${area} sq ft` },
  price: { label: "Price", format: formatRupees },
};

const UnitForm = ({ form, unit, children }) => {
  return (
    <StaffForm
      form={form}
      title={unit ? "Edit unit" : "New unit"}
      submit={{ title: unit ? "Save unit" : "Add unit" }}
    >
      {unit?.state === "booked" && (
        <Banner
          tone="warning"
          title="This unit is booked"
          message="A new label or tower also shows on its booking and invoice, which will then differ from the signed copy."
        />
      )}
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
      <AmountField form={form} name="price" label="Price" price={unit?.price} />
      {children}
    </StaffForm>
  );
};

const showUnits = (navigation, { projectId }) =>
  navigation.popTo("ProjectDetail", { projectId, section: "units" });

const NewUnit = ({ projectId = null, navigation }) => {
  const add = useAddUnit();
  const form = useAppForm({
    schema,
    defaultValues: { ...NEW_UNIT, projectId },
    onSubmit: async (values) => showUnits(navigation, await add.run(values)),
  });
  return <UnitForm form={form} />;
};

const EditUnit = ({ unit, navigation }) => {
  const edit = useEditUnit(unit);
  const form = useEditForm({
    record: unit,
    toValues: (record) => asTyped(record, ["projectId", ...Object.keys(FIELDS)]),
    schema,
    onSave: (changes) => edit.run(changes).then(() => showUnits(navigation, unit)),
  });
  return (
    <UnitForm form={form} unit={unit}>
      <RemoveUnit unit={unit} onDone={() => showUnits(navigation, unit)} />
      <ConflictSheet edit={edit} fields={FIELDS} />
    </UnitForm>
  );
};

export const UnitFormScreen = ({ navigation, route: { params } }) => {
  const query = useUnit(params?.unitId);
  if (!params?.unitId) return <NewUnit projectId={params?.projectId} navigation={navigation} />;
  return (
    <WhenLoaded title="Edit unit" query={query}>
      {(unit) => <EditUnit unit={unit} navigation={navigation} />}
    </WhenLoaded>
  );
};
