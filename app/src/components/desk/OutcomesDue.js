import { useState } from "react";
import { View } from "react-native";
import { countOf } from "#rules/text";
import { useSelectAll } from "../../hooks/api/desk";
import { savedVisit } from "../../hooks/api/visits";
import { Button, Icon, Row, Text } from "../ui";
import { DeskVisits } from "./DeskVisit";

const FEW = 10;

const titleOf = (total) =>
  total === 0
    ? "Earlier visits are all marked"
    : `${countOf(total, "earlier visit needs", "earlier visits need")} an outcome`;

const Elsewhere = ({ projects, onChoose }) =>
  projects.map(({ id, name, outcomeDue }) => (
    <View key={id} className="rounded-2xl bg-fill px-4">
      <Row
        title={`${name}: ${titleOf(outcomeDue)}`}
        divider={false}
        onPress={() => onChoose({ id, name })}
      />
    </View>
  ));

const AtThisSite = ({ day, wide, startsOpen, onSelect }) => {
  const { items, total } = day.outcomeDue;
  const selectAll = useSelectAll("outcome-due", day.project.id, onSelect);
  // While it is open, a visit just marked stays where it was, so that a slip can be undone.
  const [seen, setSeen] = useState(startsOpen ? items : null);
  const open = seen !== null;
  const unseen = open ? items.filter((visit) => !seen.some(({ id }) => id === visit.id)) : [];
  if (unseen.length > 0) setSeen([...seen, ...unseen]);
  const shown = (seen ?? []).flatMap((visit) => {
    const saved = savedVisit(visit.id);
    return items.find(({ id }) => id === visit.id) ?? (saved?.version > visit.version ? saved : []);
  });
  if (total === 0 && shown.length === 0) return null;

  return (
    <View className="overflow-hidden rounded-2xl border border-warning-tint">
      <View className="bg-warning-tint px-4">
        <Row
          aria-expanded={open}
          icon={wide ? "alert-triangle" : undefined}
          tone="warning"
          title={titleOf(total)}
          right={<Icon name={open ? "chevron-up" : "chevron-down"} tone="warning" />}
          chevron={false}
          divider={false}
          onPress={() => setSeen(open ? null : items)}
        />
      </View>
      {open && (
        <View className="px-4">
          {total > 1 && (
            <Button
              small
              variant="ghost"
              className="-mr-4 self-end"
              title={`Select all ${total}`}
              loading={selectAll.pending}
              onPress={selectAll.run}
            />
          )}
          <DeskVisits visits={shown} few={FEW} wide={wide} dated selectable />
          {total > items.length && (
            <Text variant="small" tone="muted" className="pb-3">
              These are the latest {items.length}. Older ones follow as you mark these.
            </Text>
          )}
        </View>
      )}
    </View>
  );
};

/**
 * Confirmed visits of earlier days that nobody has marked. They stay until someone does. Home counts
 * those of every project, so when it `startsOpen` from there, the other projects are named too.
 */
export const OutcomesDue = ({ onChooseProject, ...props }) => {
  const { day, startsOpen } = props;
  const others = day.projects.filter(
    ({ id, outcomeDue }) => id !== day.project.id && outcomeDue > 0,
  );
  return (
    <>
      {startsOpen && <Elsewhere projects={others} onChoose={onChooseProject} />}
      <AtThisSite {...props} />
    </>
  );
};
