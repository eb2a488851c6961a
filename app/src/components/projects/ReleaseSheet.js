import { formatUnitOf } from "#rules/units";
import { useMe } from "../../hooks";
import { useReleaseBlock } from "../../hooks/api/blocks";
import { ConfirmSheet, ReasonSheet } from "../../modals";

const REASONS = ["The unit is no longer for sale", "The firm asked for it", "Blocked by mistake"];

/** Open while there is a `block`. Staff give a reason, which the firm is told. */
export const ReleaseSheet = ({ block, onClose }) => {
  const { isStaff } = useMe();
  const release = useReleaseBlock();
  const outcome = block && `${formatUnitOf(block)} goes back on sale, and anyone can take it.`;
  const sheet = {
    open: Boolean(block),
    onClose,
    title: "Release this block?",
    confirmLabel: "Release block",
    danger: true,
  };
  return isStaff ? (
    <ReasonSheet
      {...sheet}
      message={block && `${outcome} ${block.memberName} sees your reason.`}
      presets={REASONS}
      onConfirm={(reason) => release.run({ seen: block, reason })}
    />
  ) : (
    <ConfirmSheet
      {...sheet}
      message={outcome}
      cancelLabel="Keep it"
      onConfirm={() => release.run({ seen: block })}
    />
  );
};
