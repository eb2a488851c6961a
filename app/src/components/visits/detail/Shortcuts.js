import { Pressable, View } from "react-native";
import { isOpen } from "#rules/visits/actions";
import { canSharePass } from "#rules/visits/pass";
import { placeOf } from "#rules/visits/wording";
import { Avatar, Button, Text } from "../../ui";
import { useSharePass } from "../../../hooks/api/passes";
import { addToCalendar } from "../../../services/calendar";
import { callPhone } from "../../../services/device";
import { openInMaps } from "../../../services/maps";

const shortcutsWith = (share) => [
  ["phone", "Call", "Call the buyer", (visit) => callPhone(visit.leadPhone)],
  ["share-2", "Share", "Share the details", share],
  ["navigation", "Maps", "Open the site in maps", (visit) => openInMaps(placeOf(visit))],
  ["calendar", "Calendar", "Add to calendar", addToCalendar],
];

/** What an agent does on the way to a visit. If it is cancelled, they tell the buyer. */
export const Shortcuts = ({ visit, now }) => {
  const share = useSharePass();
  if (!canSharePass(visit, now)) return null;
  if (!isOpen(visit, now)) {
    return (
      <Button
        variant="secondary"
        icon="share-2"
        title="Share the cancellation"
        onPress={() => share(visit)}
      />
    );
  }
  return (
    <View className="flex-row">
      {shortcutsWith(share).map(([icon, title, label, act]) => (
        <Pressable
          key={title}
          role="button"
          aria-label={label}
          onPress={() => act(visit)}
          className="flex-1 items-center gap-1.5 py-1 active:opacity-60"
        >
          <Avatar icon={icon} tone="success" size={48} />
          <Text variant="caption">{title}</Text>
        </Pressable>
      ))}
    </View>
  );
};
