import { useState } from "react";
import { useWatch } from "react-hook-form";
import { bookingProblem, bookingSchema } from "#rules/bookings";
import { formatRupees, formatRupeesShort } from "#rules/money";
import { formatFloor, formatUnit } from "#rules/units";
import { LeaveGuard } from "../../components/LeaveGuard";
import { PickerField } from "../../components/PickerField";
import {
  Banner,
  Button,
  Chips,
  FieldFrame,
  FormControl,
  FormError,
  FormField,
  QueryState,
  Screen,
} from "../../components/ui";
import { useAction, useAppForm, useResource } from "../../hooks";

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

/** Says the amount back in lakh or crore, where a zero too many stands out. */
const valueHint = (typed, unit) => {
  const { data: rupees } = bookingSchema.shape.agreementValue.safeParse(typed);
  const sentences = [
    rupees && `That is ${formatRupeesShort(rupees)}.`,
    unit && `The list price is ${formatRupees(unit.price)}.`,
  ];
  return sentences.filter(Boolean).join(" ");
};

const BookingForm = ({ lead, navigation }) => {
  const blocked = lead.blocks.filter(({ status }) => status === "active").map(unitOfBlock);
  const [unit, setUnit] = useState(blocked[0]);
  const [project, setProject] = useState(projectOf(unit ?? lead));
  const book = useAction("/bookings", { success: "Booking sent for confirmation" });
  const form = useAppForm({
    schema: bookingSchema,
    defaultValues: { leadId: lead.id, unitId: unit?.id ?? "", agreementValue: "" },
    onSubmit: async (booking) =>
      navigation.replace("BookingDetail", { bookingId: (await book.run(booking)).id }),
  });
  const typedValue = useWatch({ control: form.control, name: "agreementValue" });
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
        source={{ path: "/projects" }}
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
          path: "/units",
          params: { projectId: project.id, state: "available" },
          toOption: unitOption,
        }}
        valueLabel={unit && formatUnit(unit)}
        empty={{ title: "No unit is available in this project" }}
        onChange={(_id, picked) => setUnit(picked)}
      />
      <FormField
        form={form}
        name="agreementValue"
        label="Agreement value"
        kind="amount"
        hint={valueHint(typedValue, unit)}
      />
      <LeaveGuard form={form} />
    </Screen>
  );
};

const BookingFormScreen = ({ navigation, route }) => {
  const query = useResource(`/leads/${route.params.leadId}`);
  if (query.data) return <BookingForm lead={query.data} navigation={navigation} />;
  return (
    <Screen title={TITLE}>
      <QueryState query={query} />
    </Screen>
  );
};

export default BookingFormScreen;
