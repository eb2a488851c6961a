import { useState } from "react";
import { View } from "react-native";
import { countOf } from "#rules/text";
import { arrangeDay, countByFilter } from "#rules/visits/desk";
import { Banner, Button, Chips, IndiaTimeNote, PagedList } from "../ui";
import { useDesk } from "./deskContext";
import { OutcomesDue } from "./OutcomesDue";
import { SlotRow } from "./SlotRow";

const FILTERS = {
  all: "Booked",
  expected: "To come",
  completed: "Checked in",
  no_show: "No-show",
  cancelled: "Cancelled",
};

const emptyOf = (day, counts, filter) => {
  if (day.closure) return { icon: "moon", tone: "neutral", title: "Closed", message: day.closure };
  if (counts.all === 0) {
    const message = "If a buyer comes without a booking, record a walk-in.";
    return { icon: "calendar", title: "No visits on this day", message };
  }
  if (filter === "all") return { icon: "check", title: "Every visit has its outcome" };
  return { icon: "filter", tone: "neutral", title: `Nobody under “${FILTERS[filter]}”` };
};

/** A project's day, slot by slot, under `header`. `query.data` is missing until it has loaded. */
export const DayList = ({ query, header, wide }) => {
  const { now } = useDesk();
  const [filter, setFilter] = useState("all");
  const [showEarlier, setShowEarlier] = useState(false);
  const day = query.data;
  const counts = countByFilter(day?.slots ?? []);
  const { rows = [], earlier } = day ? arrangeDay(day, now, { filter, showEarlier }) : {};
  const hasVisits = rows.some((row) => row.visits.length > 0);
  const filters = Object.entries(FILTERS)
    .map(([value, label]) => ({ value, label, count: counts[value] }))
    .filter(({ value, count }) => count > 0 || value === filter || value === "all");

  return (
    <PagedList
      cards
      query={query}
      items={hasVisits ? rows : []}
      keyOf={(slot) => slot.startsAt}
      renderItem={(slot) => <SlotRow slot={slot} wide={wide} />}
      empty={day && emptyOf(day, counts, filter)}
      header={
        <>
          {header}
          <IndiaTimeNote />
          {day && <OutcomesDue {...day.outcomeDue} wide={wide} />}
          {day?.closure && hasVisits && <Banner tone="warning" message={day.closure} />}
          {filters.length > 1 && (
            <View className={wide ? "-my-1 flex-row justify-between" : "-my-1"}>
              <Chips label="Show" options={filters} value={filter} onChange={setFilter} />
              {earlier > 0 && (
                <Button
                  small
                  variant="ghost"
                  icon={showEarlier ? "chevron-up" : "chevron-down"}
                  title={`${showEarlier ? "Hide" : "Show"} ${countOf(earlier, "finished visit")}`}
                  onPress={() => setShowEarlier(!showEarlier)}
                />
              )}
            </View>
          )}
        </>
      }
    />
  );
};
