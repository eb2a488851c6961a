import { hasLapsed } from "#rules/partners/expiry";
import { formatStamp, lapseOf } from "../../components/onboarding/firmStatus";
import { RejectionBanner } from "../../components/onboarding/RejectionBanner";
import { StatusHero } from "../../components/onboarding/StatusHero";
import { useMe, useNow } from "../../hooks";
import { WaitingRoom } from "../../components/onboarding/WaitingRoom";

const ENDED = {
  rejected: {
    icon: "edit-3",
    tone: "danger",
    title: "Changes needed",
    message: "Put this right and send it again. The rest is already filled in.",
  },
  withdrawn: {
    icon: "corner-up-left",
    tone: "neutral",
    title: "Application withdrawn",
    message:
      "You can send it again whenever you like. To join another firm's team instead, ask the sales office to release your number.",
  },
};

export const AwaitingApprovalScreen = ({ navigation }) => {
  const { submission } = useMe().partner;
  const now = useNow();
  const stopped = hasLapsed(submission, now) ? lapseOf(submission) : ENDED[submission.status];

  return (
    <WaitingRoom
      title="Your application"
      sent={submission}
      action={{
        title: stopped ? "Edit and resubmit" : "Edit application",
        variant: stopped ? "primary" : "secondary",
        onPress: () => navigation.navigate("EditFirm", { purpose: "resubmit" }),
      }}
    >
      <StatusHero
        icon="clock"
        tone="warning"
        title="Awaiting approval"
        message={`Sent ${formatStamp(submission.submittedAt)}. The app opens by itself once the developer's team approves it.`}
        {...stopped}
      />
      <RejectionBanner submission={submission} />
    </WaitingRoom>
  );
};
