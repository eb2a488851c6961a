import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { earlierValues } from "#rules/partners/form";
import { maskAccount } from "#rules/partners/identifiers";
import { FIELD_LABELS } from "#rules/partners/submissions";
import { Button, ProgressBar, Text } from "../ui";
import { CertificateMatch } from "./CertificateMatch";
import { FactsCard, FirmFacts } from "./FirmFacts";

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
  if (upload) return <Transfer label={FIELD_LABELS[field]} upload={upload} />;
  return problem ? <Missing>{problem}</Missing> : undefined;
};

export const SummaryStep = ({ firmForm: { form, check, steps, opening, uploads } }) => {
  const { details, problems } = check(useWatch({ control: form.control }));
  const bankAccount = details.bankAccount
    ? maskAccount(details.bankAccount)
    : opening.details.bankAccount;
  const shown = { ...details, bankAccount };
  const before = earlierValues(opening, details);
  const notes = Object.fromEntries(
    Object.keys(FIELD_LABELS).map((field) => [
      field,
      noteOn(field, problems[field], uploads[field]),
    ]),
  );
  return (
    <>
      <FactsCard
        title="What changes"
        fields={Object.keys(before)}
        details={shown}
        before={before}
      />
      {!uploads.reraDocUrl && (
        <CertificateMatch details={details} onEdit={() => steps.open("rera")} />
      )}
      <FirmFacts details={shown} notes={notes} onEdit={steps.open} />
    </>
  );
};
