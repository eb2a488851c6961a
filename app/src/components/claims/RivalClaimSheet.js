import { useNavigation } from "@react-navigation/native";
import { useBuyerRecord } from "../../hooks/api/claims";
import { ReasonSheet } from "../../modals";
import { Banner, Button, QueryState, SkeletonList } from "../ui";
import { RecordEntries } from "./RecordEntries";

const Arrivals = ({ buyer }) => (
  <QueryState query={useBuyerRecord(buyer)} skeleton={<SkeletonList count={1} />}>
    {({ entries }) => <RecordEntries entries={entries.filter(({ kind }) => kind === "arrival")} />}
  </QueryState>
);

/** Opens on the `stop` that a booking met: its `rival_claim` refusal. */
export const RivalClaimSheet = ({ stop, open, onClose, onConfirm }) => {
  const navigation = useNavigation();
  if (!stop) return null;
  const { projectId, phone } = stop.details;
  const openRecord = () => {
    onClose();
    navigation.navigate("BuyerRecord", { projectId, phone });
  };
  return (
    <ReasonSheet
      {...{ open, onClose, onConfirm }}
      title="This firm did not come first"
      label="Why it gets the commission"
      hint="This is kept in the buyer's record. Only staff see it."
      confirmLabel="Confirm anyway"
      danger
    >
      <Banner tone="warning" message={stop.message} />
      <Arrivals buyer={{ projectId, phone }} />
      <Button
        small
        variant="secondary"
        icon="list"
        title="Open the whole record"
        onPress={openRecord}
      />
    </ReasonSheet>
  );
};
