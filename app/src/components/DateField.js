import { useWatch } from "react-hook-form";
import { formatDate } from "#rules/time";
import { parseTypedDate } from "#rules/typed-date";
import { FormField } from "./ui";

/** A typed date, read back in words so that a swapped day and month shows. */
export const DateField = ({ form, name, readBack = (words) => words, ...props }) => {
  const { date } = parseTypedDate(useWatch({ control: form.control, name }));
  return (
    <FormField
      form={form}
      name={name}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      placeholder="DD/MM/YYYY"
      hint={
        date
          ? readBack(formatDate(date, "d MMMM yyyy"), date)
          : "Day first, as 31/12/2034 or 31 Dec 2034."
      }
      {...props}
    />
  );
};
