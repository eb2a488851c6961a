import { SUBMISSION_KINDS } from "#rules/partners/submissions";
import { Banner } from "../ui";

/** The reviewer's reason, if this submission was rejected. */
export const RejectionBanner = ({ submission, children }) =>
  submission?.status === "rejected" ? (
    <Banner
      tone="danger"
      title={`${SUBMISSION_KINDS[submission.kind]} not approved`}
      message={submission.reason}
    >
      {children}
    </Banner>
  ) : null;
