import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { wasApproved } from "#rules/partners/submissions";
import { RejectionBanner } from "../../components/onboarding/RejectionBanner";
import { SummaryStep } from "../../components/onboarding/SummaryStep";
import { BankStep, FirmStep, ReraStep } from "../../components/onboarding/TypedSteps";
import { Button, FormError, IconButton, ProgressBar, Screen, Text } from "../../components/ui";
import { useMe } from "../../hooks";
import { useFirmForm } from "../../hooks/useFirmForm";
import { ConfirmSheet } from "../../modals";
import { signOut } from "../../services/session";

const TITLES = {
  apply: "Become a partner",
  resubmit: "Edit and resubmit",
  renew: "Renew registration",
  change: "Change details",
};

const STEP_VIEWS = {
  firm: {
    Step: FirmStep,
    heading: "Your firm",
    lead: "Keep your RERA certificate and a cheque at hand. What you enter is saved as you go.",
  },
  rera: {
    Step: ReraStep,
    heading: "RERA registration",
    lead: "Attach the certificate, then copy its number and expiry date.",
  },
  bank: { Step: BankStep, heading: "Tax and bank", lead: "Your commission is paid here." },
  summary: { Step: SummaryStep, heading: "Check and submit" },
};

const summaryLead = (partner) =>
  partner?.status === "approved"
    ? "Edit what has changed. Your firm works on under its present details until these are approved."
    : "The developer's team reviews these, and you get a notice when they decide.";

/** Leaves without the draft: by signing out where there is no firm yet, or else by going back. */
const GiveUp = ({ purpose, onDiscard }) => {
  const [asking, setAsking] = useState(false);
  const { icon, label, confirm, onConfirm } =
    purpose === "apply"
      ? { icon: "log-out", label: "Sign out", confirm: "Sign out", onConfirm: signOut }
      : { icon: "trash-2", label: "Discard changes", confirm: "Discard", onConfirm: onDiscard };
  return (
    <>
      <IconButton plain icon={icon} tone="neutral" label={label} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={`${label}?`}
        message="What you have entered here will be removed from this phone."
        confirmLabel={confirm}
        cancelLabel="Keep editing"
        danger
        onConfirm={onConfirm}
      />
    </>
  );
};

const purposeOf = (partner, asked) => {
  if (!partner) return "apply";
  return wasApproved(partner) && ["renew", "change"].includes(asked) ? asked : "resubmit";
};

const OnboardingScreen = ({ navigation, route }) => {
  const { partner } = useMe();
  const [purpose] = useState(purposeOf(partner, route.params?.purpose));
  const leave = () => navigation.canGoBack() && navigation.goBack();
  const firmForm = useFirmForm(purpose, purpose === "apply" ? undefined : leave);
  const { form, steps, draft, uploading } = firmForm;
  const { step, progress } = steps;
  const { Step, heading, lead = summaryLead(partner) } = STEP_VIEWS[step];
  const scrollRef = useRef();

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  const discard = () => {
    draft.drop();
    leave();
  };

  const button =
    step === "summary"
      ? {
          title: uploading ? "Waiting for the upload…" : "Submit",
          disabled: uploading || firmForm.isUnchanged(),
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
      right={<GiveUp purpose={purpose} onDiscard={discard} />}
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
      <Step firmForm={firmForm} />
    </Screen>
  );
};

export default OnboardingScreen;
