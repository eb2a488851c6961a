import { useRef, useState } from "react";
import { View } from "react-native";
import { countOf } from "#rules/text";
import { formatClock, formatDay } from "#rules/time";
import { AffectedVisits, WouldBeAffected } from "../../components/desk/AffectedVisits";
import { DeskProvider } from "../../components/desk/DeskProvider";
import { RulesFields } from "../../components/desk/RulesFields";
import { describeHours } from "../../components/desk/SpecialDates";
import { LeaveGuard } from "../../components/LeaveGuard";
import { ConflictSheet } from "../../components/saves/ConflictSheet";
import {
  Banner,
  Button,
  IndiaTimeNote,
  QueryState,
  Screen,
  SkeletonList,
} from "../../components/ui";
import { useWide } from "../../hooks";
import { useEditVisitRules, useRulesPreview } from "../../hooks/api/desk";
import { useProject } from "../../hooks/api/projects";
import { ConfirmSheet } from "../../modals";
import { messageOf } from "../../services/messageOf";
import { useRulesDraft } from "../../hooks/useRulesDraft";

const NAMED_IN_QUESTION = 4;

const describeDates = (rules, dates) =>
  dates
    .map((date) => {
      const isSpecial = rules.specialDates.some((special) => special.date === date);
      return `${formatDay(date)}: ${isSpecial ? describeHours(rules, date) : "the usual rules"}`;
    })
    .join("\n");

// The days off and the closed dates merge by themselves.
const fieldsOf = (rules) => ({
  firstSlot: { label: "First slot", format: formatClock },
  lastSlot: { label: "Last slot", format: formatClock },
  slotCapacity: { label: "Parties per slot" },
  specialDates: {
    label: "Special dates",
    format: (specialDates, dates) => describeDates({ ...rules, specialDates }, dates),
  },
  autoConfirm: { label: "Confirm automatically", format: (on) => (on ? "On" : "Off") },
  claimDays: { label: "Days that a first arrival holds" },
});

/** The changes that decide which visits fit. */
const timetableIn = ({ autoConfirm, claimDays, ...timetable }) => timetable;

const VisitRules = ({ projectId }) => {
  const wide = useWide();
  const project = useProject(projectId);
  const draft = useRulesDraft(project.data?.visitRules);
  const timetable = timetableIn(draft.changes);
  const changesTimetable = Object.keys(timetable).length > 0;
  const preview = useRulesPreview(projectId, draft.isValid ? timetable : null);
  const saveRules = useEditVisitRules(projectId);
  const [{ checking, asking, failure }, setAttempt] = useState({});
  const scroller = useRef(null);
  const affectedTop = useRef(0);

  const save = async () => {
    const saved = await saveRules.run(draft.edits);
    draft.reset();
    if (saved?.affected.total > 0) scroller.current?.scrollTo({ y: affectedTop.current });
  };

  // Visits may have been booked since the list was drawn, so it is read again.
  const checkAndSave = async () => {
    setAttempt({ checking: true });
    try {
      if (changesTimetable) {
        const { affected } = (await preview.refetch({ throwOnError: true })).data;
        if (affected.total > 0) return setAttempt({ asking: affected });
      }
      await save();
      setAttempt({});
    } catch (error) {
      setAttempt({ failure: messageOf(error) });
    }
  };

  const reset = () => {
    draft.reset();
    setAttempt({});
  };

  const footer = draft.isDirty && (
    <>
      {failure && <Banner tone="danger" message={failure} />}
      <View className="flex-row justify-end gap-2.5">
        <Button title="Reset" variant="secondary" onPress={reset} />
        <Button
          title="Save rules"
          className={wide ? "w-56" : "flex-1"}
          loading={checking}
          disabled={!draft.isValid}
          onPress={checkAndSave}
        />
      </View>
    </>
  );

  return (
    <Screen
      title="Visit rules"
      subtitle={project.data?.name}
      width="wide"
      scrollRef={scroller}
      footer={footer}
    >
      <QueryState query={project}>
        {() => (
          <View className={wide ? "flex-row items-start gap-12" : "gap-6"}>
            <View className={wide ? "flex-1 gap-5" : "gap-5"}>
              <IndiaTimeNote />
              <RulesFields draft={draft} />
            </View>
            <View
              className={wide ? "flex-1" : ""}
              onLayout={(event) => (affectedTop.current = event.nativeEvent.layout.y)}
            >
              {draft.isValid && (
                <QueryState query={preview} skeleton={<SkeletonList count={2} />}>
                  {({ affected }) => <AffectedVisits {...affected} saved={!changesTimetable} />}
                </QueryState>
              )}
            </View>
          </View>
        )}
      </QueryState>
      <ConfirmSheet
        open={Boolean(asking)}
        onClose={() => setAttempt({})}
        title={`${countOf(asking?.total, "visit")} will not fit`}
        message="Saving cancels nothing. You can then move or cancel them, all at once."
        confirmLabel="Save anyway"
        cancelLabel="Keep editing"
        onConfirm={save}
      >
        {asking && <WouldBeAffected {...asking} most={NAMED_IN_QUESTION} />}
      </ConfirmSheet>
      <ConflictSheet edit={saveRules} fields={fieldsOf(draft.rules)} />
      <LeaveGuard when={draft.isDirty && !saveRules.pending} />
    </Screen>
  );
};

export const VisitRulesScreen = ({ route: { params } }) => (
  <DeskProvider>
    <VisitRules key={params.projectId} projectId={params.projectId} />
  </DeskProvider>
);
