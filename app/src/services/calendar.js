// Only the older API opens the dialog without access to the calendar, and in Expo Go.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";
import { MINUTE } from "#rules/time";
import { calendarEntryOf } from "#rules/visits/calendar";
import { reportError } from "./crashReports";
import { toast } from "./toast";

const mayOpenDialog = async () => {
  const needsAccess = Platform.OS === "ios" && parseInt(Platform.Version, 10) < 17;
  return !needsAccess || (await requestCalendarPermissionsAsync()).granted;
};

/** Opens the system's add-event dialog. Android's takes no alarm, and sets its usual one. */
export const addToCalendar = async (visit) => {
  const { title, start, end, location, details, alarmBefore } = calendarEntryOf(visit);
  try {
    if (!(await mayOpenDialog())) return toast.error("Allow Calendars for this app in Settings.");
    await createEventInCalendarAsync({
      title,
      startDate: start,
      endDate: end,
      location,
      notes: details,
      alarms: [{ relativeOffset: -alarmBefore / MINUTE }],
    });
  } catch (error) {
    // A doubled tap.
    if (error.code === "ERR_EVENT_DIALOG_IN_PROGRESS") return;
    reportError(error);
    toast.error("No calendar app opened. Use Share to keep the details.");
  }
};
