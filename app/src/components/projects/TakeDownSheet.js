import { useTakeDown } from "../../hooks/api/publishing";
import { ConfirmSheet } from "../../modals";

/** Asks before staff remove `record`, one of a published `kind`. It is open while there is one. */
export const TakeDownSheet = ({ kind, record, onClose, onDone }) => {
  const takeDown = useTakeDown(kind);
  return (
    <ConfirmSheet
      open={Boolean(record)}
      onClose={onClose}
      title="Take this down?"
      message={`Partners will no longer see “${record?.title}”. This cannot be undone.`}
      confirmLabel="Take down"
      danger
      onConfirm={() => takeDown.run({ seen: record }).then(onDone)}
    />
  );
};
