import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { formatDay, formatNearDay, indiaDate } from "#rules/time";
import { arrivalDays } from "#rules/visits/desk";
import { PickerField } from "../PickerField";
import { Banner, Chips, FormControl, FormField } from "../ui";
import { Options } from "./Options";

const USUAL = [
  { value: "now", label: "Here now" },
  { value: "earlier", label: "Came earlier" },
];

/** When the buyer came, for a form from useArrivalForm. An earlier day's visit `asks` outright. */
export const ArrivalTime = ({ form, visit, now, asks = false }) => {
  const came = useWatch({ control: form.control, name: "came" });
  const days = arrivalDays({ now, visit });
  return (
    <>
      {asks ? (
        <FormControl
          as={Options}
          form={form}
          name="came"
          label="Did they come then, and when, or are they here now?"
          options={[
            { value: "earlier", label: `They came on ${formatDay(indiaDate(visit.scheduledAt))}` },
            { value: "now", label: "They are here now" },
          ]}
        />
      ) : (
        <FormControl as={Chips} form={form} name="came" label="When" options={USUAL} wrap />
      )}
      {came === "earlier" && (
        <>
          <View className="flex-row gap-3">
            <View className="flex-1">
              <FormControl
                as={PickerField}
                form={form}
                name="date"
                label="Day"
                searchable={false}
                options={days.map((date) => ({ value: date, label: formatNearDay(date, now) }))}
              />
            </View>
            <FormField
              form={form}
              name="time"
              label="Time they came"
              placeholder="4:30 pm"
              className="flex-1"
              autoCapitalize="none"
              autoCorrect={false}
              onSubmitEditing={form.submit}
            />
          </View>
          {form.contested && (
            <>
              <Banner role="alert" tone="warning" icon="flag" message={form.contested} />
              <FormField
                form={form}
                name="reason"
                label="Reason for the late entry"
                hint="It is kept on the buyer's record, which only staff see."
                autoFocus
                onSubmitEditing={form.submit}
              />
            </>
          )}
        </>
      )}
    </>
  );
};
