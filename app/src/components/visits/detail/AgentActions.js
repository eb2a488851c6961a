import { useState } from "react";
import { View } from "react-native";
import { formatMoment } from "#rules/time";
import { actionProblem, changeDeadline, isChangeable } from "#rules/visits/actions";
import { Banner, Row, Section } from "../../ui";
import { PartyStepper } from "../PartyStepper";
import { useMe, useQuestion } from "../../../hooks";
import { useVisitAction } from "../../../hooks/api/visits";
import { ConfirmSheet, ReasonSheet } from "../../../modals";

const CANCEL_REASONS = ["Buyer can't come", "Buyer lost interest", "Booked by mistake"];

export const TooLateNotice = ({ visit, now }) => {
  const problem = actionProblem("cancel", visit, { role: useMe().member.role, now });
  return (
    problem?.code === "too_late" && <Banner tone="neutral" icon="lock" message={problem.message} />
  );
};

/** The changes that an agent can make besides the time, until the cut-off. */
export const AgentChanges = ({ visit, now }) => {
  const { asking, seen, ask, answer, close } = useQuestion(visit);
  const [attendees, setAttendees] = useState(visit.attendees);
  const cancel = useVisitAction("Visit cancelled");
  const resize = useVisitAction("Attendees changed");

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
                ask("attendees");
              }}
            />
            <Row
              icon="x-circle"
              tone="danger"
              title="Cancel visit"
              divider={false}
              onPress={() => ask("cancel")}
            />
          </View>
        </Section>
      )}
      <ConfirmSheet
        open={asking === "attendees"}
        onClose={close}
        title="Change attendees"
        message="The time stays as it is."
        confirmLabel="Save"
        disabled={attendees === seen.attendees}
        onConfirm={() =>
          answer(resize, { action: "reschedule", scheduledAt: seen.scheduledAt, attendees })
        }
      >
        <PartyStepper value={attendees} onChange={setAttendees} />
      </ConfirmSheet>
      <ReasonSheet
        open={asking === "cancel"}
        onClose={close}
        title="Cancel this visit?"
        message="Its place is freed, and the site desk is told."
        presets={CANCEL_REASONS}
        confirmLabel="Cancel visit"
        optional
        danger
        onConfirm={(reason) => answer(cancel, { action: "cancel", reason })}
      />
    </>
  );
};
