import { useState } from "react";
import { useStore } from "react-redux";
import { LeadForm } from "../../components/leads/LeadForm";
import { QueryState, Screen } from "../../components/ui";
import { useAction } from "../../hooks";
import { useLead } from "../../hooks/useLead";
import { selectQueuedLead } from "../../redux/slices/leadQueue";
import { addLead } from "../../redux/effects/leadQueue";
import { toast } from "../../services/toast";

/** Adds a lead, or corrects a queued one that the server refused. */
const AddLead = ({ navigation, queuedId }) => {
  const store = useStore();
  const [refused] = useState(() => {
    const entry = selectQueuedLead(store.getState(), queuedId);
    return entry?.refusal && entry;
  });

  const save = async (values, { projectName }) => {
    // The user may leave while a slow request is out.
    const isFormOpen = () => navigation.isFocused();
    const leadId = await addLead(values, { projectName, id: refused?.id, isFormOpen });
    if (!isFormOpen()) return;

    if (leadId) toast.success("Lead added");
    else toast.info("Saved, to be sent later");

    if (refused) navigation.goBack();
    else if (leadId) navigation.replace("LeadDetail", { leadId });
    else navigation.navigate("Leads", { section: "leads" });
  };

  return (
    <LeadForm
      title={refused ? "Fix lead" : "New lead"}
      lead={refused && { ...refused.lead, projectName: refused.projectName }}
      onSave={save}
      // The form stays beneath, in case the number was mistyped.
      onDuplicate={(leadId) => navigation.navigate("LeadDetail", { leadId, duplicate: "yes" })}
    />
  );
};

const EditLead = ({ navigation, leadId }) => {
  const query = useLead(leadId);
  const edit = useAction(`/leads/${leadId}`, { method: "patch", success: "Lead saved" });

  const save = async (values) => {
    await edit.run(values);
    if (navigation.isFocused()) navigation.goBack();
  };

  if (query.data) return <LeadForm title="Edit lead" lead={query.data} onSave={save} />;
  return (
    <Screen title="Edit lead" width="narrow">
      <QueryState query={query} />
    </Screen>
  );
};

const LeadFormScreen = ({ navigation, route: { params } }) =>
  params?.leadId ? (
    <EditLead navigation={navigation} leadId={params.leadId} />
  ) : (
    <AddLead navigation={navigation} queuedId={params?.queuedId} />
  );

export default LeadFormScreen;
