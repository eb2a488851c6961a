// The steps of the firm's form that are typed in. Each takes what useFirmForm gives.
import { useWatch } from "react-hook-form";
import { readInto } from "#rules/partners/advice";
import { daysToExpiry } from "#rules/partners/expiry";
import { RERA_NUMBER_RULES } from "#rules/partners/identifiers";
import { useNow } from "../../hooks";
import { DateField } from "../DateField";
import { FormControl, Switch } from "../ui";
import { Attachment, Entry } from "./FormFields";
import { ReadValue, ReadingStatus } from "./ReadingNotes";

const FIRM_NAME = { name: "firmName", kind: "name", placeholder: "e.g. Sunrise Realty" };

export const FirmStep = ({ firmForm }) => (
  <>
    <Entry firmForm={firmForm} then="contactName" {...FIRM_NAME} />
    <Entry
      firmForm={firmForm}
      name="contactName"
      then="email"
      kind="name"
      autoComplete="name"
      placeholder="e.g. Asha Rao"
    />
    <Entry
      firmForm={firmForm}
      name="email"
      kind="email"
      autoComplete="email"
      placeholder="e.g. asha@example.com"
    />
    <Attachment firmForm={firmForm} name="photoUrl" purpose="photo" optional />
  </>
);

// The certificate comes first, so that it can fill in the rest.
export const ReraStep = ({ firmForm }) => {
  const { least, most, allows } = RERA_NUMBER_RULES[firmForm.rule];
  const now = useNow();
  const read = (name) => readInto(name, firmForm.reading.data);
  // An applicant's name is checked here, beside the other two values that were read.
  const showsName = firmForm.purpose === "apply" && Boolean(read("firmName"));
  return (
    <>
      <Attachment
        firmForm={firmForm}
        name="reraDocUrl"
        purpose="document"
        hint="The PDF from your state's portal, or a clear photo of the whole page."
      />
      <ReadingStatus firmForm={firmForm} />
      <Entry
        firmForm={firmForm}
        name="reraNumber"
        then="reraExpiry"
        kind="code"
        placeholder="e.g. A51800012345"
        hint={read("reraNumber") ? undefined : `${least} to ${most} letters, digits, ${allows}.`}
      />
      <ReadValue firmForm={firmForm} name="reraNumber" />
      <Entry
        firmForm={firmForm}
        name="reraExpiry"
        as={DateField}
        readBack={(words, date) =>
          daysToExpiry(date, now) < 0 ? `${words}, which has passed` : `Valid until ${words}`
        }
      />
      <ReadValue firmForm={firmForm} name="reraExpiry" />
      {showsName && <Entry firmForm={firmForm} {...FIRM_NAME} />}
      {showsName && <ReadValue firmForm={firmForm} name="firmName" />}
    </>
  );
};

export const BankStep = ({ firmForm }) => {
  const { form, opening } = firmForm;
  const heldAccount = opening.details.bankAccount;
  const keeps = useWatch({ control: form.control, name: "keepsAccount" });
  // Keeps the number out of the browser's and the phone's saved suggestions.
  const unsaved = { kind: "digits", autoComplete: "off", importantForAutofill: "no" };
  return (
    <>
      <Entry
        firmForm={firmForm}
        name="taxId"
        then={keeps ? "bankCode" : "bankAccount"}
        kind="code"
        placeholder="e.g. ABCFE1234F"
        hint="Your GSTIN if you have one, or else your PAN."
      />
      {heldAccount && (
        <FormControl
          as={Switch}
          form={form}
          name="keepsAccount"
          label={`Keep account ${heldAccount}`}
          hint="Turn this off to be paid into another account."
        />
      )}
      {!keeps && (
        <>
          <Entry
            firmForm={firmForm}
            name="bankAccount"
            then="bankAccountAgain"
            placeholder="e.g. 50100123456789"
            hint="For your safety, this is never saved on the phone."
            {...unsaved}
          />
          <Entry
            firmForm={firmForm}
            name="bankAccountAgain"
            then="bankCode"
            label="Account number again"
            placeholder="Type it once more"
            {...unsaved}
          />
        </>
      )}
      <Entry
        firmForm={firmForm}
        name="bankCode"
        kind="code"
        placeholder="e.g. HDFC0001234"
        hint="Your branch's code, printed on each cheque."
      />
    </>
  );
};
