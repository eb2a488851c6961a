import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { formatRupees } from "#rules/money";
import { formatFloor, formatUnit } from "#rules/units";
import { useMe } from "../../hooks";
import { Sheet } from "../../modals";
import { Button, Details, StatusChip } from "../ui";
import { BlockForm } from "./BlockForm";
import { Countdown } from "./Countdown";
import { unitLook } from "./looks";

const UnitPanel = ({ unit, blocks, lead, onClose }) => {
  const { navigate } = useNavigation();
  const { isStaff } = useMe();
  const [made, setMade] = useState(null);
  const block = made ?? blocks.items.find(({ unitId }) => unitId === unit.id);
  const canBlock = !isStaff && !block && unit.state === "available";
  const leaveFor = (screen, params) => () => {
    onClose();
    navigate(screen, params);
  };

  return (
    <>
      <Details
        items={[
          { label: "Price", value: formatRupees(unit.price), strong: true },
          block && { label: "Blocked for", value: block.leadName },
          !block &&
            !canBlock && { label: "State", value: <StatusChip {...unitLook(unit.state)} /> },
        ]}
      />
      {canBlock && (
        <BlockForm
          {...{ unit, lead, onClose }}
          heldByFirm={blocks.firstPage?.heldByFirm}
          onBlocked={setMade}
        />
      )}
      {block && (
        <>
          <Countdown expiresAt={block.expiresAt} />
          <Button variant="secondary" title="See your blocks" onPress={leaveFor("Blocks")} />
        </>
      )}
      {isStaff && (
        <Button
          title="Edit unit"
          icon="edit-2"
          onPress={leaveFor("UnitForm", { unitId: unit.id })}
        />
      )}
    </>
  );
};

/** Open while there is a `unit`, which is as it was when tapped: the server judges a race. */
export const UnitSheet = (props) => {
  const { unit, onClose } = props;
  return (
    <Sheet
      open={Boolean(unit)}
      onClose={onClose}
      title={unit && formatUnit(unit)}
      subtitle={unit && `${formatFloor(unit.floor)} · ${unit.areaSqft} sq ft`}
    >
      {unit && <UnitPanel key={unit.id} {...props} />}
    </Sheet>
  );
};
