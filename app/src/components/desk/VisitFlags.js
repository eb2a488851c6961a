import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";
import { isAboutRecord } from "#rules/visits/flags";
import { tones } from "../../constants/theme";
import { Icon, Text } from "../ui";

const BOX = "max-w-full flex-row items-center gap-2 self-start rounded-lg px-2.5 py-1.5";

/** Where the page of a visit's buyer is. */
export const recordOf = ({ projectId, recordPhone: phone }) => [
  "BuyerRecord",
  { projectId, phone },
];

const Flag = ({ tone, message, onPress }) => {
  const style = { backgroundColor: tones[tone].tint };
  const content = (
    <>
      <Icon name="flag" size={14} tone={tone} />
      <Text variant="small" tone={tone} className="shrink">
        {message}
      </Text>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={`${message} Open the buyer's record`}
      onPress={onPress}
      className={`${BOX} min-h-11 active:opacity-60`}
      style={style}
    >
      {content}
      <Icon name="chevron-right" size={16} tone={tone} />
    </Pressable>
  ) : (
    <View className={BOX} style={style}>
      {content}
    </View>
  );
};

/**
 * What the desk should know before it acts: `{code, tone, message}` each. Given the `visit`, a flag
 * about who brought the buyer opens their record. A form gives none, since leaving would close it.
 */
export const VisitFlags = ({ flags = [], visit }) => {
  const navigation = useNavigation();
  const openRecord = () => navigation.navigate(...recordOf(visit));
  return flags.map((flag) => (
    <Flag key={flag.code} {...flag} onPress={visit && isAboutRecord(flag) && openRecord} />
  ));
};
