import { useState } from "react";
import { PickerSheet } from "../modals/PickerSheet";
import { Button } from "./ui/Button";

/** A list's filter by one of a PickerSheet's choices. `chosen` is its `{value, label}`, or null. */
export const PickerFilter = ({ name, icon, label, chosen, onChange, className, ...choices }) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="ghost"
        icon={chosen ? "x" : icon}
        title={chosen ? chosen.label.split(" ")[0] : name}
        label={chosen ? `${chosen.label}: clear this filter` : label}
        className={className}
        onPress={() => (chosen ? onChange(null) : setOpen(true))}
      />
      <PickerSheet open={open} onClose={() => setOpen(false)} onPick={onChange} {...choices} />
    </>
  );
};
