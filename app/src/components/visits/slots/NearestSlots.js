import { View } from "react-native";
import { formatMoment, formatTime, indiaDate } from "#rules/time";
import { NO_FREE_SLOT } from "#rules/visits/slots";
import { Chip, Text } from "../../ui";

/** The way forward from a time that cannot be had. Slots on another day than `date` name theirs. */
export const NearestSlots = ({ nearest, date, onPick }) =>
  nearest.length === 0 ? (
    <Text variant="small">{NO_FREE_SLOT}</Text>
  ) : (
    <View>
      <Text variant="small">Nearest free:</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {nearest.map((startsAt) => (
          <Chip
            key={startsAt}
            role="button"
            label={indiaDate(startsAt) === date ? formatTime(startsAt) : formatMoment(startsAt)}
            onPress={() => onPick(startsAt)}
          />
        ))}
      </View>
    </View>
  );
