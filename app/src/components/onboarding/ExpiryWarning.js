import { useNavigation } from "@react-navigation/native";
import { WARNING_DAYS, daysToExpiry, describeExpiry } from "#rules/partners/expiry";
import { openRenewalOf } from "#rules/partners/submissions";
import { formatDate } from "#rules/time";
import { useMe, useNow } from "../../hooks";
import { Banner } from "../ui";

/** Warns the owner once the firm's RERA registration is near its end. */
export const ExpiryWarning = () => {
  const navigation = useNavigation();
  const { partner, isOwner } = useMe();
  const now = useNow();
  if (!isOwner || daysToExpiry(partner.reraExpiry, now) > WARNING_DAYS) return null;

  const title = `Your RERA registration ${describeExpiry(partner.reraExpiry, now)}`;
  const renewal = openRenewalOf(partner);
  if (renewal?.status === "pending") {
    return <Banner icon="clock" title={title} message="Your renewal is awaiting approval." />;
  }
  return (
    <Banner
      tone="warning"
      title={title}
      message={
        renewal
          ? `Your renewal was not approved: ${renewal.reason}`
          : `Without a renewed certificate, your firm is suspended after ${formatDate(partner.reraExpiry)}.`
      }
      action={{
        title: renewal ? "Edit and resubmit" : "Renew now",
        onPress: () => navigation.navigate("EditFirm", { purpose: renewal ? "resubmit" : "renew" }),
      }}
    />
  );
};
