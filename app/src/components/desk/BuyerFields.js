import { View } from "react-native";
import { formatDate, indiaDate } from "#rules/time";
import { FIRMS } from "../../hooks/api/firms";
import { ANOTHER_FIRM, DIRECTLY } from "../../hooks/useBuyerChoice";
import { PickerField } from "../PickerField";
import { FormControl, FormField, QueryState, SkeletonList, Text } from "../ui";
import { Options } from "./Options";
import { VisitFlags } from "./VisitFlags";

const NOT_APPROVED = ["pending", "rejected"];

const FIRM_CHOICES = {
  resource: FIRMS,
  toOption: ({ id, firmName, city, status }) => ({
    value: id,
    label: firmName,
    description: [city, status !== "approved" && status].filter(Boolean).join(" · "),
    disabled: NOT_APPROVED.includes(status),
  }),
};

const leadOption = (lead, describeVisit) => ({
  value: lead.id,
  label: lead.firmName,
  description: `${lead.name}, added by ${lead.memberName} on ${formatDate(indiaDate(lead.createdAt))}`,
  disabled: Boolean(lead.refusal),
  more: (
    <View className="gap-1.5 pt-1">
      {lead.openVisit && (
        <Text variant="small" tone="info">
          {describeVisit(lead.openVisit)}
        </Text>
      )}
      {lead.refusal && (
        <Text variant="small" tone="danger">
          This lead is marked lost. Ask {lead.memberName} to reopen it.
        </Text>
      )}
      <VisitFlags flags={lead.flags} />
    </View>
  ),
});

const otherFirmOption = (leads) => ({
  value: ANOTHER_FIRM,
  label: leads.length > 0 ? "Another firm" : "A firm",
  description: "Its owner gets the lead, and is told",
});

const DIRECT_OPTION = { value: DIRECTLY, label: "Came directly", description: "With no firm" };

/**
 * Who the buyer is and who brings them, for a form's `choice` from useBuyerChoice.
 * `describeVisit` says what becomes of a visit that a lead already has.
 */
export const BuyerFields = ({ form, choice, describeVisit }) => {
  const { isWhole, lookUp, broughtBy, mayBeDirect } = choice;
  return (
    <>
      <FormField
        form={form}
        name="phone"
        label="Buyer's phone"
        hint={isWhole ? undefined : "The firms that have this buyer show once the number is whole."}
        kind="phone"
        autoFocus={form.formState.defaultValues.phone === ""}
        onSubmitEditing={form.submit}
      />
      {isWhole && (
        <QueryState query={lookUp} skeleton={<SkeletonList count={1} />}>
          {({ items: leads }) => (
            <>
              {leads.length === 0 && <Text tone="muted">No firm has this buyer as a lead.</Text>}
              <FormControl
                as={Options}
                form={form}
                name="broughtBy"
                label="Brought by"
                options={[
                  ...leads.map((lead) => leadOption(lead, describeVisit)),
                  otherFirmOption(leads),
                  ...(mayBeDirect ? [DIRECT_OPTION] : []),
                ]}
              />
            </>
          )}
        </QueryState>
      )}
      {broughtBy === ANOTHER_FIRM && (
        <FormControl
          as={PickerField}
          form={form}
          name="partnerId"
          label="Firm"
          searchLabel="Search firms"
          source={FIRM_CHOICES}
        />
      )}
      {[ANOTHER_FIRM, DIRECTLY].includes(broughtBy) && (
        <FormField
          form={form}
          name="name"
          label="Buyer's name"
          kind="name"
          onSubmitEditing={form.submit}
        />
      )}
    </>
  );
};
