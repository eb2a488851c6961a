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
