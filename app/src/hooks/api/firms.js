import { useEffect } from "react";
import { REMINDER_DAYS, daysToExpiry } from "#rules/partners/expiry";
import { matchesSearch } from "#rules/search";
import { plainText } from "#rules/text";
import { SECOND } from "#rules/time";
import { get } from "../../services/queries";
import { savedRecord } from "../../services/savedRecords";
import { serverNow } from "../../services/serverClock";
import { orderBy } from "../../utils/orderBy";
import { useAction } from "../useAction";
import { useDecision } from "../useDecision";
import { prefetchDocument } from "../useDocument";
import { useList } from "../useList";
import { usePagedResource, useRecord, useResource } from "../useResource";

const hasStatus = (firm, status) =>
  status === "expiring"
    ? firm.status === "approved" && daysToExpiry(firm.reraExpiry, serverNow()) <= REMINDER_DAYS[0]
    : firm.status === status;

export const FIRMS = {
  path: "/partners",
  isWhole: (firm) => "reraExpired" in firm,
  matches: (firm, { search, status }) =>
    (!status || hasStatus(firm, status)) &&
    matchesSearch(search, {
      names: [firm.firmName, firm.contactName, firm.reraNumber, firm.email],
      phones: [firm.phone],
    }),
  order: ({ status }) =>
    orderBy([status === "expiring" ? "reraExpiry" : (firm) => plainText(firm.firmName), "id"], 1),
};

const FIRM_ACTION = { changes: ["partners", "submissions", "me"] };

export const useFirmList = (filters) => useList(FIRMS, filters);

export const useFirm = (id) => useRecord(FIRMS, id);

export const useWaitingSubmissions = () => usePagedResource("/submissions");

export const useSubmissionHistory = (partnerId) =>
  usePagedResource(`/partners/${partnerId}/submissions`);

/** `{firm, submissions}`, fresh from the server, with every page of the submissions. */
export const readWholeHistory = async (partnerId) => {
  const path = `/partners/${partnerId}`;
  const readFrom = async (cursor) => {
    const { items, nextCursor } = await get(`${path}/submissions`, { cursor, limit: 200 });
    return nextCursor ? [...items, ...(await readFrom(nextCursor))] : items;
  };
  const [firm, submissions] = await Promise.all([get(path), readFrom()]);
  return { firm, submissions };
};

const isRead = ({ data }) => data?.state === "done";

// A reading never changes once it is done, and until then it is asked for again.
const UNTIL_READ = {
  persist: false,
  staleTime: ({ state }) => (isRead(state) ? Infinity : 0),
  refetchInterval: ({ state }) =>
    !isRead(state) && !state.error?.isRefusal && (state.error ? 5 : 1) * SECOND,
};

/** What the certificate at `url` says. The server holds each request until it knows, or for 10 s. */
export const useReading = (url) => useResource(url && `${url}/reading`, { wait: 10 }, UNTIL_READ);

/** A review opens on the certificate's first marked page, which downloads while the rest is drawn. */
const readReview = async (partnerId, signal) => {
  const firm = await get(`/partners/${partnerId}`, {}, signal);
  const [page] = firm.reading.pages;
  if (page) prefetchDocument(page.url);
  return firm;
};

/** Gets the certificate of the firm that is likely to be reviewed next. Its details are not kept. */
export const usePrefetchedCertificate = (partnerId) =>
  useResource(
    partnerId && "next-certificate",
    { partnerId },
    {
      queryFn: ({ signal }) => readReview(partnerId, signal).then(() => null),
      staleTime: Infinity,
      refetchInterval: false,
      persist: false,
    },
  );

/** It has whole account numbers, so it is never stored on the device. Its name may be known first. */
export const useFirmReview = (partnerId) => {
  const query = useResource(`/partners/${partnerId}`, null, {
    queryFn: ({ signal }) => readReview(partnerId, signal),
    persist: false,
  });
  const { data: firm, refetch } = query;
  const isBeingRead = firm?.checks.certificate.state === "reading";
  const checksAreBehind = isRead(useReading(isBeingRead ? firm.submission.reraDocUrl : null));

  usePrefetchedCertificate(firm?.nextPartnerId);

  useEffect(() => {
    if (checksAreBehind) refetch();
  }, [checksAreBehind, refetch]);

  return { ...query, firmName: (firm ?? savedRecord(FIRMS, partnerId))?.firmName };
};

export const useCertificateCheck = ({
  reraDocUrl,
  reraNumber,
  reraExpiry,
  firmName,
  contactName,
}) =>
  useResource(
    reraDocUrl && reraNumber && reraExpiry ? `${reraDocUrl}/certificate-check` : null,
    { reraNumber, reraExpiry, firmName, contactName },
    UNTIL_READ,
  );

/** A new firm's application, or else a later submission of `partner`. */
export const useSendSubmission = (partner, options) =>
  useAction(partner ? `/partners/${partner.id}/submissions` : FIRMS.path, {
    ...FIRM_ACTION,
    what: "Sending your details for approval",
    success: "Sent for approval",
    ...options,
  });

export const useWithdrawSubmission = () =>
  useAction(({ seen }) => `/submissions/${seen.id}/withdraw`, {
    ...FIRM_ACTION,
    body: ({ parts }) => ({ parts }),
    what: "Withdrawing what you sent",
    success: "Withdrawn",
  });

export const useDismissRejection = () =>
  useAction(({ id }) => `/submissions/${id}/dismiss`, {
    ...FIRM_ACTION,
    body: {},
    what: "Dismissing the rejection",
  });

const useSubmissionDecision = (action, doing, success) =>
  useAction(({ seen }) => `/partners/${seen.partnerId}/${action}`, {
    ...FIRM_ACTION,
    body: ({ seen, ...fields }) => ({ ...fields, submissionId: seen.id }),
    what: ({ seen }) => `${doing} ${seen.firmName}`,
    success,
  });

export const useApproveSubmission = () =>
  useSubmissionDecision("approve", "Approving", (_firm, { refusedParts }) =>
    refusedParts ? "Approved in part" : "Approved",
  );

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
