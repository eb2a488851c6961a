import { formatDay } from "#rules/time";
import { findInDay } from "#rules/visits/desk";
import { useDeskSearch } from "../../hooks/api/desk";
import { Banner, Card, PagedList } from "../ui";
import { FOR_SEARCH } from "./actions";
import { DeskVisit } from "./DeskVisit";

/** What the server finds, or while it cannot be asked, what the loaded `day` holds. */
export const SearchResults = ({ projectId, day, search, wide, onWalkIn }) => {
  const query = useDeskSearch(projectId, search);
  const inDay = day ? findInDay(day, search) : [];
  const atHand = query.error && !query.data ? inDay : [];
  // The server searches firms' visits, and so not buyers who came directly.
  const found = query.data && [...query.data.items, ...inDay.filter((visit) => visit.direct)];
  return (
    <PagedList
      cards
      query={query}
      items={found ?? atHand}
      header={
        atHand.length > 0 && (
          <Banner tone="neutral" message={`Only ${formatDay(day.date)} could be searched.`} />
        )
      }
      renderItem={(visit) => (
        <Card padded={false} className="px-4">
          <DeskVisit
            visit={visit}
            wide={wide}
            preferred={FOR_SEARCH}
            dated
            placed={visit.projectId !== projectId}
          />
        </Card>
      )}
      empty={{
        icon: "search",
        tone: "neutral",
        title: "No visit matches",
        message:
          "A name finds visits within a week of today. The code or the whole phone number finds any.",
        action: onWalkIn && { title: "Record a walk-in", onPress: onWalkIn },
      }}
    />
  );
};
