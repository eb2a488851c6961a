import { View } from "react-native";
import { ProjectCard } from "../../components/projects/ProjectCard";
import { AddButton, Button, PagedList, Screen } from "../../components/ui";
import { useMe } from "../../hooks";
import { useProjectList } from "../../hooks/api/projects";

export const ProjectsScreen = ({ navigation: { navigate } }) => {
  const me = useMe();
  const mayPublish = me.may("publish");
  const projects = useProjectList();
  const create = () => navigate("ProjectForm");
  const shortcut = { small: true, variant: "soft", className: "flex-1" };
  const empty = mayPublish
    ? { title: "Create your first project", action: { title: "Create a project", onPress: create } }
    : { title: "No projects yet", message: "They show here once the developer publishes them." };

  return (
    <Screen
      title="Projects"
      scroll={false}
      floating={mayPublish && <AddButton label="New project" onPress={create} />}
    >
      <PagedList
        cards
        query={projects}
        empty={{ icon: "grid", ...empty }}
        header={
          <View className="flex-row gap-2.5">
            {me.may("seeBlocks") && (
              <Button {...shortcut} icon="lock" title="Blocks" onPress={() => navigate("Blocks")} />
            )}
            <Button {...shortcut} icon="gift" title="Offers" onPress={() => navigate("Offers")} />
          </View>
        }
        renderItem={(project) => (
          <ProjectCard
            project={project}
            onPress={() => navigate("ProjectDetail", { projectId: project.id })}
          />
        )}
      />
    </Screen>
  );
};
