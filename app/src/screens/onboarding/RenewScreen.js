import { hasLapsed } from "#rules/partners/expiry";
import { openRenewalOf } from "#rules/partners/submissions";
import { formatDate } from "#rules/time";
import { formatStamp, lapseOf } from "../../components/onboarding/firmStatus";
import { RejectionBanner } from "../../components/onboarding/RejectionBanner";
import { StatusHero } from "../../components/onboarding/StatusHero";
import { Banner } from "../../components/ui";
import { useMe, useNow } from "../../hooks";
import { WaitingRoom } from "../../components/onboarding/WaitingRoom";

const ACTIONS = {
  none: { title: "Send renewed certificate", purpose: "renew" },
  pending: { title: "Edit renewal", purpose: "resubmit", variant: "secondary" },
  rejected: { title: "Edit and resubmit", purpose: "resubmit" },
};

export const RenewScreen = ({ navigation }) => {
  const { partner } = useMe();
  const now = useNow();
  const renewal = openRenewalOf(partner);
  const { purpose, ...action } = ACTIONS[renewal?.status ?? "none"];

  return (
    <WaitingRoom
      title="Renew"
      sent={renewal}
      action={{ ...action, onPress: () => navigation.navigate("EditFirm", { purpose }) }}
    >
      {renewal?.status === "pending" ? (
        <StatusHero
          icon="clock"
          tone="warning"
          title="Renewal awaiting approval"
          message={`Sent ${formatStamp(renewal.submittedAt)}. You get a notice when the developer's team decides.`}
          {...(hasLapsed(renewal, now) && lapseOf(renewal))}
        />
      ) : (
        <StatusHero
          icon="shield-off"
          tone="danger"
          title="Your RERA registration has expired"
          message={`It ended on ${formatDate(partner.reraExpiry)}. Your leads and visits are safe, and your team is back in once a renewed certificate is approved.`}
        />
      )}
      <RejectionBanner submission={renewal} />
      {partner.suspensionReason && (
        <Banner
          tone="warning"
          title="The developer has also suspended your firm"
          message={`${partner.suspensionReason}\nA renewal does not lift that. Contact the sales office.`}
        />
      )}
    </WaitingRoom>
  );
};
