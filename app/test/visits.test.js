import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createEventInCalendarAsync } from "expo-calendar/legacy";
import * as Linking from "expo-linking";
import { Platform, Share } from "react-native";
import { atIndiaTime, indiaDate, shiftDate } from "#rules/time";
import { VisitList } from "../src/components/visits/VisitList";
import { VisitDetailScreen } from "../src/screens/visits/VisitDetailScreen";
import { VisitFormScreen } from "../src/screens/visits/VisitFormScreen";
import { api } from "../src/services/api";
import { renderInApp } from "./support/render";
import { PHONES, signInAs, withSampleServer } from "./support/server";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

withSampleServer();

// A day on which the sample data has no visits.
const DATE = shiftDate(indiaDate(new Date()), 20);
const stopClockAt = (clock) => api.post("/demo/clock", { now: atIndiaTime(DATE, clock) });
const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));

let serial = 0;
const addLead = async (who = PHONES.agent) => {
  await stopClockAt("09:00");
  const me = await signInAs(who);
  const [project] = (await api.get("/projects")).data.items;
  serial += 1;
  const details = {
    name: `Test Buyer ${serial}`,
    phone: `981230000${serial}`,
    projectId: project.id,
  };
  return { me, lead: (await api.post("/leads", details)).data };
};

const addVisit = async (clock, who) => {
  const { me, lead } = await addLead(who);
  const { data: visit } = await api.post("/visits", {
    leadId: lead.id,
    projectId: lead.projectId,
    scheduledAt: atIndiaTime(DATE, clock),
    attendees: 2,
  });
  return { me, visit, params: { visitId: visit.id } };
};

test("a typed time is answered with its rule, and a nearest slot books in one tap", async () => {
  const { me, lead } = await addLead();
  const { unhandled } = await renderInApp(VisitFormScreen, { me, params: { leadId: lead.id } });
  await press("Another time");
  for (const [typed, answer] of [
    ["8", "Add am or pm to 8:00."],
    ["10.30", "Visits are booked at least 2 hours ahead."],
    ["8 pm", "Visits start between 9:00 am and 7:00 pm."],
  ]) {
    fireEvent.changeText(screen.getByLabelText("Time"), typed);
    await press("Use this time");
    expect(screen.getByText(answer)).toBeOnTheScreen();
  }
  await press("7:00 pm");
  await press("Request visit");

  await waitFor(() => expect(unhandled[0]?.name).toBe("VisitDetail"));
  const { data: visit } = await api.get(`/visits/${unhandled[0].params.visitId}`);
  expect(visit).toMatchObject({ leadId: lead.id, scheduledAt: atIndiaTime(DATE, "19:00") });
});

test("a visit reaches the phone's maps, share sheet and calendar", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const { me, visit, params } = await addVisit("15:00");
  await renderInApp(VisitDetailScreen, { me, params });

  await press("Open the site in maps");
  const maps = Platform.OS === "android" ? "geo:0,0?q=" : "https://maps.apple.com/?q=";
  expect(Linking.openURL).toHaveBeenLastCalledWith(maps + encodeURIComponent(visit.projectAddress));

  await press("Share the details");
  expect(share.mock.lastCall[0].message).toMatch(
    new RegExp(`^Hello ${visit.leadName}, .*3:00 pm.*${visit.passUrl}$`),
  );

  await press("Add to calendar");
  await waitFor(() => expect(createEventInCalendarAsync).toHaveBeenCalled());
  expect(createEventInCalendarAsync.mock.lastCall[0].title).toContain(visit.leadName);
});

test("inside the last hour, a visit says why it is fixed and calls the desk", async () => {
  const { me, visit, params } = await addVisit("12:00");
  await stopClockAt("11:01");
  await renderInApp(VisitDetailScreen, { me, params });

  await press("Call the desk");
  expect(Linking.openURL).toHaveBeenLastCalledWith(`tel:${visit.deskPhone}`);
  expect(screen.getByText(/Changes closed at 11:00 am, 1 hour before/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Reschedule|Cancel visit/ })).toBeNull();
});

test("staff cannot move a visit without a reason", async () => {
  const { visit, params } = await addVisit("13:00");
  const me = await signInAs(PHONES.staff);
  const { navigation } = await renderInApp(VisitFormScreen, { me, params });
  await press(/^5:00 pm/, "radio");
  await press("Save changes");
  await screen.findByText("Give the agent a reason.");

  fireEvent.changeText(screen.getByLabelText("Reason"), "Lift repairs");
  await press("Save changes");
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe("Beneath"));
  expect((await api.get(`/visits/${visit.id}`)).data).toMatchObject({
    status: "confirmed",
    scheduledAt: atIndiaTime(DATE, "17:00"),
  });
});

test("the grid marks the slots close to the agent's other visits, and still offers them", async () => {
  await addVisit("14:00", PHONES.owner);
  const { me, lead } = await addLead(PHONES.owner);
  await renderInApp(VisitFormScreen, { me, params: { leadId: lead.id } });
  const marked = await screen.findAllByRole("radio", { name: /overlaps/, disabled: false });
  const times = marked.map(({ props }) => props.accessibilityLabel.split(",")[0]);
  expect(times).toEqual(["1:30 pm", "2:00 pm", "2:30 pm"]);
});

test("an owner narrows the firm's visits to one member", async () => {
  const agents = await addVisit("16:00");
  const { me, visit } = await addVisit("16:30", PHONES.owner);
  await renderInApp(<VisitList />, { me });
  await screen.findByText(visit.leadName);

  await press("Filter by team member");
  await screen.findByRole("radio", { name: new RegExp(me.member.name) });
  fireEvent.changeText(screen.getByLabelText("Search by name or phone"), "sharma");
  await waitFor(() => expect(screen.queryByText(me.member.name)).not.toBeOnTheScreen());
  await press(new RegExp(agents.me.member.name), "radio");
  await screen.findByText(agents.visit.leadName);
  expect(screen.queryByText(visit.leadName)).toBeNull();
});
