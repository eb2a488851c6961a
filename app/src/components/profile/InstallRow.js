import { useSyncExternalStore } from "react";
import { installOffer } from "../../services/webApp";
import { Row } from "../ui";

export const InstallRow = () => {
  const install = useSyncExternalStore(installOffer.subscribe, installOffer.get);
  if (!install) return null;
  return (
    <Row
      icon="smartphone"
      title="Install the app"
      subtitle="It gets an icon and a window of its own"
      onPress={install}
    />
  );
};
