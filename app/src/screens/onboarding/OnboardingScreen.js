import { useEffect, useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import { purposeOf } from "#rules/partners/form";
import { statusOfUpload } from "../../components/attach/AttachCards";
import { FilesStep } from "../../components/onboarding/FilesStep";
import { GiveUpButton } from "../../components/onboarding/GiveUpButton";
import { RejectionBanner } from "../../components/onboarding/RejectionBanner";
import { SummaryStep } from "../../components/onboarding/SummaryStep";
import { BankStep, FirmStep, ReraStep } from "../../components/onboarding/TypedSteps";
import { Banner, Button, FormError, ProgressBar, Screen, Text } from "../../components/ui";
import { useMe } from "../../hooks";
import { useFirmForm } from "../../hooks/useFirmForm";

const TITLES = {
  apply: "Become a partner",
  resubmit: "Edit and resubmit",
  renew: "Renew registration",
  change: "Change details",
};

const STEP_VIEWS = {
  rera: {
    Step: ReraStep,
    heading: "RERA registration",
    lead: "Attach the certificate. We read its number, expiry date and name for you to check.",
  },
  firm: { Step: FirmStep, heading: "Your firm", lead: "What you enter is saved as you go." },
  bank: { Step: BankStep, heading: "Tax and bank", lead: "Your commission is paid here." },
  files: {
    Step: FilesStep,
    heading: "Supporting files",
    lead: "Up to four, if they help. Only you and the developer's team can open them.",
  },
  summary: { Step: SummaryStep, heading: "Check and submit" },
};

const summaryLead = (partner, { carried, details }) => {
  if (carried.length > 0 && details.status === "pending") {
    return "This takes the place of what is waiting, and includes its changes. The developer can approve each part by itself.";
  }
  return partner?.status === "approved"
    ? "Edit what has changed. Your firm works on under its present details until these are approved."
    : "The developer's team reviews these, and you get a notice when they decide.";
};

export const OnboardingScreen = ({ navigation, route }) => {
  const { partner } = useMe();
  const [purpose] = useState(purposeOf(partner, route.params?.purpose));
  const leave = () => navigation.canGoBack() && navigation.goBack();
  const scrollRef = useRef();
  const firmForm = useFirmForm(purpose, {
    onSent: purpose === "apply" ? undefined : leave,
    // The certificate is at the top and takes no focus, so its error could be out of sight.
    onNoCertificate: () => {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: 0 });
    },
  });
  const { form, steps, sending } = firmForm;
  const { step, progress } = steps;
  const { Step, heading, lead = summaryLead(partner, firmForm.opening) } = STEP_VIEWS[step];

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  const discard = () => {
    firmForm.draft.discard();
    leave();
  };

  const button =
    step === "summary"
      ? {
          title: sending ? statusOfUpload(sending) : "Submit",
          disabled: Boolean(sending) || firmForm.isUnchanged(),
          loading: form.submitting,
          onPress: firmForm.submit,
        }
      : { title: steps.isDetour ? "Done" : "Continue", onPress: firmForm.next };

  return (
    <Screen
      title={TITLES[purpose]}
      large={false}
      width="sheet"
      subtitle={progress && `Step ${progress.number} of ${progress.count}`}
      onBack={steps.back}
      right={<GiveUpButton purpose={purpose} onDiscard={discard} />}
      toolbar={
        progress && <ProgressBar value={progress.number / progress.count} label="Steps done" />
      }
      scrollRef={scrollRef}
      footer={
        <>
          {step === "summary" && <FormError form={form} />}
          <Button {...button} />
        </>
      }
    >
      <View className="gap-1">
        <Text variant="title" role="heading" aria-level={2} aria-live="polite">
          {heading}
        </Text>
        <Text tone="muted">{lead}</Text>
      </View>
      {purpose === "resubmit" && <RejectionBanner submission={partner.submission} />}
      {firmForm.catchUp && (
        <Banner
          tone="warning"
          title="Newer details were sent meanwhile"
          message="Bring them in, and check the summary again. What you entered here stays."
          action={{ title: "Bring them in", onPress: firmForm.catchUp }}
        />
      )}
      <Step firmForm={firmForm} />
    </Screen>
  );
};
