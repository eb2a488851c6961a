import { Card, Text } from "../ui";

export const Figure = ({ label, value, note }) => (
  <Card className="gap-0.5">
    <Text variant="row">{label}</Text>
    <Text variant="title" tone="brand">
      {value}
    </Text>
    <Text variant="small" tone="muted">
      {note}
    </Text>
  </Card>
);
