// A column is `{title, cell(item), flex?, right?, roomy?}`. A cell is text or any element. `roomy`
// columns are left out of a window that is short of room. The first column names the row.
import { isValidElement, useMemo } from "react";
import { Pressable, View } from "react-native";
import { TABLE_WINDOW } from "../../constants/theme";
import { useWide } from "../../hooks/useWide";
import { Text } from "./Text";

/** The columns that fit, or null where the window is too narrow for a table. */
export const useColumns = (columns) => {
  const [wide, roomy] = [useWide(), useWide(TABLE_WINDOW)];
  return useMemo(
    () => (wide && columns ? columns.filter((one) => one && (roomy || !one.roomy)) : null),
    [columns, wide, roomy],
  );
};

const Cell = ({ column: { flex = 1, right }, role = "cell", children }) => (
  <View role={role} className="min-w-0 justify-center px-2 py-1" style={{ flex }}>
    <View className={right ? "max-w-full self-end" : ""}>{children}</View>
  </View>
);

const asElement = (content, variant) =>
  isValidElement(content) ? (
    content
  ) : (
    <Text variant={variant} style={{ fontVariant: ["tabular-nums"] }}>
      {content}
    </Text>
  );

/** A cell's text, with a quieter line under it. */
export const Lines = ({ title, note, tone = "muted" }) => (
  <View className="shrink">
    {asElement(title, "label")}
    {note ? (
      <Text variant="caption" tone={tone}>
        {note}
      </Text>
    ) : null}
  </View>
);

export const TableHead = ({ columns }) => (
  <View role="row" aria-rowindex={1} className="min-h-10 flex-row rounded-lg bg-fill">
    {columns.map((column) => (
      <Cell key={column.title} role="columnheader" column={column}>
        <Text variant="caption" tone="muted">
          {column.title}
        </Text>
      </Cell>
    ))}
  </View>
);

/** What stands in a table in place of rows, such as its empty state. */
export const TableNote = ({ children }) => (
  <View role="row">
    <View role="cell">{children}</View>
  </View>
);

/**
 * `action` is the props of the button in the first cell, which a keyboard or a screen reader uses.
 * A mouse can press anywhere in the row.
 */
export const TableRow = ({ columns: [first, ...rest], item, index, action }) => {
  const name = asElement(first.cell(item), "label");
  const onPress = action && (() => action.onPress());
  return (
    <Pressable
      role="row"
      aria-rowindex={index + 2}
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      className="flex-row border-b border-line hover:bg-fill"
    >
      <Cell role="rowheader" column={first}>
        {action ? (
          <Pressable
            role="button"
            {...action}
            onPress={onPress}
            className="min-h-11 justify-center active:opacity-60"
          >
            {name}
          </Pressable>
        ) : (
          <View className="min-h-11 justify-center">{name}</View>
        )}
      </Cell>
      {rest.map((column) => (
        <Cell key={column.title} column={column}>
          {asElement(column.cell(item), "small")}
        </Cell>
      ))}
    </Pressable>
  );
};
