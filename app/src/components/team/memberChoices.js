import { formatPhone } from "#rules/phone";
import { MEMBERS } from "../../hooks/api/team";

/** A PickerSheet's choices from the firm's team. `describe(member)` adds to each option. */
export const memberChoices = (describe, params) => ({
  source: {
    resource: MEMBERS,
    params,
    toOption: (member) => ({ value: member.id, label: member.name, ...describe(member) }),
  },
  searchLabel: "Search by name or phone",
});

/** Those who can be given leads. */
export const ACTIVE_MEMBERS = memberChoices(({ phone }) => ({ description: formatPhone(phone) }), {
  active: true,
});
