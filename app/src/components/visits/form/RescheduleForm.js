import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { formatMoment } from "#rules/time";
import { actionProblem } from "#rules/visits/actions";
import { rescheduleSchema } from "#rules/visits/schemas";
import { describeChange } from "#rules/visits/wording";
import { LeaveGuard } from "../../LeaveGuard";
import { Banner, Chips, FormControl, FormField, QueryState, Screen } from "../../ui";
import { PartyStepper } from "../PartyStepper";
import { SlotPicker } from "../SlotPicker";
import { useMe, useNow } from "../../../hooks";
import { useVisitAction, useVisitPlan } from "../../../hooks/api/visits";
import { NextStepButton } from "../detail/NextStepButton";
import { FormSkeleton } from "./FormSkeleton";
import { OfflineNote, SlotFooter } from "./SlotFooter";
import { BuyerLine } from "./Subject";
import { useSlotForm } from "../../../hooks/useSlotForm";

const TITLE = "Reschedule";
const STAFF_REASONS = ["As the buyer asked", "That slot is crowded", "The site is closed then"];

const Form = ({ plan, plan: { visit } }) => {
  const navigation = useNavigation();
  const { member, isStaff } = useMe();
  const now = useNow();
  const reschedule = useVisitAction("Visit updated");
  const [opened] = useState(visit);
  const form = useSlotForm({
    schema: rescheduleSchema,
    // What the user has not touched follows the visit, if someone else changes it meanwhile.
    values: { scheduledAt: visit.scheduledAt, attendees: visit.attendees, reason: "" },
    resetOptions: { keepDirtyValues: true },
    onSubmit: async (values) => {
      await reschedule.run({ action: "reschedule", seen: visit, ...values });
      navigation.goBack();
    },
  });
  const { scheduledAt, attendees, reason } = useWatch({ control: form.control });
  const unchanged = scheduledAt === visit.scheduledAt && attendees === visit.attendees;
  const problem =
    !form.submitting && actionProblem("reschedule", visit, { role: member.role, now });
  const buyer = (
    <BuyerLine
      name={visit.leadName}
      detail={`${visit.projectName}\nBooked for ${formatMoment(visit.scheduledAt)}`}
    />
  );

  if (problem) {
    return (
      <Screen
        title={TITLE}
        footer={
          !isStaff && (
            <NextStepButton step={visit.deskPhone ? "call-desk" : "tell-desk"} visit={visit} />
          )
        }
      >
        {buyer}
        <Banner tone="warning" message={problem.message} />
      </Screen>
    );
  }

  const missing = unchanged && !form.submitting ? "Choose a new time" : null;
  return (
    <Screen title={TITLE} footer={<SlotFooter {...{ form, plan, missing }} title="Save changes" />}>
      {buyer}
      {visit.version !== opened.version && !form.submitting && !form.failure && (
        <Banner role="alert" tone="warning" message={describeChange(visit, now)} />
      )}
      {!isStaff && visit.status === "confirmed" && (
        <Banner message="The site desk will need to confirm a new time." />
      )}
      <FormControl as={SlotPicker} form={form} name="scheduledAt" plan={plan} />
      <FormControl as={PartyStepper} form={form} name="attendees" />
      {isStaff && (
        <Chips
          wrap
          label="Common answers"
          options={STAFF_REASONS.map((preset) => ({ value: preset, label: preset }))}
          value={reason}
          onChange={(preset) =>
            form.setValue("reason", preset, { shouldValidate: true, shouldDirty: true })
          }
        />
      )}
      <FormField
        form={form}
        name="reason"
        label="Reason"
        hint={isStaff ? "The agent sees this." : "The site desk sees this."}
        optional={!isStaff}
      />
      <LeaveGuard form={form} when={Boolean(form.formState.dirtyFields.reason)} />
    </Screen>
  );
};

export const RescheduleForm = ({ visitId }) => {
  const planQuery = useVisitPlan({ visitId });
  if (planQuery.data) return <Form plan={planQuery.data} />;
  return (
    <Screen title={TITLE} footer={planQuery.error?.isOffline && <OfflineNote />}>
      <QueryState query={planQuery} skeleton={<FormSkeleton />} />
    </Screen>
  );
};
