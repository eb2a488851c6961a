import { useMemo, useState } from "react";
import { View } from "react-native";
import { normalisePhone } from "#rules/phone";
import { indiaDate, shiftInstant } from "#rules/time";
import { hostsIn, withDirectBuyers } from "#rules/visits/desk";
import { DayChooser } from "../../components/desk/DayChooser";
import { DayList } from "../../components/desk/DayList";
import { dayPage } from "../../components/desk/dayPage";
import { useDesk } from "../../components/desk/deskContext";
import { DeskProvider } from "../../components/desk/DeskProvider";
import { DeskSearch } from "../../components/desk/DeskSearch";
import { SearchResults } from "../../components/desk/SearchResults";
import { SiteChooser } from "../../components/desk/SiteChooser";
import { PrintButton } from "../../components/PrintButton";
import { Button, EmptyState, Screen } from "../../components/ui";
import { TABLE_WINDOW } from "../../constants/theme";
import { useNow, useWide } from "../../hooks";
import { useDeskDay } from "../../hooks/api/desk";
import { useDeskProject } from "../../hooks/useDeskProject";
import { serverNow } from "../../services/serverClock";

const Counter = ({
  query,
  project,
  projects,
  date,
  chosen,
  showsDue,
  chooseProject,
  chooseDate,
}) => {
  const { start } = useDesk();
  const wide = useWide(TABLE_WINDOW);
  const keyboard = useWide();
  const [search, setSearch] = useState("");
  const day = query.data;

  const walkIn = () => start("walk-in", null, { phone: normalisePhone(search) ? search : "" });
  const site = <SiteChooser {...{ project, projects }} onChange={chooseProject} />;
  const days = <DayChooser date={date} onChange={chooseDate} />;

  return (
    <>
      <View className="flex-row items-center gap-2 px-5 py-1">
        {wide && <View className="mr-4 max-w-80">{site}</View>}
        {wide && <View className="w-72">{days}</View>}
        <View className="flex-1">
          <DeskSearch projectId={project?.id} {...{ chosen, day, keyboard }} onSearch={setSearch} />
        </View>
        <Button small title="Walk-in" disabled={!project} onPress={walkIn} />
      </View>
      {search && project ? (
        <SearchResults {...{ search, day, wide }} projectId={project.id} onWalkIn={walkIn} />
      ) : (
        <DayList
          // Another day starts from its top, with nothing ticked.
          key={`${chosen} ${date}`}
          {...{ query, wide }}
          due={{ startsOpen: showsDue, onChooseProject: chooseProject }}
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

/** With `show: "outcomes-due"` it opens on the earlier visits that nobody has marked. */
export const DeskScreen = ({ navigation, route }) => {
  const now = useNow();
  const wide = useWide();
  const [chosenProject, chooseProject] = useDeskProject();
  const [chosenDate, chooseDate] = useState(null);
  const date = chosenDate ?? indiaDate(now);
  const query = useDeskDay(chosenProject?.id, date);
  // While another day loads, the last one lends its projects but must not pass for it.
  const loaded = query.isPlaceholderData ? undefined : query.data;
  const day = useMemo(() => loaded && withDirectBuyers(loaded), [loaded]);
  const project = day?.project ?? chosenProject ?? query.data?.project;

  // Offline, the paper must say how old its list is.
  const readAt = () => shiftInstant(serverNow(), query.dataUpdatedAt - Date.now());
  const tool = { small: true, variant: "ghost", className: wide ? "" : "-mx-2" };
  const tools = project && (
    <>
      <Button
        {...tool}
        icon={wide ? "phone-incoming" : undefined}
        title={wide ? "Book for a firm" : "Book"}
        label="Book for a firm"
        onPress={() => navigation.navigate("DeskBooking", { projectId: project.id })}
      />
      <PrintButton
        {...tool}
        icon={wide ? "printer" : undefined}
        label="Print the day"
        disabled={!day}
        getPage={() => dayPage(day, readAt())}
      />
    </>
  );

  return (
    <Screen title="Desk" width="wide" scroll={false} right={tools}>
      {day && !day.project ? (
        <EmptyState
          icon="map-pin"
          title="No projects yet"
          message="Add a project, and agents can book visits to it."
          action={{ title: "Open Projects", onPress: () => navigation.navigate("Projects") }}
        />
      ) : (
        <DeskProvider site={project} hosts={day && hostsIn(day)}>
          <Counter
            query={{ ...query, data: day }}
            projects={query.data?.projects}
            chosen={`${chosenProject?.id} ${chosenDate}`}
            showsDue={route.params?.show === "outcomes-due"}
            {...{ project, date, chooseProject, chooseDate }}
          />
        </DeskProvider>
      )}
    </Screen>
  );
};
