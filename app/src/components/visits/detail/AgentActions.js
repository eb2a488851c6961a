import { useState } from "react";
import { View } from "react-native";
import { formatMoment } from "#rules/time";
import { actionRefusal, changeDeadline, isChangeable } from "#rules/visits/actions";
import { Banner, Row, Section } from "../../ui";
import { PartyStepper } from "../PartyStepper";
import { useMe } from "../../../hooks";
import { useVisitAction } from "../../../hooks/useVisits";
import { ConfirmSheet, ReasonSheet } from "../../../modals";

const CANCEL_REASONS = ["Buyer can't come", "Buyer lost interest", "Booked by mistake"];

export const TooLateNotice = ({ visit, now }) => {
  const refusal = actionRefusal("cancel", visit, { role: useMe().member.role, now });
  return (
    refusal?.code === "too_late" && <Banner tone="neutral" icon="lock" message={refusal.message} />
  );
};

/** The changes that an agent can make besides the time, until the cut-off. */
export const AgentChanges = ({ visit, now }) => {
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const [attendees, setAttendees] = useState(visit.attendees);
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
              onPress={() => {
                setAttendees(visit.attendees);
                setSheet("attendees");
              }}
            />
            <Row
              icon="x-circle"
              tone="danger"
              title="Cancel visit"
              divider={false}
              onPress={() => setSheet("cancel")}
            />
          </View>
        </Section>
      )}
      <ConfirmSheet
        open={sheet === "attendees"}
        onClose={close}
        title="Change attendees"
        message="The time stays as it is."
        confirmLabel="Save"
        disabled={attendees === visit.attendees}
        onConfirm={() => resize.run({ visit, scheduledAt: visit.scheduledAt, attendees })}
      >
        <PartyStepper value={attendees} onChange={setAttendees} />
      </ConfirmSheet>
      <ReasonSheet
        open={sheet === "cancel"}
        onClose={close}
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
