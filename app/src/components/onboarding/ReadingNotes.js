// What the form says of its certificate's reading. Each takes what useFirmForm gives.
import { useWatch } from "react-hook-form";
import { ActivityIndicator, View } from "react-native";
import { READ_AS, adviceOn, agreesWith, readInto } from "#rules/partners/advice";
import { FIELD_LABELS } from "#rules/partners/submissions";
import { colors } from "../../constants/theme";
import { useNow } from "../../hooks";
import { Banner, Button, Icon, Text } from "../ui";
import { Strip } from "./Strip";

const Line = ({ left, tone = "muted", children }) => (
  <View aria-live="polite" className="flex-row items-center gap-2">
    {left}
    <Text variant="small" tone={tone} className="flex-1">
      {children}
    </Text>
  </View>
);

/** Under the certificate: that it is being read, or what is wrong with it. */
export const ReadingStatus = ({ firmForm: { reading, rule, uploads } }) => {
  const now = useNow();
  const { data, error, isEnabled } = reading;
  if (!isEnabled || uploads.reraDocUrl) return null;
  if (data?.state !== "done" && !error) {
    return (
      <Line left={<ActivityIndicator aria-hidden size="small" color={colors.brand.DEFAULT} />}>
        Reading your certificate. You need not wait for it.
      </Line>
    );
  }
  const advice = data ? adviceOn(data, { rule, now }) : [];
  if (advice.length === 0 && !(data?.reraNumber && data.reraExpiry)) {
    return <Line>We could not read all of it. Copy what is missing from the certificate.</Line>;
  }
  return (
    advice.length > 0 && (
      <View role="alert" className="gap-2">
        {advice.map(({ title, remedy }) => (
          <Banner key={title} tone="warning" title={title} message={remedy} />
        ))}
      </View>
    )
  );
};

/** Under a field: the strip that the certificate's value came from, and how the two compare. */
export const ReadValue = ({ firmForm: { form, draft, reading, enter }, name }) => {
  const values = useWatch({ control: form.control });
  const read = readInto(name, reading.data);
  if (!read) return null;
  const agrees = agreesWith(reading.data, name, values);
  const wasFilled = draft.read()?.filled?.values[name] === values[name];
  const [icon, tone, words] = agrees
    ? wasFilled
      ? ["eye", "info", "Read from your certificate. Check it."]
      : ["check-circle", "success", "As on your certificate."]
    : ["alert-triangle", "warning", `Your certificate seems to say ${read}.`];

  return (
    <View className="-mt-2 gap-1.5">
      <Strip place={reading.data.places[READ_AS[name]]} of={FIELD_LABELS[name]} />
      <Line left={<Icon name={icon} size={16} tone={tone} />} tone={tone}>
        {words}
      </Line>
      {!agrees && (
        <Button
          small
          variant="soft"
          title="Use that"
          label={`Use the certificate's ${FIELD_LABELS[name]}`}
          className="self-start"
          onPress={() => enter(name, read)}
        />
      )}
    </View>
  );
};
