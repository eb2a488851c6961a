import { View } from "react-native";
import { callPhone } from "../services/device";
import { Avatar, IconButton, Text } from "./ui";

export const PersonHeading = ({ person: { name, phone }, chip }) => (
  <View className="flex-row items-center gap-3.5">
    <Avatar name={name} size={56} />
    <View className="flex-1 gap-1.5">
      <Text variant="heading" role="heading" aria-level={2} selectable>
        {name}
      </Text>
      {chip}
    </View>
    <IconButton
      icon="phone"
      tone="success"
      label={`Call ${name}`}
      onPress={() => callPhone(phone)}
    />
  </View>
);
