import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Linking, Share } from "react-native";
import { ProjectDetailScreen } from "../src/screens/projects/ProjectDetailScreen";
import { UnitImportScreen } from "../src/screens/publish/UnitImportScreen";
import { api } from "../src/services/api";
import { expectConsoleError } from "./support/consoleErrors";
import { cachedFiles } from "./support/files/fileSystem";
import { willChoose } from "./support/files/pickers";
import { columnsFor } from "../src/utils/unitGrid";
import { renderInApp } from "./support/render";
import { PHONES, signInAs, withSampleServer } from "./support/server";

withSampleServer();

const press = async (name) => {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
};
const firstOf = async (path, params) => (await api.get(path, { params })).data.items[0];

const openAs = async (phone, Screen, params) => {
  const me = await signInAs(phone);
  const project = await firstOf("/projects", { search: "Lakeside" });
  await renderInApp(Screen, { me, params: { projectId: project.id, ...(await params?.()) } });
  return project;
};

test("an agent who comes from a lead blocks a unit in two taps", async () => {
  await openAs(PHONES.agent, ProjectDetailScreen, async () => ({
    section: "units",
    leadId: (await firstOf("/leads", { search: "Zoya" })).id,
  }));
  await screen.findByText("Choose a unit for Zoya Merchant");
  await press(/^A-101, .*Available/);
  await press("Block for 24 hours");
  await screen.findByText(/^(24:00:00|23:59:\d\d) left$/);
  await press("Close");
  await screen.findByRole("button", { name: "A-101, Yours, Blocked, Tower A" });
  expect(await firstOf("/blocks")).toMatchObject({ unitLabel: "A-101", leadName: "Zoya Merchant" });
});

test("a video opens outside the app, and is shared as text", async () => {
  const link = "https://example.com/lakeside-walk-through";
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue();
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await openAs(PHONES.agent, ProjectDetailScreen, () => ({ section: "collaterals" }));
  await press(/^Walk-through/);
  expect(openURL).toHaveBeenCalledWith(link);
  await press(/^Share Walk-through/);
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(link) });
});

test("a CSV is read from the picker's copy, which is then removed", async () => {
  const { id, unitCount } = await openAs(PHONES.staff, UnitImportScreen);
  expectConsoleError(/The provider has gone/);
  getDocumentAsync.mockRejectedValueOnce(new Error("The provider has gone."));
  await press("Choose a file");
  await screen.findByText(/could not be read/);

  const content = "Label;Tower;Floor;Area;Price\nD-1;D;1;950;₹85,00,000";
  willChoose({ content, name: "Tower D.csv" });
  await press("Choose a file");
  await screen.findByText("Tower D.csv");
  expect(cachedFiles()).toEqual([]);
  await press(/^Import \d+ units?$/);
  await waitFor(async () =>
    expect((await api.get(`/projects/${id}`)).data.unitCount).toBe(unitCount + 1),
  );
});

test.each([
  [4, 4, 4],
  [4, 9, 4],
  [4, 3, 2],
  [6, 4, 3],
  [12, 4, 4],
])("a floor of %i units with room for %i is drawn %i to a line", (units, room, columns) => {
  expect(columnsFor(units, room)).toBe(columns);
});
