import { useEffect, useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { doubtAboutAmount } from "#rules/amount-doubts";
import { formatRupees, formatRupeesShort, inMultiple, parseTypedAmount } from "#rules/money";
import { Chip } from "./Chips";
import { FormField } from "./Field";

// A phone's number pad has no letters.
const MULTIPLES = ["L", "Cr"];

/** Says the amount back the other way, where a zero too many stands out. */
const sayBack = (typed) => {
  const rupees = parseTypedAmount(typed);
  if (!(rupees > 0)) return null;
  const isInFigures = typed.replace(/\D/g, "").startsWith(Math.floor(rupees));
  return `That is ${isInFigures ? formatRupeesShort(rupees) : formatRupees(rupees)}.`;
};

/**
 * Rupees, in a form from useAppForm. Before the form is sent, it asks about an amount that is under
 * `leastUsual`, or far from the unit's `price`.
 */
export const AmountField = ({ form, name, leastUsual, price, hint, ...props }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const typed = String(field.value ?? "");
  const doubt = fieldState.isDirty ? doubtAboutAmount(typed, { leastUsual, price }) : null;
  const [confirmed, setConfirmed] = useState(null);
  const question = doubt?.question === confirmed ? null : doubt?.question;

  const { setQuestion } = form;
  useEffect(() => {
    setQuestion(name, question);
    return () => setQuestion(name, null);
  }, [setQuestion, name, question]);

  const confirm = () => {
    setConfirmed(question);
    form.clearErrors(name);
  };

  return (
    <View className="gap-1">
      <FormField
        {...{ form, name }}
        inputMode="decimal"
        prefix="₹"
        hint={[sayBack(typed), hint].filter(Boolean).join(" ")}
        right={
          <View className="-mr-2 flex-row gap-1">
            {MULTIPLES.map((multiple) => (
              <Chip
                key={multiple}
                role="button"
                label={multiple}
                disabled={!inMultiple(typed, multiple)}
                onPress={() => field.onChange(inMultiple(typed, multiple))}
              />
            ))}
          </View>
        }
        {...props}
      />
      {question && fieldState.error?.type === "question" ? (
        <View className="flex-row flex-wrap gap-x-2">
          {doubt.likely.map((meant) => (
            <Chip
              key={meant}
              role="button"
              label={`I meant ₹${meant}`}
              onPress={() => field.onChange(meant)}
            />
          ))}
          <Chip role="button" label={`Yes, ${formatRupeesShort(doubt.rupees)}`} onPress={confirm} />
        </View>
      ) : null}
    </View>
  );
};
