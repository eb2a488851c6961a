import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { formatNearDay, formatTime, indiaDate } from "#rules/time";
import { mayOverbook, planOverlaps, planProblem } from "#rules/visits/plan";
import { partyOf } from "#rules/visits/wording";
import { Button, Icon, Text } from "../../ui";
import { NearestSlots } from "../slots/NearestSlots";
import { useMe, useNow, useOnline } from "../../../hooks";

const NEEDS_CONNECTION = "A visit needs a connection. It is never sent later by itself.";

const FooterNote = ({ tone, icon = "alert-circle", children }) => (
  <View role="alert" className="flex-row gap-2">
    <Icon name={icon} size={18} tone={tone} />
    <Text variant="label" tone={tone} className="flex-1">
      {children}
    </Text>
  </View>
);

export const OfflineNote = () => (
  <FooterNote tone="warning" icon="wifi-off">
    {NEEDS_CONNECTION}
  </FooterNote>
);

const OverlapNote = ({ plan, scheduledAt, now }) => {
  const [first, ...more] = planOverlaps(plan, scheduledAt, now);
  if (!first) return null;
  return (
    <FooterNote tone="warning" icon="alert-triangle">
      Overlaps {first.leadName} at {formatTime(first.scheduledAt)}, {first.projectName}
      {more.length > 0 ? `, and ${more.length} more` : ""}.
    </FooterNote>
  );
};

/**
 * What will be asked for, anything in its way, and the button. `missing` names a choice still to
 * make. While it is being sent, the slot may be full of this very visit, so it is not questioned.
 */
export const SlotFooter = ({ form, plan, missing, title }) => {
  const now = useNow();
  const online = useOnline();
  const { isStaff } = useMe();
  const [scheduledAt, attendees] = useWatch({
    control: form.control,
    name: ["scheduledAt", "attendees"],
  });
  const pick = (startsAt) =>
    form.setValue("scheduledAt", startsAt, { shouldValidate: true, shouldDirty: true });

  const failure = form.failure ?? form.formState.errors.scheduledAt?.message;
  const notes = !form.submitting && (
    <>
      {!online && <OfflineNote />}
      {online && failure ? <FooterNote tone="danger">{failure}</FooterNote> : null}
    </>
  );

  if (missing || !scheduledAt) {
    return (
      <>
        {notes}
        <Button disabled title={missing ?? "Choose a time"} />
      </>
    );
  }

  const date = indiaDate(scheduledAt);
  const when = `${formatNearDay(date, now)}, ${formatTime(scheduledAt)}`;
  const problem =
    !form.submitting &&
    planProblem(plan, scheduledAt, { now, overbook: mayOverbook(plan, isStaff) });
  if (problem) {
    return (
      <>
        <FooterNote tone="danger">{`${when} can't be booked. ${problem.message}`}</FooterNote>
        <NearestSlots nearest={problem.nearest} date={date} onPick={pick} />
      </>
    );
  }

  return (
    <>
      {notes}
      {!form.submitting && <OverlapNote plan={plan} scheduledAt={scheduledAt} now={now} />}
      <Text variant="label" aria-live="polite" className="text-center">
        {when} · {partyOf(attendees)}
      </Text>
      <Button title={title} loading={form.submitting} onPress={form.submit} />
    </>
  );
};
