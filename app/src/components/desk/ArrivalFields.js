import { partyOf } from "#rules/visits/wording";
import { FormControl, FormField } from "../ui";
import { PartyStepper } from "../visits/PartyStepper";

/** What the desk records of a party that has come. */
export const ArrivalFields = ({ form, booked, onCount }) => (
  <>
    <FormControl
      as={PartyStepper}
      form={form}
      name="attendees"
      onChange={onCount}
      label="People who came"
      hint={booked ? `Booked for ${partyOf(booked)}` : null}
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
