import { useContext, useState } from "react";
import { View } from "react-native";
import { countOf } from "#rules/text";
import { formatNearDay, indiaDate } from "#rules/time";
import { MOST_CONFIRMED_AT_ONCE } from "#rules/visits/schemas";
import { useDesk } from "./deskContext";
import { DeskProvider } from "./DeskProvider";
import { RequestCard } from "./RequestCard";
import { SelectionBar } from "./SelectionBar";
import { Button, Chips, IndiaTimeNote, PagedList, Text } from "../ui";
import { ScrollContext } from "../../contexts/screen";
import { useRequests } from "../../hooks/api/desk";

// A tick belongs to the version that was seen, so a request that changes loses it.
const tickOf = (visit) => `${visit.id} ${visit.version}`;

const ProjectFilter = ({ projects = [], chosen, onChoose }) => {
  const isListed = !chosen || projects.some(({ id }) => id === chosen.id);
  const choices = isListed ? projects : [...projects, { ...chosen, waiting: 0 }];
  if (!chosen && choices.length < 2) return null;
  return (
    <Chips
      label="Project"
      options={[
        { value: null, label: "All projects" },
        ...choices.map(({ id, name, waiting }) => ({ value: id, label: name, count: waiting })),
      ]}
      value={chosen?.id ?? null}
      onChange={(value) => onChoose(choices.find(({ id }) => id === value))}
    />
  );
};

const Requests = ({ navigation }) => {
  const { now } = useDesk();
  const scrolling = useContext(ScrollContext);
  const [project, setProject] = useState();
  const [ticks, setTicks] = useState([]);
  const query = useRequests(project?.id);

  const requests = query.items;
  const selectable = requests.filter((visit) => visit.status === "requested");
  const selected = selectable.filter((visit) => ticks.includes(tickOf(visit)));
  const select = (visits) => setTicks(visits.slice(0, MOST_CONFIRMED_AT_ONCE).map(tickOf));
  const { total, projects } = query.firstPage ?? {};

  const header = (
    <View>
      <ProjectFilter projects={projects} chosen={project} onChoose={setProject} />
      {total > 0 && (
        <View className="-mb-3 min-h-11 flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="strong">{countOf(total, "request")} waiting</Text>
            <IndiaTimeNote />
          </View>
          <Button
            small
            variant="ghost"
            className="-mr-4"
            title={query.hasNextPage ? `Select ${selectable.length}` : "Select all"}
            onPress={() => select(selectable)}
          />
        </View>
      )}
    </View>
  );

  return (
    <>
      <ScrollContext value={selected.length > 0 ? { ...scrolling, underlap: 0 } : scrolling}>
        <PagedList
          cards
          query={query}
          items={requests}
          header={header}
          headingOf={(visit) => formatNearDay(indiaDate(visit.scheduledAt), now)}
          renderItem={(visit) => (
            <RequestCard
              visit={visit}
              selected={selected.includes(visit)}
              onSelect={(on) =>
                select(on ? [...selected, visit] : selected.filter((other) => other !== visit))
              }
            />
          )}
          empty={{
            icon: "check",
            title: project ? `None waiting at ${project.name}` : "No requests waiting",
            message: "New ones show here as agents send them.",
            action: {
              title: "Open the site desk",
              onPress: () => navigation.replaceParams({ section: "site-desk" }),
            },
          }}
        />
      </ScrollContext>
      {selected.length > 0 && <SelectionBar visits={selected} onClear={() => select([])} />}
    </>
  );
};

const RequestsSection = ({ navigation }) => (
  <DeskProvider>
    <Requests navigation={navigation} />
  </DeskProvider>
);

export default RequestsSection;
