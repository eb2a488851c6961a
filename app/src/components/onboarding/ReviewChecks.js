import { useNavigation } from "@react-navigation/native";
import { tones } from "../../constants/theme";
import { Card, Icon, Row, Text } from "../ui";

/** `findings` are from findingsOn. One that names another firm opens it. */
export const ReviewChecks = ({ findings }) => {
  const navigation = useNavigation();
  return (
    <Card padded={false} className="px-4 pb-1 pt-4">
      <Text variant="strong" role="heading" aria-level={2}>
        Checks
      </Text>
      {findings.map(({ tone, text, note, partnerId }, index) => (
        <Row
          key={`${text} ${partnerId}`}
          left={<Icon name={tones[tone].icon} tone={tone} />}
          title={text}
          subtitle={note}
          divider={index < findings.length - 1}
          onPress={partnerId && (() => navigation.push("FirmReview", { partnerId }))}
        />
      ))}
    </Card>
  );
};
