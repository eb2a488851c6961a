import { PARTY_SIZE } from "#rules/visits/schemas";
import { FormControl, FormField, Stepper } from "../ui";

/** What the desk records of a party that has come. */
export const ArrivalFields = ({ form, hint }) => (
  <>
    <FormControl
      as={Stepper}
      form={form}
      name="attendees"
      label="People who came"
      hint={hint}
      min={PARTY_SIZE.least}
      max={PARTY_SIZE.most}
    />
    <FormField
      form={form}
      name="outcomeNote"
      label="Outcome note"
      hint="The agent can read this."
      placeholder="What they saw, and what comes next"
      optional
      multiline
      style={{ minHeight: 76 }}
    />
  </>
);
