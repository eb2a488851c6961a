import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { formatPhone } from "#rules/phone";
import { CODE_DIGITS, CODE_RESEND_GAP, codeCheckSchema } from "#rules/sign-in";
import { SECOND } from "#rules/time";
import { Banner, FormError } from "../ui/Banner";
import { Button } from "../ui/Button";
import { FormField } from "../ui/Field";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { useAppForm } from "../../hooks/useAppForm";
import { toast } from "../../services/toast";
import { messageOf } from "../../services/messageOf";

const WHOLE_CODE = new RegExp(`(?:^|\\D)(\\d{${CODE_DIGITS}})(?!\\d)`);

/** The code in what was typed or pasted, which may be the whole message. */
const codeIn = (text) =>
  text.replace(/(\d)[ -](?=\d)/g, "$1").match(WHOLE_CODE)?.[1] ?? text.match(WHOLE_CODE)?.[1];

const ResendButton = ({ sentAt, onResend }) => {
  const [now, setNow] = useState(sentAt);
  const [sending, setSending] = useState(false);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);

  const resend = async () => {
    setSending(true);
    await onResend().then(
      () => toast.success("A new code is on its way."),
      (error) => toast.error(messageOf(error)),
    );
    setSending(false);
  };

  const wait = Math.ceil((sentAt + CODE_RESEND_GAP - now) / SECOND);
  return (
    <Button
      small
      variant="ghost"
      title={wait > 0 ? `Resend code in ${wait} s` : "Resend code"}
      disabled={wait > 0}
      loading={sending}
      onPress={resend}
    />
  );
};

export const CodeStep = ({ sent, onVerify, onResend, onBack }) => {
  const form = useAppForm({
    schema: codeCheckSchema,
    defaultValues: { phone: sent.phone, code: "" },
    onSubmit: onVerify,
  });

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
        We sent a {CODE_DIGITS}-digit code to{" "}
        <Text variant="strong">{formatPhone(sent.phone)}</Text>.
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
      {sent.sampleCode && (
        <Banner
          tone="warning"
          icon="message-square"
          title={`Your code is ${sent.sampleCode}`}
          message="The sample server sends no SMS."
          action={{ title: "Use this code", onPress: () => submitIfWhole(sent.sampleCode) }}
        />
      )}
      <ResendButton key={sent.at} sentAt={sent.at} onResend={onResend} />
    </Screen>
  );
};
