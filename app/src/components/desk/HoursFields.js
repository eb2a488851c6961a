import { View } from "react-native";
import { formatClock } from "#rules/time";
import { MAX_PARTIES_IN_SLOT } from "#rules/visits/schemas";
import { SLOT_CLOCKS } from "#rules/visits/slots";
import { PickerField } from "../PickerField";
import { Stepper } from "../ui";

const CLOCKS = SLOT_CLOCKS.map((clock) => ({ value: clock, label: formatClock(clock) }));

/** A control's props for one rule. `onChange` gets the one that changed, as `{slotCapacity: 6}`. */
export const bindRule = ({ rules, errors, onChange }, name) => ({
  value: rules[name],
  error: errors[name],
  onChange: (value) => onChange({ [name]: value }),
});

/** The hours and capacity, of every day or of one. */
export const HoursFields = (props) => {
  const clock = (name, label) => (
    <View className="flex-1">
      <PickerField label={label} options={CLOCKS} searchable={false} {...bindRule(props, name)} />
    </View>
  );
  return (
    <>
      <View className="flex-row gap-3">
        {clock("firstSlot", "First slot")}
        {clock("lastSlot", "Last slot")}
      </View>
      <Stepper
        label="Parties per slot"
        hint="Agents cannot book a full slot."
        min={1}
        max={MAX_PARTIES_IN_SLOT}
        {...bindRule(props, "slotCapacity")}
      />
    </>
  );
};
