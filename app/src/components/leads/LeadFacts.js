import { formatRupees } from "#rules/money";
import { formatPhone } from "#rules/phone";
import { Card, Details } from "../ui";

export const LeadFacts = ({ lead }) => (
  <Card padded={false} className="px-4 py-1">
    <Details
      items={[
        { label: "Phone", value: formatPhone(lead.phone) },
        { label: "E-mail", value: lead.email },
        { label: "Project", value: lead.projectName },
        { label: "Budget", value: lead.budget && formatRupees(lead.budget) },
        { label: "Handled by", value: lead.ownerName },
        { label: "Notes", value: lead.notes },
      ]}
    />
  </Card>
);
