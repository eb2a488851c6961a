import { useState } from "react";
import { View } from "react-native";
import { reference } from "#rules/fields";
import { countOf } from "#rules/text";
import { MOST_UNITS_IN_PROJECT, unitImportSchema } from "#rules/units";
import { ProjectField, StaffForm } from "../../components/projects/StaffForm";
import { Banner, Button, FieldFrame, FormControl, Row, Section } from "../../components/ui";
import { useAppForm } from "../../hooks";
import { useImportUnits } from "../../hooks/api/units";
import { pickCsv } from "../../services/files/csv";

const schema = unitImportSchema.extend({ projectId: reference("a project") });
const ROWS_AT_A_TIME = 50;

const CsvField = ({ onChange, error }) => {
  const [{ name, problem }, setPicked] = useState({});
  const choose = async () => {
    const picked = await pickCsv();
    if (!picked) return;
    setPicked(picked);
    onChange(picked.text ?? null);
  };
  return (
    <FieldFrame label="CSV file" error={problem ?? error} hint={name && "Tap to choose another."}>
      <Button
        variant="secondary"
        icon="file-text"
        title={name ?? "Choose a file"}
        onPress={choose}
      />
    </FieldFrame>
  );
};

const BadRows = ({ rows }) => {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  return (
    <Section title={`${countOf(rows.length, "row")} to fix`}>
      <View>
        {rows.slice(0, shown).map(({ row, causes }) => (
          <Row key={row} title={`Row ${row}`} tone="danger" subtitle={causes.join("\n")} />
        ))}
      </View>
      {rows.length > shown && (
        <Button
          small
          variant="ghost"
          title="Show more"
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </Section>
  );
};

const UnitImportScreen = ({ navigation, route }) => {
  const send = useImportUnits();
  const form = useAppForm({
    schema,
    defaultValues: { projectId: route.params?.projectId ?? null, csv: null },
    onSubmit: async ({ projectId, csv }) => {
      await send.run({ projectId, csv });
      navigation.popTo("ProjectDetail", { projectId, section: "units" });
    },
  });
  const badRows = send.error?.details?.badRows;

  return (
    <StaffForm form={form} title="Import units" submit={{ title: "Import units" }}>
      <ProjectField form={form} />
      <FormControl as={CsvField} form={form} name="csv" onChange={send.reset} />
      {badRows ? (
        <BadRows rows={badRows} />
      ) : (
        <Banner
          tone="neutral"
          title="One unit to a row"
          message={`Name the columns Label, Tower, Floor, Area and Price, in any order. Area is in square feet and Price in rupees. Save up to ${MOST_UNITS_IN_PROJECT.toLocaleString("en-IN")} rows as CSV UTF-8. If any row has a fault, no unit is added.`}
        />
      )}
    </StaffForm>
  );
};

export default UnitImportScreen;
