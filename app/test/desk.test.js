import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { atIndiaTime, indiaDate, shiftDate, toInstant } from "#rules/time";
import { StaffActions } from "../src/components/desk/StaffActions";
import { RequestsSection } from "../src/components/desk/RequestsSection";
import { VisitRulesScreen } from "../src/screens/desk/VisitRulesScreen";
import { Screen } from "../src/components/ui";
import { api } from "../src/services/api";
import { refreshScreens } from "../src/services/queryCache";
import { renderInApp } from "./support/render";
import { PHONES, postAs, signInAs, withSampleServer } from "./support/server";

withSampleServer();

const inTwoDays = (clock) => atIndiaTime(shiftDate(indiaDate(toInstant(Date.now())), 2), clock);
const read = async (path) => (await api.get(path)).data;
const press = (name, role = "button") =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

let serial = 0;
let me;
let project;

beforeEach(async () => {
  project = await postAs(PHONES.staff, "/projects", {
    name: `Site ${(serial += 1)}`,
    city: "Pune",
    status: "launched",
    startingPrice: 8_500_000,
    commissionRate: 2,
    taxRate: 18,
  });
  me = await signInAs(PHONES.staff);
});

const request = async (name, clock) => {
  const lead = await postAs(PHONES.agent, "/leads", {
    name,
    phone: `97000${10_000 + (serial += 1)}`,
  });
  const { id } = await postAs(PHONES.agent, "/visits", {
    leadId: lead.id,
    projectId: project.id,
    scheduledAt: inTwoDays(clock),
    attendees: 2,
  });
  return read(`/visits/${id}`);
};

const moveTo = (visit, clock) =>
  postAs(PHONES.agent, `/visits/${visit.id}/reschedule`, { scheduledAt: inTwoDays(clock) });
const statusOf = async (visit) => (await read(`/visits/${visit.id}`)).status;

const openRequests = async (count) => {
  await renderInApp(
    (props) => (
      <Screen scroll={false}>
        <RequestsSection {...props} />
      </Screen>
    ),
    { me },
  );
  fireEvent.press(await screen.findByRole("radio", { name: `${project.name} · ${count}` }));
  await screen.findByText(new RegExp(`^${count} requests? waiting`));
};

test("confirming a request that has just moved confirms nothing, and says where it went", async () => {
  const visit = await request("Asha", "11:00");
  await openRequests(1);
  await moveTo(visit, "16:00");

  await press("Confirm: Asha");
  await screen.findByText(/just changed Asha's visit. It is now: Requested, .* 4:00 pm/);
  expect(within(screen.getByLabelText("Asha")).getByText("4:00 pm")).toBeTruthy();
  expect(await statusOf(visit)).toBe("requested");
});

test("the second tap of a double tap misses the request that takes the first one's place", async () => {
  const visits = [await request("Asha", "11:00"), await request("Bala", "12:00")];
  await openRequests(2);

  fireEvent.press(screen.getByRole("button", { name: "Confirm: Asha" }));
  fireEvent.press(screen.getByRole("button", { name: "Confirm: Bala" }));
  await screen.findByText("1 request waiting");
  expect(await Promise.all(visits.map(statusOf))).toEqual(["confirmed", "requested"]);
});

test("a ticked request that changes loses its tick, and one changed unseen is named", async () => {
  const [kept, seen, unseen] = [
    await request("Asha", "11:00"),
    await request("Bala", "12:00"),
    await request("Chitra", "13:00"),
  ];
  await openRequests(3);
  await press("Select all");
  await screen.findByText("3 selected");
  await moveTo(seen, "15:00");
  await act(refreshScreens);
  await screen.findByText("2 selected");
  await moveTo(unseen, "16:00");

  await press("Confirm 2");
  await screen.findByText("Confirmed 1 visit. 1 did not go through");
  expect(screen.getByText(/Chitra's visit. It is now: Requested/)).toBeTruthy();
  const statuses = await Promise.all([kept, seen, unseen].map(statusOf));
  expect(statuses).toEqual(["confirmed", "requested", "requested"]);
});

test("a sheet whose visit has changed keeps its reason, and a second try goes through", async () => {
  const visit = await request("Asha", "11:00");
  await renderInApp(<StaffActions visit={visit} />, { me });
  const submit = () =>
    act(async () =>
      fireEvent.press(screen.getAllByRole("button", { name: "Reject request" }).at(-1)),
    );
  await press("Reject request");
  await act(async () => fireEvent.changeText(screen.getByLabelText("Reason"), "No guide"));
  await moveTo(visit, "16:00");

  await submit();
  await screen.findByText(/It is now: Requested, .* 4:00 pm/);
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("No guide");
  await submit();
  await screen.findByText("Rejected: Asha");
  expect((await read(`/visits/${visit.id}`)).cancelReason).toBe("No guide");
});

test("rules in the wrong order cannot be saved, and saving keeps a colleague's change", async () => {
  await renderInApp(VisitRulesScreen, { me, params: { projectId: project.id } });
  await screen.findByText("Every booked visit fits these rules.");
  const choose = async (field, clock) => {
    await press(new RegExp(`^${field}:`));
    await press(clock, "radio");
  };

  await choose("First slot", "3:00 pm");
  await choose("Last slot", "2:00 pm");
  expect(screen.getByText("The last slot cannot start before the first.")).toBeTruthy();
  expect(screen.getByRole("button", { name: "Save rules" })).toBeDisabled();

  await choose("Last slot", "6:00 pm");
  await api.patch(`/projects/${project.id}/visit-rules`, { slotCapacity: 9 });
  await press("Save rules");
  await screen.findByText("Visit rules saved");
  expect((await read(`/projects/${project.id}`)).visitRules).toMatchObject({
    firstSlot: "15:00",
    lastSlot: "18:00",
    slotCapacity: 9,
  });
});

test("a buyer who comes early is counted as booked", async () => {
  const visit = await request("Asha", "11:00");
  const party = { scheduledAt: visit.scheduledAt, attendees: 5 };
  await postAs(PHONES.agent, `/visits/${visit.id}/reschedule`, party);
  await renderInApp(<StaffActions visit={await read(`/visits/${visit.id}`)} />, { me });

  await press("Here now");
  await screen.findByText("Booked for 5 people");
  await press("Check in");
  await screen.findByText("Checked in: Asha");
  expect(await read(`/visits/${visit.id}`)).toMatchObject({ status: "completed", attendees: 5 });
});

test("feedback keeps what a colleague added, and asks where both gave the interest", async () => {
  const { leadId } = await request("Asha", "11:00");
  const visit = await postAs(PHONES.staff, "/visits/walk-in", { leadId, projectId: project.id });
  await renderInApp(<StaffActions visit={visit} />, { me });
  await press("Host and feedback");
  await press("Hot", "radio");
  await api.post(`/visits/${visit.id}/feedback`, { interest: "cold", host: "Meera" });

  // The save waits for the answer below, so the press is not awaited.
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await screen.findByText("Theirs, saved now");
  fireEvent.press(screen.getByText("Yours"));
  await press("Save with this choice");
  await screen.findByText("Saved: Asha");
  const { feedback } = await read(`/visits/${visit.id}`);
  expect(feedback).toEqual({ interest: "hot", note: null, host: "Meera" });
});
