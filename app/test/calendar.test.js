import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";
import { addToCalendar } from "../src/services/calendar";
import { toast } from "../src/services/toast";
import { expectConsoleError } from "./support/consoleErrors";

const VISIT = {
  status: "confirmed",
  leadName: "Ramesh Patil",
  projectName: "Skyline",
  projectAddress: "Baner Road, Pune",
  scheduledAt: "2027-03-06T05:30:00.000Z",
  attendees: 2,
  code: "123456",
};
const complain = jest.spyOn(toast, "error").mockImplementation(() => {});
const runOn = (version) => jest.spyOn(Platform, "Version", "get").mockReturnValue(version);

beforeEach(() => {
  jest.clearAllMocks();
  runOn(Platform.OS === "ios" ? "17.0" : 33);
});

test("a visit opens the add-event dialog with an alarm, and asks for no access", async () => {
  await addToCalendar(VISIT);
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: "Site visit: Ramesh Patil, Skyline",
    startDate: new Date("2027-03-06T11:00+05:30"),
    endDate: new Date("2027-03-06T12:00+05:30"),
    location: expect.stringContaining("Baner Road, Pune"),
    notes: expect.stringContaining("11:00 am (India time), 2 people"),
    alarms: [{ relativeOffset: -120 }],
  });
  expect([requestCalendarPermissionsAsync.mock.calls, complain.mock.calls]).toEqual([[], []]);
});

test("a phone with no calendar app says so, and a doubled tap says nothing", async () => {
  createEventInCalendarAsync.mockRejectedValueOnce({ code: "ERR_EVENT_DIALOG_IN_PROGRESS" });
  await addToCalendar(VISIT);
  expect(complain).not.toHaveBeenCalled();

  expectConsoleError(/No Activity found/);
  createEventInCalendarAsync.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));
  await addToCalendar(VISIT);
  expect(complain).toHaveBeenCalledWith(expect.stringMatching(/No calendar app/));
});

if (Platform.OS === "ios") {
  test("iOS 16 is asked for access first, and a refusal points to Settings", async () => {
    runOn("16.7.2");
    requestCalendarPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await addToCalendar(VISIT);
    expect(complain.mock.calls).toEqual([[expect.stringMatching(/Settings/)]]);
    await addToCalendar(VISIT);
    expect(createEventInCalendarAsync).toHaveBeenCalledTimes(1);
    expect(complain).toHaveBeenCalledTimes(1);
  });
}
