import { useWatch } from "react-hook-form";
import { countOf } from "#rules/text";
import { formatDay, indiaDate } from "#rules/time";
import { moveManySchema } from "#rules/visits/schemas";
import { closureOn, lastBookableDate, sameTimeOn, slotProblem } from "#rules/visits/slots";
import { useAppForm } from "../../hooks";
import { useProject } from "../../hooks/api/projects";
import { ReasonFields, Sheet } from "../../modals";
import { Banner, Button, FormError } from "../ui";
import { DateGrid } from "./DateGrid";

const schema = moveManySchema.omit({ visits: true });
const PRESETS = ["The site is closed then", "Bad weather", "That day is crowded"];

/** Says beforehand how many of the visits that day has no slot for. */
const LeftBehind = ({ visits, visitRules, date, now }) => {
  const refusals = visits
    .map(({ scheduledAt }) => sameTimeOn(date, scheduledAt))
    .map((startsAt) => slotProblem({ visitRules, taken: {} }, startsAt, { now, overbook: true }))
    .filter(Boolean);
  if (refusals.length === 0) return null;
  const reasons = [...new Set(refusals.map(({ message }) => message))].join(" ");
  return (
    <Banner tone="warning" message={`${refusals.length} of them cannot move there. ${reasons}`} />
  );
};

const MoveForm = ({ visits, now, onSubmit, onClose }) => {
  const [{ projectId, scheduledAt }] = visits;
  const isOneSite = visits.every((visit) => visit.projectId === projectId);
  const visitRules = useProject(isOneSite ? projectId : null).data?.visitRules;
  const form = useAppForm({
    schema,
    defaultValues: { date: null, reason: "" },
    onSubmit: (values) => onSubmit(values).then(onClose),
  });
  const date = useWatch({ control: form.control, name: "date" });

  const [today, last] = [indiaDate(now), lastBookableDate(now)];
  const present = new Set(visits.map((visit) => indiaDate(visit.scheduledAt)));
  const isRuledOut = (each) =>
    (present.size === 1 && present.has(each)) || Boolean(visitRules && closureOn(visitRules, each));

  return (
    <>
      <DateGrid
        first={today}
        {...{ last, today, isRuledOut }}
        initialDate={indiaDate(scheduledAt)}
        chosen={[date]}
        onPick={(picked) => form.setValue("date", picked)}
      />
      {date && visitRules && <LeftBehind {...{ visits, visitRules, date, now }} />}
      <ReasonFields form={form} presets={PRESETS} hint="Each agent will read this." />
      <FormError form={form} />
      <Button
        title={date ? `Move to ${formatDay(date)}` : "Choose a day"}
        disabled={!date}
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );
};

export const MoveSheet = ({ open, visits, now, onSubmit, onClose }) => (
  <Sheet
    {...{ open, onClose }}
    title={`Move ${countOf(visits.length, "visit")}`}
    subtitle="Each keeps its time of day and is confirmed, even in a full slot."
  >
    <MoveForm {...{ visits, now, onSubmit, onClose }} />
  </Sheet>
);
