import { useDeskSearch } from "../../hooks/useDesk";
import { Card, PagedList } from "../ui";
import { DeskVisit } from "./DeskVisit";

export const SearchResults = ({ projectId, search, wide, onWalkIn }) => {
  const query = useDeskSearch(projectId, search);
  return (
    <PagedList
      cards
      query={query}
      items={query.data?.items ?? []}
      renderItem={(visit) => (
        <Card padded={false} className="px-4">
          <DeskVisit visit={visit} wide={wide} dated placed={visit.projectId !== projectId} />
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
