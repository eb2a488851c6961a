import { useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { countOf } from "#rules/text";
import { arrangeDay, countByFilter, visitsUnder } from "#rules/visits/desk";
import { useSelection } from "../../hooks/useSelection";
import { Banner, Button, Chips, IndiaTimeNote, PagedList } from "../ui";
import { BulkButtons } from "./BulkButtons";
import { useDesk } from "./deskContext";
import { DeskVisit } from "./DeskVisit";
import { OutcomesDue } from "./OutcomesDue";
import { Selectable, isSelectable } from "./Selection";
import { SlotHeading } from "./SlotHeading";

const FILTERS = {
  all: "Booked",
  on_site: "On site",
  expected: "To come",
  late: "Late",
  completed: "Checked in",
  no_show: "No-show",
  cancelled: "Cancelled",
};

const NO_DAY = { slots: [], outcomeDue: { items: [] } };

const emptyOf = (day, counts, filter) => {
  if (day.closure) return { icon: "moon", tone: "neutral", title: "Closed", message: day.closure };
  if (counts.all === 0) {
    const message = "If a buyer comes without a booking, record a walk-in.";
    return { icon: "calendar", title: "No visits on this day", message };
  }
  if (filter === "all") return { icon: "check", title: "Every visit has its outcome" };
  return { icon: "filter", tone: "neutral", title: `Nobody under “${FILTERS[filter]}”` };
};

// A slot can hold a hundred visits, so each is a row of the list, and draws its part of the frame.
const linesOf = (slots) =>
  slots.some((slot) => slot.visits.length > 0)
    ? slots.flatMap((slot) => [
        { id: slot.startsAt, slot },
        ...slot.visits.map((visit, index) => ({
          id: visit.id,
          visit,
          frame: `${index === 0 ? "rounded-t-2xl border-t" : ""} ${visit === slot.visits.at(-1) ? "mb-4 rounded-b-2xl" : ""}`,
        })),
      ])
    : [];

const typeOf = ({ item }) => (item.slot ? "slot" : "visit");

const Earlier = ({ earlier, overdue, shown, onChange }) => (
  <Button
    small
    variant="ghost"
    className="-ml-4 shrink"
    icon={shown ? "chevron-up" : "chevron-down"}
    title={
      shown ? "Hide earlier" : `${earlier} earlier${overdue > 0 ? `, ${overdue} not here` : ""}`
    }
    label={`${shown ? "Hide" : "Show"} ${countOf(earlier, "earlier visit")}`}
    onPress={() => onChange(!shown)}
  />
);

/**
 * A project's day, slot by slot, under `header`. `query.data` is missing until it has loaded.
 * `due` are OutcomesDue's props.
 */
export const DayList = ({ query, header, wide, due }) => {
  const { now } = useDesk();
  const [filter, setFilter] = useState("all");
  const [showEarlier, setShowEarlier] = useState(false);
  const day = query.data;
  const { slots, outcomeDue, date } = day ?? NO_DAY;

  const { lines, counts, awaited, ...folded } = useMemo(() => {
    const { rows, ...rest } = arrangeDay({ date, slots }, now, { filter, showEarlier });
    return {
      ...rest,
      lines: linesOf(rows),
      counts: countByFilter(slots, now),
      awaited: visitsUnder(filter, slots, now).filter(isSelectable),
    };
  }, [date, slots, now, filter, showEarlier]);
  const selection = useSelection([...slots.flatMap((slot) => slot.visits), ...outcomeDue.items]);

  const filters = Object.entries(FILTERS)
    .map(([value, label]) => ({ value, label, count: counts[value] }))
    .filter(({ value, count }) => count > 0 || value === filter || value === "all");
  // Ticks must not linger on rows that the new filter hides.
  const chooseFilter = (value) => {
    selection.clear();
    setFilter(value);
  };

  const renderLine = useCallback(
    ({ slot, visit, frame }) =>
      slot ? (
        <SlotHeading slot={slot} />
      ) : (
        <View className={`border-x border-b border-line px-4 ${frame}`}>
          <DeskVisit visit={visit} wide={wide} selectable />
        </View>
      ),
    [wide],
  );

  return (
    <Selectable selection={selection}>
      <PagedList
        query={query}
        items={lines}
        renderItem={renderLine}
        getItemType={typeOf}
        empty={day && emptyOf(day, counts, filter)}
        header={
          <>
            {header}
            <IndiaTimeNote />
            {day && <OutcomesDue {...due} {...{ day, wide }} onSelect={selection.select} />}
            {day?.closure && lines.length > 0 && (
              <Banner tone="warning" message={day.closure}>
                <View className="items-start pt-1">
                  <BulkButtons visits={awaited} actions={["move", "cancel"]} about="this day" />
                </View>
              </Banner>
            )}
            {filters.length > 1 && (
              <View className={wide ? "-my-1 flex-row items-center gap-8" : "-mb-3 -mt-1"}>
                <View className={wide ? "flex-1" : ""}>
                  <Chips label="Show" options={filters} value={filter} onChange={chooseFilter} />
                </View>
                <View className="flex-row items-center">
                  {folded.earlier > 0 && (
                    <Earlier {...folded} shown={showEarlier} onChange={setShowEarlier} />
                  )}
                  {awaited.length > 1 && (
                    <Button
                      small
                      variant="ghost"
                      className="-mr-4 ml-auto"
                      title="Select all"
                      onPress={() => {
                        selection.select(awaited);
                        if (folded.overdue > 0) setShowEarlier(true);
                      }}
                    />
                  )}
                </View>
              </View>
            )}
          </>
        }
      />
    </Selectable>
  );
};
