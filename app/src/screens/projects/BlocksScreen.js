import { useState } from "react";
import { BLOCK_HOURS, blocksInUse } from "#rules/blocks";
import { formatUnitOf } from "#rules/units";
import { BlockCard } from "../../components/projects/BlockCard";
import { IndiaTimeNote, PagedList, Screen, Segments } from "../../components/ui";
import { useMe } from "../../hooks";
import { useBlockList, useReleaseBlock } from "../../hooks/api/blocks";
import { ConfirmSheet } from "../../modals";

const VIEWS = [
  { value: "active", label: "Active" },
  { value: "", label: "All" },
];

const BlocksScreen = ({ navigation }) => {
  const { isStaff } = useMe();
  const [status, setStatus] = useState("active");
  const [releasing, setReleasing] = useState(null);
  const blocks = useBlockList({ status });
  const release = useReleaseBlock();
  const held = blocks.firstPage?.heldByFirm;

  return (
    <Screen
      title="Blocks"
      subtitle={held == null ? undefined : blocksInUse(held)}
      scroll={false}
      toolbar={
        <>
          <Segments label="Blocks" options={VIEWS} value={status} onChange={setStatus} />
          <IndiaTimeNote />
        </>
      }
    >
      <PagedList
        cards
        query={blocks}
        renderItem={(block) => <BlockCard block={block} onRelease={setReleasing} />}
        empty={{
          icon: "lock",
          title: status ? "No active blocks" : "No blocks yet",
          message: `A block holds a unit for a lead for ${BLOCK_HOURS} hours.`,
          action: !isStaff && {
            title: "Find a unit",
            onPress: () => navigation.navigate("Projects"),
          },
        }}
      />
      <ConfirmSheet
        open={Boolean(releasing)}
        onClose={() => setReleasing(null)}
        title="Release this block?"
        message={
          releasing && `${formatUnitOf(releasing)} goes back on sale, and anyone can take it.`
        }
        confirmLabel="Release block"
        cancelLabel="Keep it"
        danger
        onConfirm={() => release.run({ seen: releasing })}
      />
    </Screen>
  );
};

export default BlocksScreen;
