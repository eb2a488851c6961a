import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { FILE_SLOTS } from "#rules/partners/form";
import { Chips } from "../ui";
import { Attachment, Entry } from "./FormFields";

const USUAL_NAMES = ["Another page", "Cancelled cheque", "Certificate of competency"].map(
  (name) => ({ value: name, label: name }),
);

/** The supporting files that are attached or on their way, and then one empty place. */
export const FilesStep = ({ firmForm }) => {
  const { form, uploads, enter } = firmForm;
  const values = useWatch({ control: form.control });
  const isUsed = ({ file }) => Boolean(values[file] || uploads[file]);
  const firstFree = FILE_SLOTS.find((slot) => !isUsed(slot));

  return FILE_SLOTS.map(
    (slot, index) =>
      (isUsed(slot) || slot === firstFree) && (
        <View key={slot.file} className="gap-2 pb-2">
          <Attachment firmForm={firmForm} name={slot.file} label={`File ${index + 1}`} />
          {isUsed(slot) && (
            <Entry firmForm={firmForm} name={slot.name} label={`Name of file ${index + 1}`} />
          )}
          {isUsed(slot) && !values[slot.name] && (
            <Chips
              wrap
              label={`Usual names for file ${index + 1}`}
              options={USUAL_NAMES}
              onChange={(name) => enter(slot.name, name)}
            />
          )}
        </View>
      ),
  );
};
