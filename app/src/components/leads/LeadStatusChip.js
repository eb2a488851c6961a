import { LEAD_STATUS_LABELS } from "#rules/leads";
import { StatusChip } from "../ui";

export const LEAD_TONES = {
  new: "info",
  contacted: "neutral",
  visit_scheduled: "warning",
  visited: "info",
  negotiation: "warning",
  booked: "success",
  lost: "danger",
};

export const LeadStatusChip = ({ lead: { status, lacksVisit } }) =>
  lacksVisit ? (
    <StatusChip label="No visit booked" tone="neutral" icon="calendar" />
  ) : (
    <StatusChip label={LEAD_STATUS_LABELS[status]} tone={LEAD_TONES[status]} />
  );

export const QueuedChip = ({ state }) =>
  state === "refused" ? (
    <StatusChip label="Not added" tone="danger" icon="alert-circle" />
  ) : (
    <StatusChip label="Pending" tone="warning" icon="upload-cloud" />
  );
