import { formatPhone } from "#rules/phone";
import { PickerFilter } from "../PickerFilter";
import { memberChoices } from "../team/memberChoices";

const MEMBERS = memberChoices(({ active, phone }) => ({
  description: active ? formatPhone(phone) : "Deactivated",
}));

/** `member` is the chosen `{value, label}`, or null for the whole firm. */
export const MemberFilter = ({ member, onChange, title = "Whose visits?" }) => (
  <PickerFilter
    name="Team"
    icon="users"
    label="Filter by team member"
    className="-mr-4 shrink"
    chosen={member}
    {...{ title, onChange }}
    {...MEMBERS}
  />
);
