import { useRef, useState } from "react";
import { useStore } from "react-redux";
import { leadSchema, newLeadSchema } from "#rules/leads";
import { formatRupees } from "#rules/money";
import { formatPhone } from "#rules/phone";
import { LeadForm, leadAsTyped, showingDuplicate } from "../../components/leads/LeadForm";
import { ConflictSheet } from "../../components/saves/ConflictSheet";
import { WhenLoaded } from "../../components/WhenLoaded";
import { useAppForm, useMe } from "../../hooks";
import { savedLeadWithPhone, useEditLead, useLead } from "../../hooks/api/leads";
import { savedProjectName, useKeepProjects } from "../../hooks/api/projects";
import { useEditForm } from "../../hooks/useEditForm";
import { selectQueuedLead } from "../../redux/slices/leadQueue";
import { addLead } from "../../redux/effects/leadQueue";
import { ApiError } from "../../services/apiError";
import { toast } from "../../services/toast";

/** Adds a lead, or corrects one that is still in the queue. */
const AddLead = ({ navigation, queuedId }) => {
  const store = useStore();
  const { may } = useMe();
  const [queued] = useState(() => selectQueuedLead(store.getState(), queuedId));
  const [projectName, setProjectName] = useState(queued?.projectName);

  // What is saved may be out of date, so the same number goes through at a second try.
  const warnedOf = useRef(null);
  const warnOfSavedTwin = ({ phone }) => {
    const twin = phone !== warnedOf.current && savedLeadWithPhone(phone);
    if (!twin) return;
    warnedOf.current = phone;
    const message = `${twin.name} is already a lead with this number.`;
    throw new ApiError(409, { code: "duplicate_lead", message, leadId: twin.id });
  };

  const save = async (values) => {
    if (values.phone !== queued?.lead.phone) warnOfSavedTwin(values);
    // The user may leave while a slow request is out.
    const isFormOpen = () => navigation.isFocused();
    const leadId = await addLead(values, { projectName, earlier: queued, isFormOpen });
    if (!isFormOpen()) return;

    if (leadId) toast.success("Lead added");
    else toast.info("Saved here until the server confirms it");

    if (queued) navigation.goBack();
    else if (leadId) navigation.replace("LeadDetail", { leadId });
    else navigation.navigate("Leads", { section: "leads" });
  };

  const duplicateId = useRef(null);
  const noteDuplicate = (leadId) => (duplicateId.current = leadId);
  const form = useAppForm({
    schema: newLeadSchema,
    defaultValues: {
      ...leadAsTyped(queued?.lead ?? {}),
      toMemberId: queued?.lead.toMemberId ?? null,
    },
    onSubmit: (values) => save(values).catch(showingDuplicate(noteDuplicate)),
  });

  // A duplicate opens once the form has shown the refusal. That stays beneath, in case of a typo.
  const submit = async () => {
    await form.submit();
    const leadId = duplicateId.current;
    duplicateId.current = null;
    if (leadId) navigation.navigate("LeadDetail", { leadId, duplicate: "yes" });
  };

  return (
    <LeadForm
      title={queued ? "Fix lead" : "New lead"}
      // One that is waiting may have reached the server, where only assigning moves it.
      asksWhose={may("runFirm") && queued?.state !== "waiting"}
      form={{ ...form, submit }}
      projectName={projectName}
      onProject={(project) => setProjectName(project?.name)}
    />
  );
};

const FIELDS = {
  name: { label: "Name" },
  phone: { label: "Phone", format: formatPhone },
  email: { label: "E-mail" },
  projectId: { label: "Project", format: savedProjectName },
  budget: { label: "Budget", format: formatRupees },
  notes: { label: "Notes" },
};

const EditForm = ({ lead, navigation }) => {
  const edit = useEditLead(lead);
  const form = useEditForm({
    record: lead,
    toValues: leadAsTyped,
    schema: leadSchema,
    onSave: (changes) => edit.run(changes).then(navigation.goBack, showingDuplicate()),
  });
  return (
    <LeadForm title="Edit lead" form={form} projectName={lead.projectName}>
      <ConflictSheet edit={edit} fields={FIELDS} />
    </LeadForm>
  );
};

const EditLead = ({ navigation, leadId }) => {
  useKeepProjects();
  return (
    <WhenLoaded title="Edit lead" width="narrow" query={useLead(leadId)}>
      {(lead) => <EditForm lead={lead} navigation={navigation} />}
    </WhenLoaded>
  );
};

export const LeadFormScreen = ({ navigation, route: { params } }) =>
  params?.leadId ? (
    <EditLead navigation={navigation} leadId={params.leadId} />
  ) : (
    <AddLead navigation={navigation} queuedId={params?.queuedId} />
  );
