import { useState } from "react";
import { View } from "react-native";
import { formatConversion as formatPercent } from "#rules/performance";
import { countOf } from "#rules/text";
import { Button, Row, Text } from "../ui";
import { TableHead, TableRow, useColumns } from "../ui/Table";
import { OUTCOMES, formatCount } from "./outcomes";

const ROWS_AT_ONCE = 50;

const figure = (title, cell) => ({ title, cell, right: true });

const columnsOf = (subject, onOpen) => [
  { title: subject, cell: ({ name }) => name, flex: 2.5 },
  ...[{ label: "Visits", countIn: ({ visits }) => visits }, ...OUTCOMES].map(
    ({ label, status, countIn }) =>
      figure(label, (row) =>
        countIn(row) === 0 ? (
          "0"
        ) : (
          <Button
            small
            variant="ghost"
            className="-mr-4"
            title={formatCount(countIn(row))}
            label={`${formatCount(countIn(row))}, ${label}, ${row.name}`}
            onPress={() => onOpen(row, status)}
          />
        ),
      ),
  ),
  figure("Turn-up", ({ turnUp }) => formatPercent(turnUp)),
  figure("Bookings", ({ bookings }) => formatCount(bookings)),
];

const summaryOf = ({ completed, turnUp, bookings }) =>
  [`${completed} came`, turnUp !== null && `${turnUp}% turn-up`, countOf(bookings, "booking")]
    .filter(Boolean)
    .join(" · ");

/** `subject` heads the names. `onOpen(row, status?)` shows the visits behind a figure. */
export const ReportRows = ({ rows, subject, onOpen }) => {
  const columns = useColumns(columnsOf(subject, onOpen));
  const [count, setCount] = useState(ROWS_AT_ONCE);
  const shown = rows.slice(0, count);
  return (
    <>
      {columns ? (
        <View role="table" aria-label="Visit report" aria-rowcount={rows.length + 1}>
          <TableHead columns={columns} />
          {shown.map((row, index) => (
            <TableRow
              key={row.subjectId}
              {...{ columns, index }}
              item={row}
              action={{ onPress: () => onOpen(row) }}
            />
          ))}
        </View>
      ) : (
        <View>
          {shown.map((row) => (
            <Row
              key={row.subjectId}
              title={row.name}
              subtitle={summaryOf(row)}
              right={<Text variant="label">{countOf(row.visits, "visit")}</Text>}
              onPress={() => onOpen(row)}
            />
          ))}
        </View>
      )}
      {rows.length > count && (
        <Button
          small
          variant="ghost"
          title={`Show more (${formatCount(rows.length - count)} left)`}
          onPress={() => setCount(count * 2)}
        />
      )}
    </>
  );
};
