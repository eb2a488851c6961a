import { useState } from "react";
import { bookingProblem, bookingSchema } from "#rules/bookings";
import { formatRupees, formatRupeesShort } from "#rules/money";
import { formatFloor, formatUnit } from "#rules/units";
import { LeaveGuard } from "../../components/LeaveGuard";
import { PickerField } from "../../components/PickerField";
import {
  AmountField,
  Banner,
  Button,
  Chips,
  FieldFrame,
  FormControl,
  FormError,
  Screen,
} from "../../components/ui";
import { WhenLoaded } from "../../components/WhenLoaded";
import { useAppForm } from "../../hooks";
import { useSubmitBooking } from "../../hooks/api/bookings";
import { useLead } from "../../hooks/api/leads";
import { PROJECTS } from "../../hooks/api/projects";
import { UNITS } from "../../hooks/api/units";

const TITLE = "Mark booked";

const unitOfBlock = ({ unitId, unitLabel, ...block }) => ({
  ...block,
  id: unitId,
  label: unitLabel,
});
const projectOf = ({ projectId, projectName }) => ({ id: projectId, name: projectName });

const unitOption = (unit) => ({
  value: unit.id,
  label: formatUnit(unit),
  description: `${formatFloor(unit.floor)} · ${formatRupeesShort(unit.price)}`,
});

const BookingForm = ({ lead, navigation }) => {
  const blocked = lead.blocks.filter(({ status }) => status === "active").map(unitOfBlock);
  const [unit, setUnit] = useState(blocked[0]);
  const [project, setProject] = useState(projectOf(unit ?? lead));
  const book = useSubmitBooking(lead);
  const form = useAppForm({
    schema: bookingSchema,
    defaultValues: { leadId: lead.id, unitId: unit?.id ?? "", agreementValue: "" },
    onSubmit: async (booking) =>
      navigation.replace("BookingDetail", { bookingId: (await book.run(booking)).id }),
  });
  const problem = !form.submitting && bookingProblem(lead.status);

  const choose = (nextProject, nextUnit) => {
    setProject(nextProject);
    setUnit(nextUnit);
    form.setValue("unitId", nextUnit?.id ?? "", { shouldValidate: Boolean(nextUnit) });
  };
  const chooseBlocked = (id) => {
    const held = blocked.find((one) => one.id === id);
    choose(projectOf(held), held);
  };

  return (
    <Screen
      title={TITLE}
      subtitle={lead.name}
      footer={
        <>
          <FormError form={form} />
          <Button
            title="Submit booking"
            loading={form.submitting}
            disabled={Boolean(problem)}
            onPress={form.submit}
          />
        </>
      }
    >
      {problem && <Banner tone="warning" message={problem.message} />}
      {blocked.length > 0 && (
        <FieldFrame label="Blocked for this lead">
          <Chips
            wrap
            label="Blocked for this lead"
            options={blocked.map((held) => ({ value: held.id, label: formatUnit(held) }))}
            value={unit?.id}
            onChange={chooseBlocked}
          />
        </FieldFrame>
      )}
      <PickerField
        label="Project"
        source={{ resource: PROJECTS }}
        value={project.id}
        valueLabel={project.name}
        onChange={(id, picked) => id !== project.id && choose(picked)}
      />
      <FormControl
        as={PickerField}
        form={form}
        name="unitId"
        label="Unit"
        placeholder={project.id ? "Choose" : "Choose a project first"}
        disabled={!project.id}
        source={{
          resource: UNITS,
          params: { projectId: project.id, state: "available" },
          toOption: unitOption,
        }}
        valueLabel={unit && formatUnit(unit)}
        empty={{ title: "No unit is available in this project" }}
        onChange={(_id, picked) => setUnit(picked)}
      />
      <AmountField
        form={form}
        name="agreementValue"
        label="Agreement value"
        price={unit?.price}
        hint={unit && `The list price is ${formatRupees(unit.price)}.`}
      />
      <LeaveGuard form={form} />
    </Screen>
  );
};

export const BookingFormScreen = ({ navigation, route }) => {
  const query = useLead(route.params.leadId);
  // A list's row does not say which units are blocked for the lead.
  const detail = query.data?.blocks && query.data;
  return (
    <WhenLoaded title={TITLE} query={{ ...query, data: detail }}>
      {(lead) => <BookingForm lead={lead} navigation={navigation} />}
    </WhenLoaded>
  );
};
