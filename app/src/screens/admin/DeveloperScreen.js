import { developerSchema } from "#rules/developer";
import { PictureField } from "../../components/attach/PictureField";
import { StaffForm } from "../../components/projects/StaffForm";
import { ConflictSheet } from "../../components/saves/ConflictSheet";
import { FormField } from "../../components/ui";
import { WhenLoaded } from "../../components/WhenLoaded";
import { useDeveloper, useEditDeveloper } from "../../hooks/api/developer";
import { asTyped, useEditForm } from "../../hooks/useEditForm";
import { useUploading } from "../../hooks/useUploads";

const TITLE = "Name and logo";
const FIELDS = {
  name: { label: "Company name" },
  logoUrl: { label: "Logo", format: () => "A new logo" },
};

const DeveloperForm = ({ developer, navigation }) => {
  const edit = useEditDeveloper();
  const form = useEditForm({
    record: developer,
    toValues: (record) => asTyped(record, Object.keys(FIELDS)),
    schema: developerSchema,
    onSave: (changes) => edit.run(changes).then(navigation.goBack),
  });
  return (
    <StaffForm form={form} title={TITLE} submit={{ title: "Save", disabled: useUploading() }}>
      <FormField
        form={form}
        name="name"
        label="Company name"
        kind="name"
        hint="Shown on Sign in, Home and the buyer's page. It also starts each message to a buyer."
      />
      <PictureField
        form={form}
        name="logoUrl"
        label="Logo"
        hint="Crop it close. It is shown on white."
      />
      <ConflictSheet edit={edit} fields={FIELDS} />
    </StaffForm>
  );
};

export const DeveloperScreen = ({ navigation }) => (
  <WhenLoaded title={TITLE} query={useDeveloper()}>
    {(developer) => <DeveloperForm developer={developer} navigation={navigation} />}
  </WhenLoaded>
);
