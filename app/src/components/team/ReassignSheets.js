import { useState } from "react";
import { countOf } from "#rules/text";
import { useReassignLeads } from "../../hooks/api/team";
import { ConfirmSheet, PickerSheet } from "../../modals";
import { memberChoices } from "./memberChoices";

/** Asks who takes a member's open leads, then asks once more before moving them. */
export const ReassignSheets = ({ member, open, onClose }) => {
  const [receiver, setReceiver] = useState(null);
  const reassign = useReassignLeads();
  const describe = ({ id, openLeads }) => ({
    description: countOf(openLeads, "open lead"),
    disabled: id === member.id,
  });

  return (
    <>
      <PickerSheet
        open={open}
        onClose={onClose}
        title="Who takes the leads?"
        {...memberChoices(describe, { active: true })}
        onPick={({ item }) => setReceiver(item)}
      />
      <ConfirmSheet
        open={receiver !== null}
        onClose={() => setReceiver(null)}
        title={`Give ${countOf(member.openLeads, "open lead")} to ${receiver?.name}?`}
        message={`Their visits and blocks go too. Booked and lost leads stay with ${member.name}.`}
        confirmLabel="Reassign"
        onConfirm={() => reassign.run({ seen: member, toMemberId: receiver.id })}
      />
    </>
  );
};
