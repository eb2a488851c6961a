import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { shorteningOf } from "#rules/partners/expiry";
import { STEP_FIELDS, earlierValues, labelsOf } from "#rules/partners/form";
import { maskAccount } from "#rules/partners/identifiers";
import { FIELD_LABELS, wasApproved } from "#rules/partners/submissions";
import { Banner, Button, ProgressBar, Text } from "../ui";
import { CertificateMatch } from "./CertificateMatch";
import { FactsCard, FirmFacts } from "./FirmFacts";
import { SupportingFiles } from "./SupportingFiles";

const Missing = ({ children }) => (
  <Text variant="row" tone="danger" className="max-w-full">
    {children}
  </Text>
);

const Transfer = ({ label, upload }) =>
  upload.problem ? (
    <View className="ml-auto items-end gap-2">
      <Missing>Not uploaded</Missing>
      {upload.canRetry && (
        <Button
          small
          variant="soft"
          icon="refresh-cw"
          title="Retry"
          label={`Retry ${label}`}
          onPress={upload.retry}
        />
      )}
    </View>
  ) : (
    <View className="w-32">
      <ProgressBar value={upload.progress} label={`Uploading ${label}`} />
    </View>
  );

const noteOn = (field, problem, upload) => {
  if (upload) return <Transfer label={labelsOf([field])} upload={upload} />;
  return problem ? <Missing>{problem}</Missing> : undefined;
};

const FilesCard = ({ files, problems, uploads, onEdit }) => {
  const notes = STEP_FIELDS.files
    .map((field) => [field, noteOn(field, problems[field], uploads[field])])
    .filter(([, note]) => note);
  const isEmpty = files.length + notes.length === 0;
  const [icon, title] = isEmpty ? ["plus", "Add"] : ["edit-2", "Edit"];
  return (
    <SupportingFiles
      files={files}
      action={{ icon, title, label: `${title} supporting files`, onPress: onEdit }}
    >
      {notes.map(([field, note]) => (
        <View key={field} className="py-3">
          {note}
        </View>
      ))}
      {isEmpty && (
        <Text variant="small" tone="muted" className="pb-3 pt-2">
          Optional: another page, a cancelled cheque, a certificate of competency.
        </Text>
      )}
    </SupportingFiles>
  );
};

export const SummaryStep = ({ firmForm: { form, check, steps, opening, uploads } }) => {
  const { details, problems } = check(useWatch({ control: form.control }));
  const bankAccount = details.bankAccount
    ? maskAccount(details.bankAccount)
    : opening.details.bankAccount;
  const shown = { ...details, bankAccount };
  const before = earlierValues(opening, details);
  const shortening =
    wasApproved(opening.current) && shorteningOf(opening.current.reraExpiry, details.reraExpiry);
  const notes = Object.fromEntries(
    Object.keys(FIELD_LABELS).map((field) => [
      field,
      noteOn(field, problems[field], uploads[field]),
    ]),
  );
  return (
    <>
      {shortening && (
        <Banner
          tone="warning"
          title={shortening.title}
          message={`${shortening.note} Check the date.`}
        />
      )}
      <FactsCard
        marksChanges={false}
        title="What changes"
        fields={Object.keys(before)}
        details={shown}
        before={before}
      />
      {!uploads.reraDocUrl && <CertificateMatch details={details} onEdit={steps.open} />}
      <FirmFacts details={shown} notes={notes} onEdit={steps.open} />
      <FilesCard
        files={details.supportingFiles}
        problems={problems}
        uploads={uploads}
        onEdit={() => steps.open("files")}
      />
    </>
  );
};
