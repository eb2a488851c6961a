import { OPEN_INVOICE_STATUSES } from "#rules/invoices";
import { formatRupees } from "#rules/money";
import { orderBy } from "../../utils/orderBy";
import { useAction } from "../useAction";
import { useDecision } from "../useDecision";
import { useFormKey } from "../useKeptForm";
import { useList } from "../useList";
import { useMe } from "../useMe";
import { usePagedResource, useRecord } from "../useResource";

const INVOICES = {
  path: "/invoices",
  isWhole: (invoice) => "fileUrl" in invoice && "baseAmount" in invoice && "leadName" in invoice,
  matches: (invoice, { status }) => !status || invoice.status === status,
  order: ({ status }) =>
    orderBy(["submittedAt", "id"], OPEN_INVOICE_STATUSES.includes(status) ? 1 : -1),
};

const INVOICE_ACTION = { changes: ["invoices", "disbursements"] };

export const useInvoiceList = (filters) => useList(INVOICES, filters);

/** Staff's copy holds the firm's full bank account, so it is never stored on the phone. */
export const useInvoice = (id) => useRecord(INVOICES, id, { persist: !useMe().isStaff });

export const useDisbursementList = () => usePagedResource("/disbursements");

export const useRaiseInvoice = () =>
  useAction(INVOICES.path, {
    ...INVOICE_ACTION,
    resource: INVOICES,
    draft: useFormKey(),
    what: ({ invoiceNumber }) => `Submitting invoice ${invoiceNumber}`,
    success: "Invoice submitted",
  });

const useInvoiceDecision = (action, doing, success) =>
  useDecision(({ id }) => `/invoices/${id}/${action}`, {
    ...INVOICE_ACTION,
    facts: ["fileUrl", "total", "status"],
    describeStale: () => "This invoice has just changed. Close this, and read it again first.",
    what: ({ invoiceNumber }) => `${doing} invoice ${invoiceNumber}`,
    success,
  });

export const useApproveInvoice = () =>
  useInvoiceDecision("approve", "Approving", "Invoice approved");

export const useRejectInvoice = () => useInvoiceDecision("reject", "Rejecting", "Invoice rejected");

export const useRecordPayment = () =>
  useDecision(() => "/disbursements", {
    ...INVOICE_ACTION,
    facts: ["balance", "payee", "cautions"],
    describeStale: ({ status }) =>
      status === "paid"
        ? "Someone has just recorded a payment. This invoice is paid in full."
        : "The account, the amount due or a note has just changed. Check them above.",
    what: ({ invoiceNumber }) => `Recording a payment on invoice ${invoiceNumber}`,
    success: ({ amount }) => (amount ? `${formatRupees(amount)} recorded` : "Recorded"),
  });

export const useVoidPayment = () =>
  useDecision(({ id }) => `/disbursements/${id}/void`, {
    ...INVOICE_ACTION,
    what: ({ reference }) => `Voiding payment ${reference}`,
    success: "Disbursement voided",
  });
