import { View } from "react-native";
import { reload, useHasNewVersion, useIsReloadHeld } from "../../hooks/useNewVersion";
import { Button } from "./Button";
import { Text } from "./Text";

const Offer = () => {
  const isHeld = useIsReloadHeld();
  return (
    <View
      role="status"
      className="min-h-[52px] flex-row items-center justify-center gap-3 bg-brand-tint px-5 py-1"
    >
      <Text variant="label" tone="brand" className="shrink">
        A new version is ready.{isHeld && " You can reload once you have finished here."}
      </Text>
      {!isHeld && <Button small variant="secondary" title="Reload" onPress={reload} />}
    </View>
  );
};

export const NewVersionStrip = () => (useHasNewVersion() ? <Offer /> : null);
