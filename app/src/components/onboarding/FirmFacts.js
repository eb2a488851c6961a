import { View } from "react-native";
import { taxIdKind } from "#rules/partners/identifiers";
import { FIELD_LABELS, PARTS } from "#rules/partners/submissions";
import { formatDate } from "#rules/time";
import { Details, StatusChip, Text } from "../ui";
import { FileLink } from "./FileLink";
import { TitledCard } from "./TitledCard";

const FILE_FIELDS = ["reraDocUrl", "photoUrl"];

const inWords = (field, value) => (field === "reraExpiry" ? formatDate(value) : value);

const Value = ({ field, value, before, isMarked }) => {
  const label = FIELD_LABELS[field];
  const isFile = FILE_FIELDS.includes(field);
  return (
    <View className="ml-auto max-w-full items-end gap-1">
      <View className="max-w-full flex-row flex-wrap items-center justify-end gap-x-2">
        {isMarked && <StatusChip tone="warning" label="Changed" />}
        {isFile && value ? (
          <FileLink url={value} title={label} />
        ) : (
          <Text selectable variant="row" className="max-w-full shrink">
            {value ? inWords(field, value) : "None"}
          </Text>
        )}
      </View>
      {before && isFile ? (
        <View className="pt-4">
          <FileLink url={before} title={`Earlier ${label}`} text="View the earlier one" />
        </View>
      ) : null}
      {before && !isFile ? (
        <Text variant="small" tone="muted" className="max-w-full">
          was {inWords(field, before)}
        </Text>
      ) : null}
    </View>
  );
};

const labelOf = (field, details) =>
  field === "taxId" && details.taxId ? taxIdKind(details.taxId) : FIELD_LABELS[field];

/**
 * Some `fields` of a firm's or a submission's `details`. `before` has the earlier value of each that
 * changed, and `notes` an element to show in place of a value.
 */
export const FactsCard = ({
  title,
  fields,
  details,
  before = {},
  notes = {},
  marksChanges = true,
  onEdit,
}) => {
  const items = fields
    .filter((field) => notes[field] || details[field] || field in before)
    .map((field) => ({
      label: labelOf(field, details),
      value: notes[field] ?? (
        <Value
          field={field}
          value={details[field]}
          before={before[field]}
          isMarked={marksChanges && field in before}
        />
      ),
    }));
  if (items.length === 0) return null;
  const edit = { icon: "edit-2", title: "Edit", label: `Edit ${title}`, onPress: onEdit };
  return (
    <TitledCard title={title} action={onEdit && edit}>
      <Details items={items} />
    </TitledCard>
  );
};

/** One FactsCard for each of the form's `steps`. `onEdit(step)` gives each an Edit button. */
export const FirmFacts = ({ steps = Object.keys(PARTS), onEdit, ...card }) =>
  steps.map((step) => (
    <FactsCard
      key={step}
      title={PARTS[step].label}
      fields={PARTS[step].fields}
      onEdit={onEdit && (() => onEdit(step))}
      {...card}
    />
  ));
