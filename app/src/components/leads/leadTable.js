import { useMemo } from "react";
import { View } from "react-native";
import { assignProblem } from "#rules/leads";
import { formatRupeesShort } from "#rules/money";
import { formatPhone } from "#rules/phone";
import { formatDate, indiaDate } from "#rules/time";
import { useMe } from "../../hooks";
import { Lines, Tick } from "../ui";
import { LeadStatusChip, QueuedChip } from "./LeadStatusChip";

// An item is a lead, or an entry of the queue of unsent ones, which holds its `lead`.
const fieldsOf = (item) => item.lead ?? item;

/** While an owner has `chosen` leads to assign, the rows are checkboxes. */
export const useLeadTable = ({ chosen, onPress }) => {
  const { isOwner } = useMe();
  return useMemo(() => {
    const canTick = (item) => chosen && !item.lead && !assignProblem(item);
    const asCheckbox = (item) => ({
      role: "checkbox",
      "aria-checked": chosen.includes(item.id),
      disabled: !canTick(item),
    });
    return {
      label: "Leads",
      actionOf: (item) => ({
        onPress: () => onPress(item),
        ...(chosen && !item.lead && asCheckbox(item)),
      }),
      columns: [
        {
          title: "Name",
          flex: 1.5,
          cell: (item) => (
            <View className="flex-row items-center gap-3">
              {canTick(item) && <Tick checked={chosen.includes(item.id)} />}
              <Lines title={fieldsOf(item).name} note={item.refusal?.message} tone="danger" />
            </View>
          ),
        },
        { title: "Phone", flex: 1.3, cell: (item) => formatPhone(fieldsOf(item).phone) },
        { title: "Project", flex: 1.3, cell: (item) => item.projectName },
        {
          title: "Budget",
          flex: 0.7,
          roomy: true,
          cell: (item) => fieldsOf(item).budget && formatRupeesShort(fieldsOf(item).budget),
        },
        isOwner && { title: "Agent", cell: (item) => item.ownerName },
        {
          title: "Updated",
          flex: 0.9,
          roomy: true,
          cell: ({ updatedAt }) => updatedAt && formatDate(indiaDate(updatedAt)),
        },
        {
          title: "Status",
          flex: 1.2,
          cell: (item) =>
            item.lead ? <QueuedChip state={item.state} /> : <LeadStatusChip lead={item} />,
        },
      ],
    };
  }, [chosen, onPress, isOwner]);
};
