import { paperProblem } from "#rules/partners/advice";
import { daysToExpiry } from "#rules/partners/expiry";
import { formatDate } from "#rules/time";
import { useNow } from "../../hooks";
import { useCertificateCheck } from "../../hooks/api/firms";
import { Banner } from "../ui";

const NAMES = { reraNumber: "RERA number", reraExpiry: "expiry date", holderName: "name" };
const GO_ON = "If it is right, you can still submit.";

const listed = (values) =>
  values
    .map((value) => NAMES[value])
    .join(", ")
    .replace(/, (?!.*,)/, " and ");

/** Tells the owner, before sending, how what they entered compares with their certificate. */
export const CertificateMatch = ({ details, onEdit }) => {
  const now = useNow();
  const { data: check } = useCertificateCheck(details);
  // This is only advice, and the reviewer gets the same check: without an answer it says nothing.
  if (!check) return null;
  const warn = (title, message, step = "rera") => (
    <Banner
      tone="warning"
      title={title}
      message={`${message} ${GO_ON}`}
      action={{
        title: step === "rera" ? "Check RERA details" : "Check the name",
        onPress: () => onEdit(step),
      }}
    />
  );

  const problem = paperProblem(check);
  if (problem) return warn(problem.title, problem.remedy);

  const those = (result) => Object.keys(NAMES).filter((value) => check[value] === result);
  const [missing, found] = [those("not_found"), those("found")];
  if (missing.length > 0) {
    const { latestDate, read } = check;
    const hints = [
      missing.includes("reraNumber") && read.reraNumber && `Its number reads ${read.reraNumber}.`,
      latestDate &&
        daysToExpiry(latestDate, now) > 0 &&
        `It seems to run to ${formatDate(latestDate)}.`,
      missing.includes("holderName") && read.holderName && `It is granted to ${read.holderName}.`,
      "Check what you typed.",
    ];
    return warn(
      `We couldn't find this ${listed(missing)} in your certificate`,
      hints.filter(Boolean).join(" "),
      missing[0] === "holderName" ? "firm" : "rera",
    );
  }
  const verb = found.length > 1 ? "match" : "matches";
  return (
    found.length > 0 && (
      <Banner tone="success" message={`The ${listed(found)} ${verb} your certificate.`} />
    )
  );
};
