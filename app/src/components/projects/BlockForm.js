import { useNavigation } from "@react-navigation/native";
import { BLOCK_HOURS, BLOCK_LIMIT, UNIT_TAKEN, blockSchema, blocksInUse } from "#rules/blocks";
import { formatPhone } from "#rules/phone";
import { useAppForm } from "../../hooks";
import { useBlockUnit } from "../../hooks/api/blocks";
import { LEADS } from "../../hooks/api/leads";
import { PickerField } from "../PickerField";
import { Banner, Button, FormControl, FormError } from "../ui";

const OPEN_LEADS = {
  resource: LEADS,
  params: { status: "open" },
  toOption: ({ id, name, phone }) => ({ value: id, label: name, description: formatPhone(phone) }),
};

export const BlockForm = ({ answer, lead, heldByFirm, onClose }) => {
  const { navigate } = useNavigation();
  const block = useBlockUnit();
  const form = useAppForm({
    schema: blockSchema,
    defaultValues: { leadId: lead?.id ?? null },
    onSubmit: (values) => answer(block, values),
  });

  const leave = () => {
    form.clearFailure();
    onClose();
  };

  if (block.error?.code === UNIT_TAKEN.code) {
    return (
      <>
        <Banner tone="danger" title={UNIT_TAKEN.message} message="Someone else got there first." />
        <Button title="Choose another unit" onPress={leave} />
      </>
    );
  }

  const leaveFor = (screen) => () => {
    leave();
    navigate(screen);
  };
  return (
    <>
      <FormControl
        as={PickerField}
        form={form}
        name="leadId"
        label="Lead"
        valueLabel={lead?.name ?? "Your chosen lead"}
        source={OPEN_LEADS}
        hint={heldByFirm === undefined ? undefined : blocksInUse(heldByFirm)}
        empty={{
          icon: "users",
          title: "No open leads",
          action: { title: "Add a lead", onPress: () => navigate("LeadForm") },
        }}
      />
      <FormError form={form} />
      {block.error?.code === BLOCK_LIMIT.code && (
        <Button variant="secondary" title="See your blocks" onPress={leaveFor("Blocks")} />
      )}
      <Button
        title={`Block for ${BLOCK_HOURS} hours`}
        icon="lock"
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );
};
