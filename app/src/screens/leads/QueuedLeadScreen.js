import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { ActionButtons } from "../../components/leads/LeadActions";
import { LeadFacts } from "../../components/leads/LeadFacts";
import { QueuedChip } from "../../components/leads/LeadStatusChip";
import { PersonHeading } from "../../components/PersonHeading";
import { Banner, Button, IconButton, Screen } from "../../components/ui";
import { ConfirmSheet } from "../../modals";
import { selectQueuedLead } from "../../redux/slices/leadQueue";
import { discardQueuedLead } from "../../redux/effects/leadQueue";

const Refusal = ({ refusal: { message, leadId }, navigation }) => (
  <Banner
    tone="danger"
    title="This lead was not added"
    message={message}
    action={
      leadId && {
        title: "Open the existing lead",
        onPress: () => navigation.navigate("LeadDetail", { leadId }),
      }
    }
  />
);

/** A lead that is only on this phone. Once it is sent, its own detail takes this screen's place. */
export const QueuedLeadScreen = ({ navigation, route }) => {
  const { queuedId } = route.params;
  const focused = useIsFocused();
  const [discarding, setDiscarding] = useState(false);
  const entry = useSelector((state) => selectQueuedLead(state, queuedId));
  const [lastSeen, setLastSeen] = useState(entry);
  if (entry && entry !== lastSeen) setLastSeen(entry);

  const leadId = lastSeen?.leadId;
  const isGone = !entry;
  useEffect(() => {
    if (!focused) return;
    if (leadId) navigation.replace("LeadDetail", { leadId });
    else if (isGone) navigation.navigate("Leads");
  }, [focused, leadId, isGone, navigation]);

  if (!lastSeen) return null;
  const { lead, projectName, state, refusal } = lastSeen;
  const edit = () => navigation.navigate("LeadForm", { queuedId });
  const footer = (
    <>
      {refusal ? (
        <Button title="Fix and send" onPress={edit} />
      ) : (
        <Button disabled icon="calendar" title="Schedule visit" />
      )}
      <Button variant="danger" title="Discard lead" onPress={() => setDiscarding(true)} />
    </>
  );

  return (
    <Screen
      title="Lead"
      right={!refusal && <IconButton icon="edit-2" label="Edit lead" onPress={edit} />}
      footer={footer}
    >
      <PersonHeading person={lead} chip={<QueuedChip state={state} />} />
      {refusal ? (
        <Refusal refusal={refusal} navigation={navigation} />
      ) : (
        <>
          <Banner
            tone="warning"
            icon="upload-cloud"
            title="Saved on this phone"
            message="It will be sent as soon as the server can be reached. You can then schedule a visit, block a unit or mark it booked."
          />
          <ActionButtons />
        </>
      )}
      <LeadFacts lead={{ ...lead, projectName }} />
      <ConfirmSheet
        open={discarding}
        onClose={() => setDiscarding(false)}
        title="Discard this lead?"
        message={`${lead.name} will be deleted from this phone.${refusal ? "" : " If the server already has the lead, it stays there."}`}
        confirmLabel="Discard"
        danger
        onConfirm={() => discardQueuedLead(queuedId)}
      />
    </Screen>
  );
};
