import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { formatPhone } from "#rules/phone";
import { useNow } from "../../hooks";
import { ACTIONS } from "./actions";
import { CallOffSheet } from "./CallOffSheet";
import { CheckInSheet } from "./CheckInSheet";
import { DeskContext } from "./deskContext";
import { MoreSheet } from "./MoreSheet";
import { useDeskActs } from "../../hooks/useDeskActs";
import { WalkInSheet } from "./WalkInSheet";

const SHEETS = {
  complete: CheckInSheet,
  reject: CallOffSheet,
  cancel: CallOffSheet,
  more: MoreSheet,
  "walk-in": WalkInSheet,
};

/** Gives the visits inside it their actions. Its sheets outlive a row that a refresh takes away. */
export const DeskProvider = ({ children }) => {
  const navigation = useNavigation();
  const now = useNow();
  const { act, actAtOnce, ...progress } = useDeskActs();
  // `{action, visit}`, with the visit as it was seen when the sheet opened.
  const [task, setTask] = useState(null);

  const start = (action, visit, options) => {
    if (ACTIONS[action]?.atOnce) actAtOnce(action, visit);
    else if (action === "reschedule") navigation.navigate("VisitForm", { visitId: visit.id });
    else setTask({ action, visit, ...options });
  };

  const submit = async (details) => {
    const { action, visit } = task;
    try {
      await act(action, visit, details);
    } catch (error) {
      const { current } = error.details ?? {};
      // The sheet keeps what was typed, and a second try acts on the visit as it now shows.
      if (current) setTask((open) => (open === task ? { ...task, visit: current } : open));
      throw error;
    }
  };

  const openWalkIn = (project, phone = "") => setTask({ action: "walk-in", project, phone });
  const openEarlyArrival = ({ projectId: id, projectName: name, leadPhone }) =>
    openWalkIn({ id, name }, formatPhone(leadPhone));

  return (
    <DeskContext value={{ now, start, openWalkIn, openEarlyArrival, ...progress }}>
      {children}
      {Object.entries(SHEETS).map(([action, ActionSheet]) => (
        <TaskSheet
          key={action}
          as={ActionSheet}
          task={task?.action === action ? task : null}
          onSubmit={submit}
          onClose={() => setTask((open) => (open?.action === action ? null : open))}
        />
      ))}
    </DeskContext>
  );
};

/** Keeps a sheet's task while it slides away. */
const TaskSheet = ({ as: ActionSheet, task, ...handlers }) => {
  const [last, setLast] = useState(task);
  if (task && task !== last) setLast(task);
  return last && <ActionSheet open={task !== null} {...last} {...handlers} />;
};
