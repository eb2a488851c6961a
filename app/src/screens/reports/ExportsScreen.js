import { View } from "react-native";
import { EXPORTS } from "#rules/exports";
import { formatPeriod } from "#rules/reports";
import { ExportButton } from "../../components/reports/ExportButton";
import { PeriodButton, usePeriod } from "../../components/reports/PeriodButton";
import { Row, Screen, Text } from "../../components/ui";
import { useMe } from "../../hooks";

export const ExportsScreen = ({ navigation, route }) => {
  const { may } = useMe();
  const period = usePeriod(route.params);
  const filters = { from: period.from, to: period.to };

  return (
    <Screen title="Export data" subtitle={formatPeriod(period)}>
      <PeriodButton period={period} onChange={navigation.setParams} />
      <View>
        {Object.entries(EXPORTS)
          .filter(([, { permission }]) => may(permission))
          .map(([name, { title, datedBy }]) => (
            <Row
              key={name}
              title={title}
              subtitle={datedBy ? `By ${datedBy}` : "Every firm, as it stands today"}
              right={<ExportButton {...{ name, filters }} />}
            />
          ))}
      </View>
      <Text variant="small" tone="muted">
        The files open in Excel. Times are India&apos;s. An apostrophe, as in &apos;001, keeps Excel
        from changing what follows it.
      </Text>
    </Screen>
  );
};
