import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { normalisePhone } from "#rules/phone";
import { PARTY_SIZE, walkInLookupSchema, walkInSchema } from "#rules/visits/schemas";
import { useAppForm } from "../../hooks";
import { useWalkIn, useWalkInLeads } from "../../hooks/api/desk";
import { Sheet } from "../../modals";
import { Button, FormControl, FormError, FormField, QueryState, SkeletonList } from "../ui";
import { ArrivalFields } from "./ArrivalFields";
import { WalkInFirms } from "./WalkInFirms";

const schema = walkInSchema.safeExtend(walkInLookupSchema.shape);

const WalkInForm = ({ project, phone, onClose }) => {
  const walkIn = useWalkIn();
  const form = useAppForm({
    schema,
    defaultValues: {
      projectId: project.id,
      phone,
      leadId: "",
      attendees: PARTY_SIZE.usual,
      outcomeNote: "",
    },
    onSubmit: async ({ phone, ...arrival }) => {
      await walkIn.run(arrival);
      onClose();
    },
  });
  const { control, setValue } = form;
  const [typed, leadId] = useWatch({ control, name: ["phone", "leadId"] });
  const number = normalisePhone(typed);
  const lookUp = useWalkInLeads(project.id, number);
  const leads = lookUp.data?.items;

  const booked = leads?.find(({ id }) => id === leadId)?.openVisit?.attendees;
  // The party is taken to be as booked, until the desk counts it.
  const counted = useRef(false);
  useEffect(() => {
    if (!counted.current) setValue("attendees", booked ?? PARTY_SIZE.usual);
  }, [booked, setValue]);

  // Between two firms the desk must choose, since the commission can rest on it.
  const onlyLeadId = leads?.length === 1 && !leads[0].refusal ? leads[0].id : "";
  useEffect(() => setValue("leadId", onlyLeadId), [number, onlyLeadId, setValue]);

  return (
    <>
      <FormField
        form={form}
        name="phone"
        label="Buyer's phone"
        hint={number ? undefined : "The firms that have this buyer show once the number is whole."}
        kind="phone"
        autoFocus={phone === ""}
      />
      {number && (
        <QueryState query={lookUp} skeleton={<SkeletonList count={1} />}>
          {({ items }) => <FormControl as={WalkInFirms} form={form} name="leadId" leads={items} />}
        </QueryState>
      )}
      {leads?.length > 0 && (
        <ArrivalFields form={form} booked={booked} onCount={() => (counted.current = true)} />
      )}
      <FormError form={form} />
      {number && !leads?.length ? (
        leads && (
          <Button
            title="Look again"
            variant="secondary"
            loading={lookUp.isFetching}
            onPress={lookUp.refetch}
          />
        )
      ) : (
        <Button title="Record walk-in" loading={form.submitting} onPress={form.submit} />
      )}
    </>
  );
};

export const WalkInSheet = ({ open, project, phone, onClose }) => (
  <Sheet tall open={open} onClose={onClose} title="Walk-in" subtitle={`Now, at ${project.name}`}>
    <WalkInForm {...{ project, phone, onClose }} />
  </Sheet>
);
