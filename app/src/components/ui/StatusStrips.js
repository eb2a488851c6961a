import { View } from "react-native";
import { colors } from "../../constants/theme";
import { useConfig } from "../../hooks/api/config";
import { useOnline } from "../../hooks/useOnline";
import { Icon } from "./Icon";
import { NewVersionStrip } from "./NewVersionStrip";
import { Text } from "./Text";

export const StatusStrips = () => {
  const online = useOnline();
  const isSample = Boolean(useConfig()?.sampleAccounts);
  return (
    <>
      {isSample && (
        <Text variant="caption" tone="warning" className="bg-warning-tint py-1 text-center">
          Sample data. Nothing here is real or kept.
        </Text>
      )}
      {!online && (
        <View
          role="status"
          className="flex-row items-center justify-center gap-2 bg-ink px-4 py-1.5"
        >
          <Icon name="wifi-off" size={14} color={colors.white} />
          <Text variant="caption" tone="white" className="shrink">
            You&apos;re offline. Showing what was last saved.
          </Text>
        </View>
      )}
      <NewVersionStrip />
    </>
  );
};
