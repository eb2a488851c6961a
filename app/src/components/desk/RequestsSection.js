import { useState } from "react";
import { View } from "react-native";
import { countOf } from "#rules/text";
import { formatNearDay, indiaDate } from "#rules/time";
import { useDesk } from "./deskContext";
import { DeskProvider } from "./DeskProvider";
import { RequestCard } from "./RequestCard";
import { Selectable } from "./Selection";
import { Button, Chips, IndiaTimeNote, PagedList, Text } from "../ui";
import { useRequests, useSelectAll } from "../../hooks/api/desk";
import { useSelection } from "../../hooks/useSelection";

const renderRequest = (visit) => <RequestCard visit={visit} />;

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
  const [project, setProject] = useState();
  const query = useRequests(project?.id);
  const selection = useSelection(query.items, { isWhole: !query.hasNextPage });
  const selectAll = useSelectAll("requests", project?.id, selection.select);
  const chooseProject = (chosen) => {
    selection.clear();
    setProject(chosen);
  };
  const { total, projects } = query.firstPage ?? {};

  const header = (
    <View>
      <ProjectFilter projects={projects} chosen={project} onChoose={chooseProject} />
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
            title="Select all"
            loading={selectAll.pending}
            disabled={query.isPlaceholderData}
            onPress={selectAll.run}
          />
        </View>
      )}
    </View>
  );

  return (
    <Selectable selection={selection}>
      <PagedList
        cards
        query={query}
        header={header}
        headingOf={(visit) => formatNearDay(indiaDate(visit.scheduledAt), now)}
        renderItem={renderRequest}
        empty={{
          icon: "check",
          title: project ? `None waiting at ${project.name}` : "No requests waiting",
          message: "New ones show here as agents send them.",
          action: { title: "Open the desk", onPress: () => navigation.navigate("Desk") },
        }}
      />
    </Selectable>
  );
};

export const RequestsSection = ({ navigation }) => (
  <DeskProvider>
    <Requests navigation={navigation} />
  </DeskProvider>
);
