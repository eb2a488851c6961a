import { useNavigation } from "@react-navigation/native";
import { formatRupeesShort } from "#rules/money";
import { formatMoment } from "#rules/time";
import { formatUnitOf } from "#rules/units";
import { useMe } from "../../hooks";
import { Button, Lines, StatusChip } from "../ui";
import { Countdown } from "./Countdown";
import { blockLook } from "./looks";

const isActive = ({ status }) => status === "active";

export const useBlockTable = (onRelease) => {
  const { navigate } = useNavigation();
  const { isStaff } = useMe();
  return {
    label: "Blocks",
    actionOf: ({ leadId }) => ({ onPress: () => navigate("LeadDetail", { leadId }) }),
    columns: [
      { title: "For", cell: (block) => block.leadName },
      {
        title: "Unit",
        flex: 1.2,
        cell: (block) => <Lines title={formatUnitOf(block)} note={block.projectName} />,
      },
      { title: "Price", flex: 0.6, roomy: true, cell: (block) => formatRupeesShort(block.price) },
      {
        title: "Held by",
        cell: (block) => <Lines title={block.memberName} note={isStaff && block.firmName} />,
      },
      {
        title: "Ends",
        flex: 1.3,
        cell: (block) =>
          isActive(block) ? (
            <Countdown brief expiresAt={block.expiresAt} />
          ) : (
            formatMoment(block.endedAt)
          ),
      },
      {
        title: "Status",
        flex: 0.8,
        cell: (block) => <StatusChip {...blockLook(block.status)} />,
      },
      {
        title: "Action",
        flex: 0.9,
        cell: (block) =>
          isActive(block) && (
            <Button
              small
              variant="secondary"
              title="Release"
              label={`Release ${formatUnitOf(block)}`}
              onPress={() => onRelease(block)}
            />
          ),
      },
    ],
  };
};
