import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { PROJECTS } from "../../hooks/api/projects";
import { PickerSheet } from "../../modals";
import { Button, Icon, Text } from "../ui";

const toOption = ({ id, name, city, outcomeDue }) => ({
  value: id,
  label: name,
  description: outcomeDue > 0 ? `${city} · ${outcomeDue} without an outcome` : city,
});

/** The project that the desk serves, and the way to its rules. */
export const SiteChooser = ({ project, projects, onChange }) => {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  // A day that did not load brings no projects, and another can still be chosen.
  const choices = projects
    ? { options: projects.map(toOption) }
    : { source: { resource: PROJECTS, toOption } };

  return (
    <View className="flex-row items-center justify-between">
      <Pressable
        role="button"
        aria-label={`Project: ${project?.name ?? "Choose"}`}
        onPress={() => setOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
      >
        <Text variant="heading" numberOfLines={2} className="shrink">
          {project?.name ?? "Project"}
        </Text>
        <Icon name="chevron-down" tone="neutral" />
      </Pressable>
      <Button
        small
        variant="ghost"
        className="-mr-4"
        icon="sliders"
        title="Rules"
        label="Visit rules"
        disabled={!project}
        onPress={() => navigation.navigate("VisitRules", { projectId: project.id })}
      />
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title="Project"
        value={project?.id}
        onPick={({ value, label }) => onChange({ id: value, name: label })}
        {...choices}
      />
    </View>
  );
};
