import { useState } from "react";
import { BLOCK_HOURS, blocksInUse, describeHolders } from "#rules/blocks";
import { BlockCard } from "../../components/projects/BlockCard";
import { useBlockTable } from "../../components/projects/blockTable";
import { ReleaseSheet } from "../../components/projects/ReleaseSheet";
import { Banner, IndiaTimeNote, PagedList, Screen, Segments } from "../../components/ui";
import { useMe } from "../../hooks";
import { useBlockList } from "../../hooks/api/blocks";

const VIEWS = [
  { value: "active", label: "Active" },
  { value: "", label: "All" },
];

export const BlocksScreen = ({ navigation }) => {
  const { isStaff } = useMe();
  const [status, setStatus] = useState("active");
  const [releasing, setReleasing] = useState(null);
  const blocks = useBlockList({ status });
  const { heldByFirm: held, holders } = blocks.firstPage ?? {};
  // A member sees only their own blocks, though their teammates' count to the limit too.
  const othersHold = holders?.length > blocks.items.filter((one) => one.status === "active").length;

  return (
    <Screen
      title="Blocks"
      subtitle={held == null ? undefined : blocksInUse(held)}
      width="wide"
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
        table={useBlockTable(setReleasing)}
        header={
          othersHold && <Banner title="Your firm's blocks" message={describeHolders(holders)} />
        }
        renderItem={(block) => <BlockCard block={block} onRelease={setReleasing} />}
        empty={{
          icon: "lock",
          title: othersHold
            ? "None of them is yours"
            : status
              ? "No active blocks"
              : "No blocks yet",
          message: `A block holds a unit for a lead for ${BLOCK_HOURS} hours.`,
          action: !isStaff && {
            title: "Find a unit",
            onPress: () => navigation.navigate("Projects"),
          },
        }}
      />
      <ReleaseSheet block={releasing} onClose={() => setReleasing(null)} />
    </Screen>
  );
};
