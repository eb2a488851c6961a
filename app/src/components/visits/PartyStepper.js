import { PARTY_SIZE } from "#rules/visits/schemas";
import { Stepper } from "../ui";

export const PartyStepper = (props) => (
  <Stepper
    label="Attendees"
    hint="The buyer and their guests"
    min={PARTY_SIZE.least}
    max={PARTY_SIZE.most}
    {...props}
  />
);
