import { useState } from "react";
import { formatPhone } from "#rules/phone";
import { PickerSheet } from "../../modals";
import { memberChoices } from "../team/memberChoices";
import { Button } from "../ui";

const MEMBERS = memberChoices(({ active, phone }) => ({
  description: active ? formatPhone(phone) : "Deactivated",
}));

/** `member` is the chosen `{value, label}`, or null for the whole firm. */
export const MemberFilter = ({ member, onChange }) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="ghost"
        icon={member ? "x" : "users"}
        title={member ? member.label.split(" ")[0] : "Team"}
        label={member ? `${member.label}: clear this filter` : "Filter by team member"}
        className="-mr-4 shrink"
        onPress={() => (member ? onChange(null) : setOpen(true))}
      />
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title="Whose visits?"
        onPick={onChange}
        {...MEMBERS}
      />
    </>
  );
};
