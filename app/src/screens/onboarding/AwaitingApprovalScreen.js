import { formatStamp } from "../../components/onboarding/firmStatus";
import { RejectionBanner } from "../../components/onboarding/RejectionBanner";
import { StatusHero } from "../../components/onboarding/StatusHero";
import { useMe } from "../../hooks";
import { WaitingRoom } from "../../components/onboarding/WaitingRoom";

const AwaitingApprovalScreen = ({ navigation }) => {
  const { submission } = useMe().partner;
  const rejected = submission.status === "rejected";

  return (
    <WaitingRoom
      title="Your application"
      sent={submission}
      action={{
        title: rejected ? "Edit and resubmit" : "Edit application",
        variant: rejected ? "primary" : "secondary",
        onPress: () => navigation.navigate("EditFirm", { purpose: "resubmit" }),
      }}
    >
      {rejected ? (
        <StatusHero
          icon="edit-3"
          tone="danger"
          title="Changes needed"
          message="Put this right and send it again. The rest is already filled in."
        />
      ) : (
        <StatusHero
          icon="clock"
          tone="warning"
          title="Awaiting approval"
          message={`Sent ${formatStamp(submission.submittedAt)}. The app opens by itself once the developer's team approves it.`}
        />
      )}
      <RejectionBanner submission={submission} />
    </WaitingRoom>
  );
};

export default AwaitingApprovalScreen;
