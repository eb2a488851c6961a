import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Offers an iCalendar text to the phone's apps. */
export const openCalendarFile = async (name, text) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: "text/calendar", UTI: "com.apple.ical.ics" });
};
