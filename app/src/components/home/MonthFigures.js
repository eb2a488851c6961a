import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { formatRupees } from "#rules/money";
import { brandGradient, colors } from "../../constants/theme";
import { Card, Icon, Section, Text } from "../ui";

const COUNTS = [
  { name: "leads", label: "Leads", icon: "users", route: ["Leads", { section: "leads" }] },
  { name: "visits", label: "Visits", icon: "calendar", route: ["Leads", { section: "visits" }] },
  {
    name: "bookings",
    label: "Bookings",
    icon: "key",
    route: ["Earnings", { section: "bookings" }],
  },
];

// Dark on the left, where the small text is.
const DARK_TO_BRIGHT = { ...brandGradient, colors: [colors.brand.night, colors.brand.bright] };

const Disbursed = ({ rupees, onPress }) => (
  <Card
    onPress={onPress}
    padded={false}
    className="gap-1 p-5"
    style={{ backgroundColor: colors.brand.DEFAULT }}
  >
    <LinearGradient {...DARK_TO_BRIGHT} style={[StyleSheet.absoluteFill, { borderRadius: 20 }]} />
    <View className="flex-row items-center justify-between">
      <Text variant="label" tone="white">
        Disbursed
      </Text>
      <Icon name="chevron-right" color={colors.white} />
    </View>
    <Text variant="display" tone="white" numberOfLines={1} adjustsFontSizeToFit>
      {formatRupees(rupees)}
    </Text>
  </Card>
);

export const MonthFigures = ({ month }) => {
  const navigation = useNavigation();
  return (
    <Section title="This month" caption={month.period.label}>
      {month.disbursed !== undefined && (
        <Disbursed
          rupees={month.disbursed}
          onPress={() => navigation.navigate("Earnings", { section: "disbursements" })}
        />
      )}
      <View className="flex-row gap-3">
        {COUNTS.map(({ name, label, icon, route }) => (
          <Card
            key={name}
            onPress={() => navigation.navigate(...route)}
            padded={false}
            className="flex-1 py-3.5 pl-3 pr-1"
          >
            <Icon name={icon} size={18} tone="success" />
            <Text variant="title" className="mt-2">
              {month[name]}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Card>
        ))}
      </View>
      <Text variant="caption" tone="muted">
        Leads added, visits held or due, and bookings made, less the cancelled.
      </Text>
    </Section>
  );
};
