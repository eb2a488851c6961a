// expo-calendar's add-event dialog, which needs access only before iOS 17.
import { Platform } from "react-native";

export const requestCalendarPermissionsAsync = jest.fn(async () => ({ granted: true }));

export const createEventInCalendarAsync = jest.fn(async ({ startDate, endDate }) => {
  const access = await requestCalendarPermissionsAsync.mock.results.at(-1)?.value;
  if (Platform.OS === "ios" && parseInt(Platform.Version, 10) < 17 && !access?.granted) {
    throw new Error("CALENDAR permission is required to do this operation.");
  }
  // Android parses one format, which is the one that the module gives a Date.
  if (![startDate, endDate].every((date) => date instanceof Date)) {
    throw new Error("Invalid date format");
  }
  return { action: "done", id: null };
});
