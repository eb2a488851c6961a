import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { isDoubtful } from "#rules/visits/desk";
import { useNow } from "../../hooks";
import { useDeskActs } from "../../hooks/useDeskActs";
import { ACTIONS } from "./actions";
import { CallOffSheet } from "./CallOffSheet";
import { CheckInSheet } from "./CheckInSheet";
import { DeskContext } from "./deskContext";
import { DoubtsSheet } from "./DoubtsSheet";
import { FeedbackSheet } from "./FeedbackSheet";
import { MoreSheet } from "./MoreSheet";
import { MoveSheet } from "./MoveSheet";
import { NoShowSheet } from "./NoShowSheet";
import { WalkInSheet } from "./WalkInSheet";

const SHEETS = {
  confirm: DoubtsSheet,
  complete: CheckInSheet,
  "here-now": CheckInSheet,
  feedback: FeedbackSheet,
  reject: CallOffSheet,
  cancel: CallOffSheet,
  move: MoveSheet,
  "no-show": NoShowSheet,
  more: MoreSheet,
  "walk-in": WalkInSheet,
};

/**
 * Gives the visits inside it their actions. Its sheets outlive a row that a refresh takes away.
 * `site` is the project at whose desk this is, and `hosts` are names to offer for a tour.
 * `arrivals` counts the buyers received here, and `closings` their sheets, once each has gone.
 */
export const DeskProvider = ({ site, hosts, children }) => {
  const navigation = useNavigation();
  const now = useNow();
  const { act, actAtOnce, many, ...progress } = useDeskActs();
  // `{action, visit}` or `{action, visits, onDone?}`, as they were seen when the sheet opened.
  const [task, setTask] = useState(null);
  const [arrivals, setArrivals] = useState(0);
  const [closings, setClosings] = useState(0);

  const start = (action, visit, options) => {
    const asks = action === "confirm" && isDoubtful(visit);
    if (ACTIONS[action]?.atOnce && !asks) actAtOnce(action, visit);
    else if (action === "reschedule") navigation.navigate("VisitForm", { visitId: visit.id });
    else setTask({ action, visit, ...options });
  };

  const startMany = (action, visits, onDone) => {
    if (action === "confirm" && !visits.some(isDoubtful)) many.fire({ action, visits }, onDone);
    else setTask({ action, visits, onDone });
  };

  const submit = async (details) => {
    const { action, visit, visits, onDone } = task;
    if (visits) return many.run({ action, visits, ...details }).then(onDone);
    try {
      await act(action === "here-now" ? "complete" : action, visit, details);
    } catch (error) {
      const { current } = error.details ?? {};
      // The sheet keeps what was typed, and a second try acts on the visit as it now shows.
      if (current) setTask((open) => (open === task ? { ...task, visit: current } : open));
      throw error;
    }
  };

  return (
    <DeskContext
      value={{ now, start, startMany, sendingMany: many.pending, arrivals, closings, ...progress }}
    >
      {children}
      {Object.entries(SHEETS).map(([action, ActionSheet]) => (
        <TaskSheet
          key={action}
          as={ActionSheet}
          task={task?.action === action ? task : null}
          {...{ site, hosts, now }}
          onSubmit={submit}
          onArrival={() => setArrivals((count) => count + 1)}
          onClose={() => setTask((open) => (open?.action === action ? null : open))}
          onClosed={() => setClosings((count) => count + 1)}
        />
      ))}
    </DeskContext>
  );
};

/** Keeps a sheet's task while it slides away. */
const TaskSheet = ({ as: ActionSheet, task, ...props }) => {
  const [last, setLast] = useState(task);
  if (task && task !== last) setLast(task);
  return last && <ActionSheet open={task !== null} {...last} {...props} />;
};
