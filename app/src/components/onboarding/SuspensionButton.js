import { canReinstate, canSuspend } from "#rules/partners/submissions";
import { useQuestion } from "../../hooks";
import { useReinstateFirm, useSuspendFirm } from "../../hooks/api/firms";
import { ConfirmSheet, ReasonSheet } from "../../modals";
import { Button } from "../ui";

const SUSPENSION_REASONS = [
  "The RERA registration was revoked.",
  "A buyer's complaint is being looked into.",
  "The partner agreement has ended.",
];

/** Suspend or Reinstate, whichever this firm allows. */
export const SuspensionButton = ({ firm }) => {
  const { asking, ask, answer, close } = useQuestion(firm);
  const suspend = useSuspendFirm();
  const reinstate = useReinstateFirm();

  return (
    <>
      {canSuspend(firm) && (
        <Button
          variant="secondary"
          icon="slash"
          title="Suspend firm"
          onPress={() => ask("suspend")}
        />
      )}
      {canReinstate(firm) && (
        <Button
          variant="soft"
          icon="rotate-ccw"
          title="Reinstate firm"
          onPress={() => ask("reinstate")}
        />
      )}
      <ReasonSheet
        open={asking === "suspend"}
        onClose={close}
        title={`Suspend ${firm.firmName}?`}
        message="Its owner and team are shut out at once. Their leads and visits stay."
        presets={SUSPENSION_REASONS}
        confirmLabel="Suspend"
        danger
        onConfirm={(reason) => answer(suspend, { reason })}
      />
      <ConfirmSheet
        open={asking === "reinstate"}
        onClose={close}
        title={`Reinstate ${firm.firmName}?`}
        message={
          firm.reraExpired
            ? "Its RERA registration has expired, so it stays suspended until a renewal is approved."
            : "Its owner and team can work again at once."
        }
        confirmLabel="Reinstate"
        onConfirm={() => answer(reinstate)}
      />
    </>
  );
};
