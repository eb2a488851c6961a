import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { formatDate } from "#rules/time";
import { Avatar, Card, Text } from "../ui";

export const OfferCard = ({ offer }) => {
  const navigation = useNavigation();
  return (
    <Card
      className="flex-row items-center gap-3.5"
      onPress={() => navigation.navigate("OfferDetail", { offerId: offer.id })}
    >
      <Avatar icon="gift" tone="success" />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{offer.title}</Text>
        <Text variant="small" tone="muted">
          {offer.projectName ?? "All projects"}
        </Text>
        <Text variant="caption" tone="brand">
          Until {formatDate(offer.validUntil)}
        </Text>
      </View>
    </Card>
  );
};
