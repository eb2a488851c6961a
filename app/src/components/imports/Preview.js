import { View } from "react-native";
import { countOf } from "#rules/text";
import { Banner, Row, Section, Text } from "../ui";
import { SkippedRows } from "./SkippedRows";

const verdictOf = ({ one, done, isAllOrNothing }, { imported, skipped }) => {
  const rows = countOf(skipped.length, "row");
  if (imported === 0) {
    const message = isAllOrNothing
      ? `Fix ${rows}, and choose the file again.`
      : "Each row is listed below with its cause.";
    return { tone: "warning", title: `No ${one} will be ${done}`, message };
  }
  return {
    tone: skipped.length > 0 ? "warning" : "success",
    title: `${countOf(imported, one)} will be ${done}`,
    message: `${skipped.length > 0 ? `${rows} will be skipped. ` : ""}Nothing is saved yet.`,
  };
};

const FirstRows = ({ sheet, rows, unreadColumns }) => (
  <Section title="How it was read" caption={`The first rows${sheet ? ` of ${sheet}` : ""}`}>
    <View>
      {rows.map(({ row, values }) => (
        <Row key={row} title={`Row ${row}`}>
          <View className="flex-row flex-wrap gap-x-4">
            {values.map(({ label, value }) => (
              <Text key={label} variant="small" numberOfLines={2} className="max-w-full">
                <Text variant="small" tone="muted">{`${label} `}</Text>
                {value}
              </Text>
            ))}
          </View>
        </Row>
      ))}
    </View>
    {unreadColumns.length > 0 && (
      <Text variant="small" tone="muted" numberOfLines={4}>
        {`Columns left out: ${unreadColumns.join(", ")}`}
      </Text>
    )}
  </Section>
);

/** What a dry run found. */
export const Preview = ({ kind, outcome }) => (
  <>
    <Banner role="status" {...verdictOf(kind, outcome)} />
    {outcome.preview.rows.length > 0 && <FirstRows {...outcome.preview} />}
    <SkippedRows
      title={`${countOf(outcome.skipped.length, "row")} to ${kind.isAllOrNothing ? "fix" : "skip"}`}
      rows={outcome.skipped}
    />
  </>
);
