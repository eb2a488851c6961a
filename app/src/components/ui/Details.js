import { isValidElement } from "react";
import { View } from "react-native";
import { Text } from "./Text";

/** Labels and their values. An item that is false, or has no value, is left out. */
export const Details = ({ items }) => (
  <View>
    {items
      .filter((item) => item && item.value != null && item.value !== "")
      .map(({ label, value, strong = false, tone }, index) => (
        <View
          key={label}
          className={`flex-row flex-wrap items-center justify-between gap-x-4 gap-y-0.5 py-3 ${index > 0 ? "border-t border-line" : ""}`}
        >
          <Text variant="small" tone="muted">
            {label}
          </Text>
          {isValidElement(value) ? (
            value
          ) : (
            <Text
              selectable
              variant={strong ? "heading" : "row"}
              tone={tone}
              className="ml-auto max-w-full"
            >
              {value}
            </Text>
          )}
        </View>
      ))}
  </View>
);
