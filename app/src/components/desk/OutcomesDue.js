import { useState } from "react";
import { View } from "react-native";
import { countOf } from "#rules/text";
import { savedVisit } from "../../hooks/api/visits";
import { Icon, Row, Text } from "../ui";
import { DeskVisits } from "./DeskVisit";

const titleOf = (total) =>
  total === 0
    ? "Earlier visits are all marked"
    : `${countOf(total, "earlier visit needs", "earlier visits need")} an outcome`;

/** Confirmed visits of earlier days that nobody has marked. They stay until someone does. */
export const OutcomesDue = ({ items, total, wide }) => {
  // While it is open, a visit just marked stays where it was, so that a slip can be undone.
  const [seen, setSeen] = useState(null);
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
          <DeskVisits visits={shown} wide={wide} dated />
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
