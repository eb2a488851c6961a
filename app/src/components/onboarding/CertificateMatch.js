import { daysToExpiry } from "#rules/partners/expiry";
import { formatDate } from "#rules/time";
import { useNow } from "../../hooks";
import { useCertificateCheck } from "../../hooks/api/firms";
import { Banner } from "../ui";

const NAMES = { reraNumber: "RERA number", reraExpiry: "expiry date" };

/** Tells the owner, before sending, whether what they typed is in their certificate's text. */
export const CertificateMatch = ({ details, onEdit }) => {
  const now = useNow();
  const { data: found } = useCertificateCheck(details);
  // This is only advice, and the reviewer gets the same check: without an answer it says nothing.
  if (!found || found.reraNumber === "no_text") return null;

  const missing = Object.keys(NAMES).filter((field) => found[field] === "not_found");
  if (missing.length === 0) {
    return <Banner tone="success" message="The number and expiry date match your certificate." />;
  }
  const { latestDate } = found;
  const likely = latestDate && daysToExpiry(latestDate, now) > 0;
  return (
    <Banner
      tone="warning"
      title={`We couldn't find this ${missing.map((field) => NAMES[field]).join(" or ")} in your certificate`}
      message={`${likely ? `The latest date in it is ${formatDate(latestDate)}. ` : ""}Check what you typed. If it is right, you can still submit.`}
      action={{ title: "Check RERA details", onPress: onEdit }}
    />
  );
};
