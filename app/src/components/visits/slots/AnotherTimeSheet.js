import { useState } from "react";
import { atIndiaTime, formatDate } from "#rules/time";
import { parseTypedTime } from "#rules/visits/typed-time";
import { Sheet } from "../../../modals";
import { Button, Field } from "../../ui";
import { NearestSlots } from "./NearestSlots";

const TimeForm = ({ date, problemOf, onPick }) => {
  const [typed, setTyped] = useState("");
  const [problem, setProblem] = useState(null);

  const check = () => {
    const { clock, error } = parseTypedTime(typed);
    if (error) return setProblem({ message: error });
    const startsAt = atIndiaTime(date, clock);
    const found = problemOf(startsAt);
    return found ? setProblem(found) : onPick(startsAt);
  };

  return (
    <>
      <Field
        label="Time"
        hint="Such as 4:30 pm or 16:30, in India time."
        error={problem?.message}
        value={typed}
        disposable
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(text) => {
          setTyped(text);
          setProblem(null);
        }}
        onSubmitEditing={check}
      />
      {problem?.nearest && <NearestSlots nearest={problem.nearest} date={date} onPick={onPick} />}
      <Button title="Use this time" onPress={check} />
    </>
  );
};

/** Takes a typed time on `date`, and answers with the rule that it breaks. */
export const AnotherTimeSheet = ({ open, onClose, date, problemOf, onChange }) => (
  <Sheet
    open={open}
    onClose={onClose}
    title="Another time"
    subtitle={formatDate(date, "EEEE d MMMM")}
  >
    <TimeForm
      date={date}
      problemOf={problemOf}
      onPick={(startsAt) => {
        onChange(startsAt);
        onClose();
      }}
    />
  </Sheet>
);
