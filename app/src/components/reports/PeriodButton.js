import { useState } from "react";
import { View } from "react-native";
import { formatPeriod, periodFormSchema, usualPeriods } from "#rules/reports";
import { asTypedDate } from "#rules/typed-date";
import { useAppForm, useNow } from "../../hooks";
import { Sheet } from "../../modals";
import { DateField } from "../DateField";
import { Button, Chips } from "../ui";

/** The `chosen` dates, or else this month's. It has a `label` if it is one of the usual periods. */
export const usePeriod = (chosen) => {
  const usual = usualPeriods(useNow());
  if (!chosen?.from || !chosen.to) return usual[0];
  const { from, to } = chosen;
  return usual.find((period) => period.from === from && period.to === to) ?? { from, to };
};

const PeriodForm = ({ period, onPick }) => {
  const usual = usualPeriods(useNow());
  const form = useAppForm({
    schema: periodFormSchema,
    defaultValues: { from: asTypedDate(period.from), to: asTypedDate(period.to) },
    onSubmit: onPick,
  });
  return (
    <>
      <Chips
        wrap
        label="Usual periods"
        options={usual.map(({ label }) => ({ value: label, label }))}
        value={period.label}
        onChange={(value) => onPick(usual.find(({ label }) => label === value))}
      />
      <View className="flex-row gap-3">
        <DateField form={form} name="from" label="First day" className="flex-1" />
        <DateField form={form} name="to" label="Last day" className="flex-1" />
      </View>
      <Button title="Use these dates" onPress={form.submit} />
    </>
  );
};

/** `period` is from usePeriod, and `onChange` gets `{from, to}`. */
export const PeriodButton = ({ period, onChange }) => {
  const [open, setOpen] = useState(false);
  const title = period.label ?? formatPeriod(period);
  const pick = ({ from, to }) => {
    setOpen(false);
    onChange({ from, to });
  };
  return (
    <>
      <Button
        small
        variant="secondary"
        icon="calendar"
        className="shrink self-start"
        title={title}
        label={`Period: ${title}`}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title="Which dates?">
        <PeriodForm period={period} onPick={pick} />
      </Sheet>
    </>
  );
};
