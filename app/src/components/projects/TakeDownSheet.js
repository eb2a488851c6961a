import { useAction } from "../../hooks";
import { ConfirmSheet } from "../../modals";

/** Asks before staff remove `record`, one of the list at `path`. It is open while there is one. */
export const TakeDownSheet = ({ path, record, onClose, onDone }) => {
  const takeDown = useAction(({ id }) => `${path}/${id}/take-down`, {
    body: () => ({}),
    success: "Taken down",
  });
  return (
    <ConfirmSheet
      open={Boolean(record)}
      onClose={onClose}
      title="Take this down?"
      message={`Partners will no longer see “${record?.title}”. This cannot be undone.`}
      confirmLabel="Take down"
      danger
      onConfirm={() => takeDown.run(record).then(onDone)}
    />
  );
};
