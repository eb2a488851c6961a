import { useState } from "react";
import { isOpen } from "#rules/visits/actions";
import { ANSWERS } from "#rules/visits/pass";
import { Button, Chips, Section } from "../../ui";
import { useQuestion } from "../../../hooks";
import { useHeadsUp } from "../../../hooks/api/passes";
import { ConfirmSheet } from "../../../modals";

const ANSWER_OPTIONS = Object.entries(ANSWERS).map(([value, { label }]) => ({ value, label }));
const DELAYS = [10, 20, 30, 45, 60, 90].map((value) => ({ value, label: `${value} min` }));

/** Passes on what the buyer said. It is open in the last hour too, since it changes nothing. */
export const GiveHeadsUp = ({ visit, now }) => {
  const { asking, ask, answer: send, close } = useQuestion(visit);
  const [{ answer, minutes }, setChosen] = useState({});
  const headsUp = useHeadsUp();

  const open = () => {
    setChosen({});
    ask("heads-up");
  };

  return (
    <>
      {isOpen(visit, now) && (
        <Button variant="secondary" icon="message-circle" title="Give a heads-up" onPress={open} />
      )}
      <ConfirmSheet
        open={asking === "heads-up"}
        onClose={close}
        title="Is the buyer coming?"
        message="The site desk sees this. The visit keeps its time."
        confirmLabel="Tell the desk"
        disabled={!answer}
        onConfirm={() => send(headsUp, { answer, minutes })}
      >
        <Chips
          wrap
          label="Answer"
          options={ANSWER_OPTIONS}
          value={answer}
          onChange={(value) => setChosen({ answer: value })}
        />
        {answer === "late" && (
          <Section title="How late?" caption="If you know">
            <Chips
              wrap
              label="How late"
              options={DELAYS}
              value={minutes}
              onChange={(value) => setChosen({ answer, minutes: value })}
            />
          </Section>
        )}
      </ConfirmSheet>
    </>
  );
};
