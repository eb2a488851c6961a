import { View } from "react-native";
import { formatRupeesShort } from "#rules/money";
import { Card, StatusChip, Text } from "../ui";
import { projectLook } from "./looks";
import { ProjectPicture } from "./ProjectPicture";

export const availabilityOf = ({ availableCount, unitCount }) =>
  unitCount === 0 ? "No units yet" : `${availableCount} of ${unitCount} available`;

export const ProjectCard = ({ project, onPress }) => (
  <Card padded={false} onPress={onPress}>
    <ProjectPicture project={project} height={104} className="rounded-t-[20px]" />
    <View className="gap-2 p-4">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="strong">{project.name}</Text>
          <Text variant="small" tone="muted">
            {project.city}
          </Text>
        </View>
        <StatusChip {...projectLook(project.status)} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong" tone="brand">
          From {formatRupeesShort(project.startingPrice)}
        </Text>
        <Text variant="small" tone="muted">
          {availabilityOf(project)}
        </Text>
      </View>
    </View>
  </Card>
);
