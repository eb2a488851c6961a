import { useState } from "react";
import { View } from "react-native";
import { normalisePhone } from "#rules/phone";
import { indiaDate } from "#rules/time";
import { useDeskProject } from "../../hooks/useDeskProject";
import { DayChooser } from "./DayChooser";
import { DayList } from "./DayList";
import { useDesk } from "./deskContext";
import { DeskProvider } from "./DeskProvider";
import { SearchResults } from "./SearchResults";
import { SiteChooser } from "./SiteChooser";
import { Button, EmptyState, SearchBox } from "../ui";
import { TABLE_WINDOW } from "../../constants/theme";
import { useWide } from "../../hooks";
import { useDeskDay } from "../../hooks/api/desk";

const SiteDesk = ({ navigation }) => {
  const { now, openWalkIn } = useDesk();
  const wide = useWide(TABLE_WINDOW);
  const [chosenProject, chooseProject] = useDeskProject();
  const [chosenDate, chooseDate] = useState(null);
  // Turning to another project or day ends a search, which would otherwise hide it.
  const view = `${chosenProject?.id} ${chosenDate}`;
  const [searched, setSearched] = useState({ view, search: "" });
  if (searched.view !== view) setSearched({ view, search: "" });
  const { search } = searched;

  const date = chosenDate ?? indiaDate(now);
  const query = useDeskDay(chosenProject?.id, date);
  // While another day loads, the last one lends its projects but must not pass for it.
  const day = query.isPlaceholderData ? undefined : query.data;
  const project = day?.project ?? chosenProject ?? query.data?.project;

  if (day && !day.project) {
    return (
      <EmptyState
        icon="map-pin"
        title="No projects yet"
        message="Add a project, and agents can book visits to it."
        action={{ title: "Open Projects", onPress: () => navigation.navigate("Projects") }}
      />
    );
  }

  const walkIn = () => openWalkIn(project, normalisePhone(search) ? search : "");
  const site = (
    <SiteChooser project={project} projects={query.data?.projects} onChange={chooseProject} />
  );
  const days = <DayChooser date={date} onChange={chooseDate} />;

  return (
    <>
      <View className="flex-row items-center gap-2 px-5 pb-1">
        {wide && <View className="mr-4 max-w-80">{site}</View>}
        {wide && <View className="w-72">{days}</View>}
        <View className="flex-1">
          <SearchBox
            key={view}
            label="Find a visit"
            placeholder={wide ? "Code, phone or name" : undefined}
            onSearch={(text) => setSearched({ view, search: text })}
          />
        </View>
        <Button small title="Walk-in" disabled={!project} onPress={walkIn} />
      </View>
      {search ? (
        <SearchResults
          {...{ search, day, wide }}
          projectId={project?.id}
          onWalkIn={project && walkIn}
        />
      ) : (
        <DayList
          // The choosers of a wide window stay put, so another day has to start from its top.
          key={wide && view}
          query={{ ...query, data: day }}
          wide={wide}
          header={
            !wide && (
              <View className="-mt-2 gap-1">
                {site}
                {days}
              </View>
            )
          }
        />
      )}
    </>
  );
};

const SiteDeskSection = ({ navigation }) => (
  <DeskProvider>
    <SiteDesk navigation={navigation} />
  </DeskProvider>
);

export default SiteDeskSection;
