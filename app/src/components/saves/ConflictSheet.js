import { useState } from "react";
import { View } from "react-native";
import { sameValue } from "#rules/changes";
import { Sheet } from "../../modals";
import { Button, FieldFrame, Icon, Row } from "../ui";

const SIDES = { mine: "Yours", theirs: "Theirs, saved now" };

const Choices = ({ conflicts, choose, fields }) => {
  const [chosen, setChosen] = useState({});
  const isDecided = conflicts.every(({ field }) => chosen[field]);
  const values = () =>
    Object.fromEntries(conflicts.map((one) => [one.field, one[chosen[one.field]]]));

  return (
    <>
      {conflicts.map(({ field, dates, ...sides }) => {
        const { label, format = String } = fields[field];
        return (
          <FieldFrame key={field} label={label}>
            <View role="radiogroup" aria-label={label}>
              {Object.entries(SIDES).map(([side, whose]) => (
                <Row
                  key={side}
                  role="radio"
                  aria-checked={chosen[field] === side}
                  title={sameValue(sides[side], null) ? "Empty" : format(sides[side], dates)}
                  subtitle={whose}
                  chevron={false}
                  right={
                    <Icon
                      name={chosen[field] === side ? "check-circle" : "circle"}
                      tone={chosen[field] === side ? "success" : "neutral"}
                    />
                  }
                  onPress={() => setChosen({ ...chosen, [field]: side })}
                />
              ))}
            </View>
          </FieldFrame>
        );
      })}
      <Button
        title="Save with this choice"
        disabled={!isDecided}
        onPress={() => choose(values())}
      />
    </>
  );
};

/** Asks which value stands, for an `edit` from useEdit. `fields` has each one's `{label, format?}`. */
export const ConflictSheet = ({ edit: { conflict }, fields }) => (
  <Sheet
    open={conflict !== null}
    onClose={() => conflict?.giveUp()}
    title="Someone else changed this too"
    subtitle="Choose which to keep. Your other changes, and theirs, both stand."
  >
    {conflict && <Choices {...conflict} fields={fields} />}
  </Sheet>
);
