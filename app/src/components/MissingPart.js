import { useEffect } from "react";
import { View } from "react-native";
import { reload, useHasNewVersion, useIsReloadHeld } from "../hooks/useNewVersion";
import { lookForNewVersion } from "../services/webApp";
import { EmptyState } from "./ui/EmptyState";

/**
 * In place of a part of the browser build that could not be downloaded. If an upgrade took it
 * away, the new version opens by itself, unless that would lose something.
 */
export const MissingPart = ({ onBack }) => {
  const hasNewVersion = useHasNewVersion();
  const isHeld = useIsReloadHeld();

  useEffect(() => {
    if (!hasNewVersion) lookForNewVersion();
    else if (!isHeld) reload();
  }, [hasNewVersion, isHeld]);

  const back = onBack && { title: "Go back", onPress: onBack };
  return (
    <View className="flex-1 justify-center bg-white">
      <EmptyState
        icon="download-cloud"
        tone="neutral"
        title={hasNewVersion ? "This needs the new version" : "This couldn't be downloaded"}
        message={
          isHeld
            ? "Finish what you were entering, and then reload."
            : "Check your connection, and reload. What you have saved is safe."
        }
        action={isHeld ? back : { title: "Reload", icon: "refresh-cw", onPress: reload }}
      />
    </View>
  );
};
