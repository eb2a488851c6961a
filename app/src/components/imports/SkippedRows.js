import { useState } from "react";
import { View } from "react-native";
import { Button, Row, Section } from "../ui";

const ROWS_AT_A_TIME = 50;

export const SkippedRows = ({ title, rows }) => {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <View>
        {rows.slice(0, shown).map(({ row, causes }) => (
          <Row key={row} title={`Row ${row}`} tone="danger" subtitle={causes.join("\n")} />
        ))}
      </View>
      {rows.length > shown && (
        <Button
          small
          variant="ghost"
          title="Show more"
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </Section>
  );
};
