import { View } from "react-native";
import { formatDate, formatMoment, indiaDate } from "#rules/time";
import { Banner, FieldFrame, Icon, Row, Text } from "../ui";
import { VisitFlags } from "./VisitFlags";

const Firm = ({ lead, chosen, onPress }) => (
  <Row
    role="radio"
    aria-checked={chosen}
    disabled={Boolean(lead.refusal)}
    tone={lead.refusal ? "muted" : undefined}
    title={lead.firmName}
    subtitle={`${lead.name}, added by ${lead.memberName} on ${formatDate(indiaDate(lead.createdAt))}`}
    left={<Icon name={chosen ? "check-circle" : "circle"} tone={chosen ? "success" : "neutral"} />}
    chevron={false}
    onPress={onPress}
  >
    <View className="gap-1.5 pt-1">
      {lead.openVisit && (
        <Text variant="small" tone="info">
          Its visit on {formatMoment(lead.openVisit.scheduledAt)} moves to now.
        </Text>
      )}
      {lead.refusal && (
        <Text variant="small" tone="danger">
          This lead is marked lost. Ask {lead.memberName} to reopen it.
        </Text>
      )}
      <VisitFlags flags={lead.flags} />
    </View>
  </Row>
);

/** The firms that hold a lead for the buyer, of which the desk chooses the one that came. */
export const WalkInFirms = ({ leads, value, error, onChange }) =>
  leads.length === 0 ? (
    <Banner
      tone="warning"
      title="No firm has this buyer as a lead"
      message="Check the number, or ask the agent to add the lead in their app. It will then show here."
    />
  ) : (
    <FieldFrame label="Brought by" error={error}>
      <View role="radiogroup" aria-label="Brought by">
        {leads.map((lead) => (
          <Firm
            key={lead.id}
            lead={lead}
            chosen={lead.id === value}
            onPress={() => onChange(lead.id, lead)}
          />
        ))}
      </View>
    </FieldFrame>
  );
