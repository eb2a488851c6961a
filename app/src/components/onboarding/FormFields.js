// The fields of the firm's form. Each takes what useFirmForm gives.
import { FIELD_LABELS } from "#rules/partners/submissions";
import { useDocument } from "../../hooks/useDocument";
import { AttachField } from "../attach/AttachField";
import { FormControl, FormField } from "../ui";

/** A text field whose Enter key moves to the field `then`, or else goes on to the next step. */
export const Entry = ({
  firmForm: { form, next },
  name,
  then,
  as: Input = FormField,
  ...props
}) => (
  <Input
    form={form}
    name={name}
    label={FIELD_LABELS[name]}
    enterKeyHint="next"
    submitBehavior="submit"
    onSubmitEditing={() => (then ? form.setFocus(then) : next())}
    {...props}
  />
);

// A file from an earlier submission is known by its address alone, until it has been opened.
const KnownFileField = ({ value, ...props }) => {
  const opened = useDocument(value?.kind ? null : value?.url).data;
  return <AttachField value={value && { kind: opened?.kind, ...value }} {...props} />;
};

// The upload may finish after the form has closed, and must still reach the draft.
export const Attachment = ({ firmForm: { form, draft }, name, ...props }) => (
  <FormControl
    as={KnownFileField}
    form={form}
    name={name}
    label={FIELD_LABELS[name]}
    onChange={(file) => draft.save({ values: { [name]: file } })}
    {...props}
  />
);
