import { savedRecord } from "../../services/savedRecords";
import { useAction } from "../useAction";
import { useDecision } from "../useDecision";
import { usePagedResource, useResource } from "../useResource";

const FIRMS = { path: "/partners", isWhole: (firm) => "reraExpired" in firm };

const FIRM_ACTION = { changes: ["partners", "submissions", "me"] };

export const useFirmList = (filters) =>
  usePagedResource(FIRMS.path, filters, { keepPrevious: true });

export const useWaitingSubmissions = () => usePagedResource("/submissions");

export const useSubmissionHistory = (partnerId) =>
  usePagedResource(`/partners/${partnerId}/submissions`);

/** It has whole account numbers, so it is never stored on the device. Its name may be known first. */
export const useFirmReview = (partnerId) => {
  const query = useResource(`/partners/${partnerId}`, null, { persist: false });
  return { ...query, firmName: (query.data ?? savedRecord(FIRMS, partnerId))?.firmName };
};

export const useCertificateCheck = ({ reraDocUrl, reraNumber, reraExpiry }) =>
  useResource(
    reraDocUrl && reraNumber && reraExpiry ? `${reraDocUrl}/certificate-check` : null,
    { reraNumber, reraExpiry },
    { persist: false, refetchInterval: false },
  );

/** A new firm's application, or else a later submission of `partner`. */
export const useSendSubmission = (partner, options) =>
  useAction(partner ? `/partners/${partner.id}/submissions` : FIRMS.path, {
    ...FIRM_ACTION,
    what: "Sending your details for approval",
    success: "Sent for approval",
    ...options,
  });

const useSubmissionDecision = (action, doing, success) =>
  useAction(({ seen }) => `/partners/${seen.partnerId}/${action}`, {
    ...FIRM_ACTION,
    body: ({ seen, ...fields }) => ({ ...fields, submissionId: seen.id }),
    what: ({ seen }) => `${doing} ${seen.firmName}`,
    success,
  });

export const useApproveSubmission = () => useSubmissionDecision("approve", "Approving", "Approved");

export const useRejectSubmission = () => useSubmissionDecision("reject", "Rejecting", "Rejected");

const useFirmDecision = (action, doing, success) =>
  useDecision(({ id }) => `/partners/${id}/${action}`, {
    ...FIRM_ACTION,
    facts: ["suspensionReason"],
    what: ({ firmName }) => `${doing} ${firmName}`,
    success,
  });

export const useSuspendFirm = () => useFirmDecision("suspend", "Suspending", "Firm suspended");

export const useReinstateFirm = () =>
  useFirmDecision("reinstate", "Reinstating", "Suspension lifted");
