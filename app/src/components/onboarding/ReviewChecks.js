import { useNavigation } from "@react-navigation/native";
import { tones } from "../../constants/theme";
import { Icon, Row } from "../ui";
import { Strip } from "./Strip";
import { TitledCard } from "./TitledCard";

/** `findings` are from findingsOn, and `places` from the reading. One that names another firm opens it. */
export const ReviewChecks = ({ findings, places }) => {
  const navigation = useNavigation();
  return (
    <TitledCard title="Checks">
      {findings.map(({ tone, text, note, partnerId, value }, index) => (
        <Row
          key={`${text} ${partnerId}`}
          left={<Icon name={tones[tone].icon} tone={tone} />}
          title={text}
          subtitle={note}
          divider={index < findings.length - 1}
          onPress={partnerId && (() => navigation.push("FirmReview", { partnerId }))}
        >
          <Strip place={places?.[value]} of="What was read" />
        </Row>
      ))}
    </TitledCard>
  );
};
