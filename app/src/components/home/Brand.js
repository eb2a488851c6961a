import { View } from "react-native";
import { useConfig } from "../../hooks/api/config";
import { DeveloperLogo } from "../DeveloperLogo";
import { Text } from "../ui";

export const Brand = () => {
  const { name, logo } = useConfig()?.developer ?? {};
  if (!name && !logo) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      {logo && <DeveloperLogo logo={logo} height={36} />}
      <Text variant="strong" className="shrink">
        {name}
      </Text>
    </View>
  );
};
