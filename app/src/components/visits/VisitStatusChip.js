import { describeStatus } from "#rules/visits/wording";
import { StatusChip } from "../ui";

export const VisitStatusChip = ({ visit, now }) => {
  const { label, tone } = describeStatus(visit, now);
  return <StatusChip label={label} tone={tone} />;
};
