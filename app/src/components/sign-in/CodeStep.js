import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { formatPhone } from "#rules/phone";
import { CODE_DIGITS, CODE_RESEND_GAP } from "#rules/sign-in";
import { codeCheckSchema } from "#rules/sign-in-schemas";
import { SECOND } from "#rules/time";
import { Banner, FormError } from "../ui/Banner";
import { Button } from "../ui/Button";
import { FormField } from "../ui/Field";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { useAppForm } from "../../hooks/useAppForm";
import { useFailure } from "../../hooks/useFailure";
import { toast } from "../../services/toast";

const WHOLE_CODE = new RegExp(`(?:^|\\D)(\\d{${CODE_DIGITS}})(?!\\d)`);

/** The code in what was typed or pasted, which may be the whole message. */
const codeIn = (text) =>
  text.replace(/(\d)[ -](?=\d)/g, "$1").match(WHOLE_CODE)?.[1] ?? text.match(WHOLE_CODE)?.[1];

const ResendButton = ({ sentAt, onResend }) => {
  const [now, setNow] = useState(Date.now);
  const [sending, setSending] = useState(false);
  const { failure, fail, clearFailure } = useFailure();
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);

  const resend = async () => {
    setSending(true);
    clearFailure();
    await onResend().then(() => toast.success("The code is on its way."), fail);
    setSending(false);
  };

  const wait = sentAt ? Math.ceil((CODE_RESEND_GAP - Math.abs(now - sentAt)) / SECOND) : 0;
  return (
    <>
      {failure ? <Banner tone="danger" message={failure} /> : null}
      <Button
        small
        variant="ghost"
        title={wait > 0 ? `Resend code in ${wait} s` : "Resend code"}
        disabled={wait > 0}
        loading={sending}
        onPress={resend}
      />
    </>
  );
};

export const CodeStep = ({ awaited, onVerify, onResend, onBack }) => {
  const form = useAppForm({
    schema: codeCheckSchema,
    defaultValues: { phone: awaited.phone, code: "" },
    onSubmit: onVerify,
  });

  const startAfresh = async () => {
    await onResend();
    form.resetField("code");
    form.clearFailure();
  };

  const submitIfWhole = (text) => {
    const code = codeIn(text);
    if (!code) return;
    form.setValue("code", code);
    form.submit();
  };

  return (
    <Screen
      title="Enter the code"
      width="narrow"
      onBack={onBack}
      footer={<Button title="Sign in" loading={form.submitting} onPress={form.submit} />}
    >
      <Text tone="muted">
        {awaited.wasSent
          ? `We sent a ${CODE_DIGITS}-digit code to `
          : `Type the ${CODE_DIGITS}-digit code for `}
        <Text variant="strong">{formatPhone(awaited.phone)}</Text>.
      </Text>
      <FormField
        form={form}
        name="code"
        label="Code"
        kind="digits"
        autoFocus
        autoComplete={Platform.OS === "android" ? "sms-otp" : "one-time-code"}
        onChangeText={submitIfWhole}
        onSubmitEditing={form.submit}
        style={{ fontSize: 28, fontWeight: "600", letterSpacing: 10, textAlign: "center" }}
      />
      <FormError form={form} />
      {awaited.sampleCode && (
        <Banner
          tone="warning"
          icon="message-square"
          title={`Your code is ${awaited.sampleCode}`}
          message="The sample server sends no SMS."
          action={{ title: "Use this code", onPress: () => submitIfWhole(awaited.sampleCode) }}
        />
      )}
      <ResendButton
        key={awaited.at}
        sentAt={awaited.wasSent ? awaited.at : null}
        onResend={startAfresh}
      />
    </Screen>
  );
};
