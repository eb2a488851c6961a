import { Pressable, View } from "react-native";
import { isOpen } from "#rules/visits/actions";
import { detailsForBuyer } from "#rules/visits/wording";
import { Avatar, Text } from "../../ui";
import { addToCalendar } from "../../../services/calendar";
import { callPhone, shareText } from "../../../services/device";
import { openInMaps } from "../../../services/maps";

const SHORTCUTS = [
  ["phone", "Call", "Call the buyer", (visit) => callPhone(visit.leadPhone)],
  ["share-2", "Share", "Share the details", (visit) => shareText(detailsForBuyer(visit))],
  [
    "navigation",
    "Maps",
    "Open the site in maps",
    (visit) => openInMaps(visit.projectAddress ?? visit.projectName),
  ],
  ["calendar", "Calendar", "Add to calendar", addToCalendar],
];

/** What an agent does on the way to a visit. */
export const Shortcuts = ({ visit, now }) =>
  isOpen(visit, now) && (
    <View className="flex-row">
      {SHORTCUTS.map(([icon, title, label, act]) => (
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
