import { useEffect, useRef } from "react";
import { formatMoment, indiaDate } from "#rules/time";
import { PARTY_SIZE, walkInSchema } from "#rules/visits/schemas";
import { useWalkIn } from "../../hooks/api/desk";
import { useArrivalForm } from "../../hooks/useArrivalForm";
import { NO_BUYER, useBuyerChoice, withBuyerChoice } from "../../hooks/useBuyerChoice";
import { Sheet } from "../../modals";
import { Button, FormError } from "../ui";
import { AlreadyArrived, ArrivalFields } from "./ArrivalFields";
import { ArrivalTime } from "./ArrivalTime";
import { BuyerFields } from "./BuyerFields";

const schema = withBuyerChoice(walkInSchema);

const describeVisit = ({ scheduledAt }) =>
  `Its visit on ${formatMoment(scheduledAt)} moves to now.`;

const WalkInForm = ({ site, phone = "", now, onDone }) => {
  const walkIn = useWalkIn();
  const form = useArrivalForm({
    schema,
    defaultValues: {
      ...NO_BUYER,
      phone,
      projectId: site.id,
      attendees: PARTY_SIZE.usual,
      date: indiaDate(now),
    },
    send: walkIn.run,
    onDone,
  });
  const choice = useBuyerChoice(form, site.id, { mayBeDirect: true });

  const { setValue } = form;
  const booked = choice.lead?.openVisit?.attendees;
  // The party is taken to be as booked, until the desk counts it.
  const counted = useRef(false);
  useEffect(() => {
    if (!counted.current) setValue("attendees", booked ?? PARTY_SIZE.usual);
  }, [booked, setValue]);

  if (form.arrived) return <AlreadyArrived form={form} onDone={onDone} />;
  return (
    <>
      <BuyerFields {...{ form, choice, describeVisit }} />
      {choice.lookUp.data && (
        <>
          <ArrivalTime form={form} now={now} />
          <ArrivalFields form={form} booked={booked} onCount={() => (counted.current = true)} />
        </>
      )}
      <FormError form={form} />
      <Button title="Record walk-in" loading={form.submitting} onPress={form.submit} />
    </>
  );
};

export const WalkInSheet = ({ open, site, phone, now, onArrival, onClose, onClosed }) => (
  <Sheet tall {...{ open, onClose, onClosed }} title="Walk-in" subtitle={`At ${site.name}`}>
    <WalkInForm
      {...{ site, phone, now }}
      onDone={() => {
        onArrival();
        onClose();
      }}
    />
  </Sheet>
);
