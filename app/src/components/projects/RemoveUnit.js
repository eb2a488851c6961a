import { useState } from "react";
import { formatUnit } from "#rules/units";
import { useRemoveUnit } from "../../hooks/api/units";
import { ConfirmSheet } from "../../modals";
import { Button } from "../ui";

/** For a unit that was entered by mistake. */
export const RemoveUnit = ({ unit, onDone }) => {
  const [open, setOpen] = useState(false);
  const remove = useRemoveUnit(unit);
  if (unit.state !== "available") return null;
  return (
    <>
      <Button variant="danger" icon="trash-2" title="Remove unit" onPress={() => setOpen(true)} />
      <ConfirmSheet
        open={open}
        onClose={() => setOpen(false)}
        title={`Remove ${formatUnit(unit)}?`}
        message="It leaves the inventory. This cannot be undone."
        confirmLabel="Remove"
        danger
        onConfirm={() => remove.run().then(onDone)}
      />
    </>
  );
};
