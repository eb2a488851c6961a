import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { formatMoment, formatTime, indiaDate } from "#rules/time";
import { LOST_LEAD, movableVisitTo } from "#rules/visits/clashes";
import { PARTY_SIZE, visitRequestSchema } from "#rules/visits/schemas";
import { useSuggestedSlot } from "../../../hooks/useSuggestedSlot";
import { LeaveGuard } from "../../LeaveGuard";
import { Banner, Button, FormControl, FormField, QueryState, Screen, Text } from "../../ui";
import { PartyStepper } from "../PartyStepper";
import { SlotPicker } from "../SlotPicker";
import { useNow } from "../../../hooks";
import { useRequestVisit, useVisitPlan } from "../../../hooks/api/visits";
import { FormSkeleton } from "./FormSkeleton";
import { OfflineNote, SlotFooter } from "./SlotFooter";
import { Subject } from "./Subject";
import { useSlotForm } from "../../../hooks/useSlotForm";

export const TITLE = "Schedule a visit";
const schema = visitRequestSchema.omit({ leadId: true, projectId: true });

/** Why this lead cannot have a new visit here, and where to go instead; or null. */
const obstacleIn = ({ lead, project, leadVisits }, now, navigation) => {
  if (lead?.status === "lost") {
    const onPress = () => navigation.popTo("LeadDetail", { leadId: lead.id });
    return { message: LOST_LEAD.message, action: { title: "Open the lead", onPress } };
  }
  const visit = movableVisitTo(project?.id, leadVisits, now);
  if (!visit) return null;
  const onPress = () => navigation.setParams({ visitId: visit.id });
  return {
    message: `${lead.name} already has a visit to ${project.name} on ${formatMoment(visit.scheduledAt)}.`,
    action: { title: "Reschedule that visit", onPress },
  };
};

const missingFrom = ({ lead, project }) => {
  if (!lead) return "Choose a lead";
  return project ? null : "Choose a project";
};

const withoutProject = (plan, id) => ({
  ...plan,
  projects: plan.projects.filter((project) => project.id !== id),
  project: plan.project?.id === id ? null : plan.project,
});

const describeNextStop = (after, plan, suggested) => {
  const earlier = `${after.projectName} at ${formatTime(after.scheduledAt)}`;
  if (plan.projects.length === 0) return "There is no other project yet.";
  if (!plan.project) return `Choose the project to see after ${earlier}.`;
  return suggested
    ? `${formatTime(suggested)} leaves time to travel from ${earlier}.`
    : `No slot is free here that day after ${earlier}.`;
};

/** `kept` are values to start from, and `after` is a visit that this one follows, elsewhere. */
export const RequestForm = ({ leadId, projectId, kept, after }) => {
  const navigation = useNavigation();
  const now = useNow();
  const [choice, setChoice] = useState({ leadId, projectId });
  const planQuery = useVisitPlan(choice);
  const besides = after?.projectId;
  const shown = useMemo(
    () => planQuery.data && (besides ? withoutProject(planQuery.data, besides) : planQuery.data),
    [planQuery.data, besides],
  );
  const plan = planQuery.isPlaceholderData ? undefined : shown;
  if (plan && !plan.project && !choice.projectId && plan.projects.length === 1) {
    setChoice({ ...choice, projectId: plan.projects[0].id });
  }
  const request = useRequestVisit(plan?.lead);
  const form = useSlotForm({
    schema,
    defaultValues: { scheduledAt: null, attendees: PARTY_SIZE.usual, note: "", ...kept },
    onSubmit: async (values) => {
      const { id } = await request.run({
        ...values,
        leadId: plan.lead.id,
        projectId: plan.project.id,
      });
      navigation.replace("VisitDetail", { visitId: id });
    },
  });
  const suggested = useSuggestedSlot({ form, plan, after, now });
  // While it is being sent, the visit in the way may be this very one.
  const obstacle = plan && !form.submitting && obstacleIn(plan, now, navigation);

  const footer = () => {
    if (!plan) return planQuery.error?.isOffline && <OfflineNote />;
    if (obstacle) return <Button {...obstacle.action} />;
    return <SlotFooter {...{ form, plan }} missing={missingFrom(plan)} title="Request visit" />;
  };

  return (
    <Screen title={TITLE} footer={footer()}>
      <QueryState query={planQuery} skeleton={<FormSkeleton />}>
        {() => (
          <>
            <Subject plan={shown} choice={choice} leadIsFixed={leadId} onChange={setChoice} />
            {!plan && <FormSkeleton />}
            {plan && after && !obstacle && (
              <Text variant="small" tone="muted">
                {describeNextStop(after, plan, suggested)}
              </Text>
            )}
            {obstacle && <Banner icon="calendar" message={obstacle.message} />}
            {plan?.project && !obstacle && (
              <FormControl
                as={SlotPicker}
                form={form}
                name="scheduledAt"
                plan={plan}
                startOn={after && indiaDate(after.scheduledAt)}
              />
            )}
            {!obstacle && (
              <>
                <FormControl as={PartyStepper} form={form} name="attendees" />
                <FormField
                  form={form}
                  name="note"
                  label="Note for the desk"
                  hint="Such as a wheelchair, or a flat to see."
                  optional
                  multiline
                />
              </>
            )}
          </>
        )}
      </QueryState>
      <LeaveGuard form={form} when={Boolean(form.formState.dirtyFields.note)} />
    </Screen>
  );
};
