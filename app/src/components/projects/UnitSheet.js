import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { formatRupees } from "#rules/money";
import { formatMoment } from "#rules/time";
import { formatFloor, formatUnit } from "#rules/units";
import { useMe } from "../../hooks";
import { useBlock, useBlockList } from "../../hooks/api/blocks";
import { Sheet } from "../../modals";
import { Banner, Button, Details, StatusChip } from "../ui";
import { BlockForm } from "./BlockForm";
import { Countdown } from "./Countdown";
import { blockLook, unitLook } from "./looks";
import { ReleaseSheet } from "./ReleaseSheet";

const UnitPanel = ({ question, blocks, lead, onRelease }) => {
  const { seen: unit, answer, close: onClose } = question;
  const { navigate } = useNavigation();
  const { isStaff, may } = useMe();
  // Staff have no list of their own blocks to look in.
  const asksHolder = isStaff && may("seeBlocks") && unit.state === "blocked";
  const onUnit = useBlockList({ status: "active", unitId: unit.id }, { enabled: asksHolder });
  // Once it has shown a block, the sheet follows that block to its end.
  const listed = (asksHolder ? onUnit : blocks).items.find(({ unitId }) => unitId === unit.id);
  const [blockId, setBlockId] = useState(null);
  if (listed && listed.id !== blockId) setBlockId(listed.id);
  const followed = useBlock(blockId).data;
  const block = listed ?? followed;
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
          block && isStaff && { label: "Held by", value: `${block.memberName}, ${block.firmName}` },
          !block &&
            !canBlock && { label: "State", value: <StatusChip {...unitLook(unit.state)} /> },
        ]}
      />
      {canBlock && (
        <BlockForm {...{ answer, lead, onClose }} heldByFirm={blocks.firstPage?.heldByFirm} />
      )}
      {block && (
        <>
          {block.status === "active" ? (
            <Countdown expiresAt={block.expiresAt} />
          ) : (
            <Banner
              role="alert"
              tone="neutral"
              title={blockLook(block.status).label}
              message={`This block ended ${formatMoment(block.endedAt)}.`}
            />
          )}
          {!isStaff && (
            <Button variant="secondary" title="See your blocks" onPress={leaveFor("Blocks")} />
          )}
          {isStaff && block.status === "active" && (
            <Button variant="secondary" title="Release" onPress={() => onRelease(block)} />
          )}
        </>
      )}
      {may("publish") && (
        <Button
          title="Edit unit"
          icon="edit-2"
          onPress={leaveFor("UnitForm", { unitId: unit.id })}
        />
      )}
    </>
  );
};

/** `question`, from useQuestion, has the unit as it was when tapped: the server judges a race. */
export const UnitSheet = (props) => {
  const { seen: unit, asking, close } = props.question;
  const [releasing, setReleasing] = useState(null);
  const askToRelease = (block) => {
    close();
    setReleasing(block);
  };
  return (
    <>
      <Sheet
        open={Boolean(asking)}
        onClose={close}
        title={unit && formatUnit(unit)}
        subtitle={unit && `${formatFloor(unit.floor)} · ${unit.areaSqft} sq ft`}
      >
        {unit && <UnitPanel key={unit.id} {...props} onRelease={askToRelease} />}
      </Sheet>
      <ReleaseSheet block={releasing} onClose={() => setReleasing(null)} />
    </>
  );
};
