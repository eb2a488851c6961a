import { View } from "react-native";
import { useSelector } from "react-redux";
import { codeRequestSchema } from "#rules/sign-in-schemas";
import { useConfig } from "../../hooks/api/config";
import { DeveloperLogo } from "../DeveloperLogo";
import { Banner, FormError } from "../ui/Banner";
import { Button } from "../ui/Button";
import { FormField } from "../ui/Field";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { useAppForm } from "../../hooks/useAppForm";
import { isRecent } from "../../redux/slices/awaitedCode";
import { selectSession } from "../../redux/slices/session";
import { BrandMark } from "./BrandMark";
import { SampleAccounts } from "./SampleAccounts";

const national = (phone = "") => phone.replace("+91", "");

export const PhoneStep = ({ awaited, onType, onSend, onHaveCode }) => {
  const { expired } = useSelector(selectSession);
  const { name, logo } = useConfig()?.developer ?? {};
  const form = useAppForm({
    schema: codeRequestSchema,
    defaultValues: { phone: national(awaited?.phone) },
    onSubmit: onSend,
  });

  const continueAs = (phone) => {
    form.setValue("phone", national(phone));
    form.submit();
  };

  return (
    <Screen
      width="narrow"
      footer={
        <>
          <FormError form={form} />
          <Button title="Send code" loading={form.submitting} onPress={form.submit} />
          {/* A request that was refused, or seemed to fail, may still have a code behind it. */}
          {form.failure || isRecent(awaited) ? (
            <Button variant="ghost" title="I have a code" onPress={form.handleSubmit(onHaveCode)} />
          ) : null}
        </>
      }
    >
      <View className="gap-2 pb-3 pt-10">
        {logo ? <DeveloperLogo logo={logo} height={56} /> : <BrandMark />}
        <Text variant="display" role="heading" aria-level={1} className="mt-4">
          {name ?? "Channel Partner"}
        </Text>
        <Text tone="muted">
          {name ? "For our channel partners: your" : "Your"} leads, site visits and commissions, in
          one place.
        </Text>
      </View>
      {expired && <Banner message="Your session has ended. Sign in again to carry on." />}
      <FormField
        form={form}
        name="phone"
        label="Mobile number"
        kind="phone"
        prefix="+91"
        placeholder="98765 43210"
        autoComplete="tel"
        hint="New here? The same step starts your firm's registration."
        onChangeText={onType}
        onSubmitEditing={form.submit}
      />
      <SampleAccounts onChoose={continueAs} />
    </Screen>
  );
};
