import { formatMoment } from "#rules/time";
import { movableVisitTo } from "#rules/visits/clashes";
import { PARTY_SIZE, visitBookingSchema } from "#rules/visits/schemas";
import { BuyerFields } from "../../components/desk/BuyerFields";
import { LeaveGuard } from "../../components/LeaveGuard";
import { Button, FormControl, FormField, QueryState, Screen } from "../../components/ui";
import { FormSkeleton } from "../../components/visits/form/FormSkeleton";
import { SlotFooter } from "../../components/visits/form/SlotFooter";
import { PartyStepper } from "../../components/visits/PartyStepper";
import { SlotPicker } from "../../components/visits/SlotPicker";
import { useNow } from "../../hooks";
import { useBookForFirm } from "../../hooks/api/desk";
import { useVisitPlan } from "../../hooks/api/visits";
import { NO_BUYER, useBuyerChoice, withBuyerChoice } from "../../hooks/useBuyerChoice";
import { useSlotForm } from "../../hooks/useSlotForm";

const schema = withBuyerChoice(visitBookingSchema);

const describeVisit = ({ scheduledAt }) => `It has a visit on ${formatMoment(scheduledAt)}.`;

/** Books a visit for a firm that phones, under the rules that the firm itself would meet. */
export const DeskBookingScreen = ({ navigation, route: { params } }) => {
  const { projectId } = params;
  const now = useNow();
  const book = useBookForFirm();
  const form = useSlotForm({
    schema,
    defaultValues: {
      ...NO_BUYER,
      projectId,
      scheduledAt: null,
      attendees: PARTY_SIZE.usual,
      note: "",
    },
    onSubmit: async (values) => {
      const { id } = await book.run(values);
      navigation.replace("VisitDetail", { visitId: id });
    },
  });
  const choice = useBuyerChoice(form, projectId);
  const planQuery = useVisitPlan({ projectId, leadId: choice.lead?.id });
  const plan = planQuery.data;
  // While it is being sent, the visit in the way may be this very one.
  const booked =
    plan && choice.lead && !form.submitting && movableVisitTo(projectId, plan.leadVisits, now);

  const footer = booked ? (
    <Button
      title="Move that visit"
      onPress={() => navigation.navigate("VisitForm", { visitId: booked.id })}
    />
  ) : (
    plan && <SlotFooter {...{ form, plan }} title="Book visit" />
  );

  return (
    <Screen title="Book for a firm" subtitle={plan?.project.name} footer={footer}>
      <BuyerFields {...{ form, choice, describeVisit }} />
      {!booked && (
        <QueryState query={planQuery} skeleton={<FormSkeleton />}>
          {() => (
            <>
              <FormControl as={SlotPicker} form={form} name="scheduledAt" plan={plan} />
              <FormControl as={PartyStepper} form={form} name="attendees" />
              <FormField
                form={form}
                name="note"
                label="Note for the desk"
                hint="The agent can read this."
                optional
                multiline
              />
            </>
          )}
        </QueryState>
      )}
      <LeaveGuard
        form={form}
        when={Boolean(form.formState.dirtyFields.name || form.formState.dirtyFields.note)}
      />
    </Screen>
  );
};
