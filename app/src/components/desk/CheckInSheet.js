import { useState } from "react";
import { useWatch } from "react-hook-form";
import { formatPhone } from "#rules/phone";
import { formatDay, formatTime, indiaDate } from "#rules/time";
import { checkInQuestion } from "#rules/visits/arrivals";
import { formatVisitCode } from "#rules/visits/code";
import { checkInSchema } from "#rules/visits/schemas";
import { useWalkIn } from "../../hooks/api/desk";
import { useArrivalForm } from "../../hooks/useArrivalForm";
import { useFirstFocus } from "../../hooks/useFirstFocus";
import { Sheet } from "../../modals";
import { Banner, Button, FormError, Text } from "../ui";
import { AlreadyArrived, ArrivalFields } from "./ArrivalFields";
import { ArrivalTime } from "./ArrivalTime";
import { Options } from "./Options";
import { VisitFlags } from "./VisitFlags";
import { summaryOf } from "./VisitParts";

/** Checks the buyer in at `projectId`, as a walk-in where the visit itself cannot be completed. */
const CheckInForm = ({ visit, projectId, now, onSubmit, onDone }) => {
  const walkIn = useWalkIn();
  const question = checkInQuestion(visit, { projectId, now });
  const isWalkIn = ["which_site", "cancelled", "later_day"].includes(question);
  const asksWhen = question === "when";
  const form = useArrivalForm({
    schema: checkInSchema,
    visit: isWalkIn ? undefined : visit,
    defaultValues: {
      attendees: visit.attendees,
      date: indiaDate(asksWhen ? visit.scheduledAt : now),
      ...(asksWhen && { came: null, time: formatTime(visit.scheduledAt) }),
    },
    send: (arrival) =>
      isWalkIn ? walkIn.run({ ...arrival, projectId, leadId: visit.leadId }) : onSubmit(arrival),
    onDone,
  });
  const came = useWatch({ control: form.control, name: "came" });
  const button = useFirstFocus(!asksWhen);

  if (form.arrived) return <AlreadyArrived form={form} onDone={onDone} />;
  return (
    <>
      {question === "cancelled" && (
        <Banner tone="warning" message="This visit was cancelled. Checking in records a walk-in." />
      )}
      {question === "later_day" && (
        <Banner
          tone="warning"
          message={`This visit is for ${formatDay(indiaDate(visit.scheduledAt))}. Checking in moves it to today.`}
        />
      )}
      <ArrivalTime form={form} visit={isWalkIn ? undefined : visit} now={now} asks={asksWhen} />
      <ArrivalFields form={form} booked={visit.attendees} />
      <FormError form={form} />
      <Button
        ref={button}
        title={came === "earlier" ? "Record the arrival" : "Check in"}
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );
};

const siteOptions = (visit, site) => [
  {
    value: site.id,
    label: `Here, at ${site.name}`,
    description: `A walk-in for ${visit.firmName}. The booked visit stays as it is.`,
  },
  { value: visit.projectId, label: `At ${visit.projectName}`, description: "As booked" },
];

const Reception = ({ visit, site, ...props }) => {
  const asksWhere =
    checkInQuestion(visit, { projectId: site?.id, now: props.now }) === "which_site";
  const [chosen, choose] = useState(null);
  const projectId = asksWhere ? chosen : visit.projectId;
  return (
    <>
      <Text variant="strong" selectable>
        {formatVisitCode(visit.code)} · {formatPhone(visit.leadPhone)}
      </Text>
      <VisitFlags flags={visit.flags} />
      {asksWhere && (
        <Options
          label={`This visit is to ${visit.projectName}. Which site is the buyer at?`}
          options={siteOptions(visit, site)}
          value={chosen}
          onChange={choose}
        />
      )}
      {projectId && <CheckInForm key={projectId} {...{ visit, projectId }} {...props} />}
    </>
  );
};

export const CheckInSheet = ({
  open,
  visit,
  site,
  now,
  onSubmit,
  onArrival,
  onClose,
  onClosed,
}) => (
  <Sheet {...{ open, onClose, onClosed }} title="Check in" subtitle={summaryOf(visit)}>
    <Reception
      key={visit.id}
      {...{ visit, site, now, onSubmit }}
      onDone={() => {
        onArrival();
        onClose();
      }}
    />
  </Sheet>
);
