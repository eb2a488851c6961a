import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { formatMoment } from "#rules/time";
import {
  actionRefusal,
  changeDeadline,
  fellThrough,
  isChangeable,
  isOpen,
} from "#rules/visits/actions";
import { Banner, Button, Row, Section } from "../../../components/ui";
import { PartyStepper } from "../../../components/visits/PartyStepper";
import { useMe } from "../../../hooks";
import { useVisitAction } from "../../../hooks/useVisits";
import { ConfirmSheet, ReasonSheet } from "../../../modals";
import { CallDeskButton } from "./CallDeskButton";

const CANCEL_REASONS = ["Buyer can't come", "Buyer lost interest", "Booked by mistake"];

const useRefusal = (visit, now) =>
  actionRefusal("cancel", visit, { role: useMe().member.role, now });

/** The one thing that an agent most likely wants next. Not for a visit that has none. */
export const AgentNextStep = ({ visit, now }) => {
  const navigation = useNavigation();
  const refusal = useRefusal(visit, now);
  const openForm = (params) => () => navigation.navigate("VisitForm", params);
  if (!refusal) return <Button title="Reschedule" onPress={openForm({ visitId: visit.id })} />;
  if (!fellThrough(visit)) return <CallDeskButton visit={visit} />;
  const { leadId, projectId } = visit;
  return <Button title="Book again" onPress={openForm({ leadId, projectId })} />;
};

export const hasNextStep = (visit, now) =>
  isChangeable(visit, now) ||
  fellThrough(visit) ||
  (isOpen(visit, now) && Boolean(visit.deskPhone));

export const TooLateNotice = ({ visit, now }) => {
  const refusal = useRefusal(visit, now);
  return (
    refusal?.code === "too_late" && <Banner tone="neutral" icon="lock" message={refusal.message} />
  );
};

/** The changes that an agent can make besides the time, until the cut-off. */
export const AgentChanges = ({ visit, now }) => {
  const [cancelling, setCancelling] = useState(false);
  const [attendees, setAttendees] = useState(null);
  const cancel = useVisitAction("cancel", "Visit cancelled");
  const resize = useVisitAction("reschedule", "Attendees changed");

  return (
    <>
      {isChangeable(visit, now) && (
        <Section title="Make a change" caption={`Until ${formatMoment(changeDeadline(visit))}`}>
          <View>
            <Row
              icon="users"
              title="Change attendees"
              onPress={() => setAttendees(visit.attendees)}
            />
            <Row
              icon="x-circle"
              tone="danger"
              title="Cancel visit"
              divider={false}
              onPress={() => setCancelling(true)}
            />
          </View>
        </Section>
      )}
      <ConfirmSheet
        open={attendees !== null}
        onClose={() => setAttendees(null)}
        title="Change attendees"
        message="The time stays as it is."
        confirmLabel="Save"
        onConfirm={() => resize.run({ visit, scheduledAt: visit.scheduledAt, attendees })}
      >
        <PartyStepper value={attendees} onChange={setAttendees} />
      </ConfirmSheet>
      <ReasonSheet
        open={cancelling}
        onClose={() => setCancelling(false)}
        title="Cancel this visit?"
        message="Its place is freed, and the site desk is told."
        presets={CANCEL_REASONS}
        confirmLabel="Cancel visit"
        optional
        danger
        onConfirm={(reason) => cancel.run({ visit, reason })}
      />
    </>
  );
};
