import { press, withSignedInPhone } from "../support/files/attaching";
import { screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { ExportButton } from "../../src/components/reports/ExportButton";
import { File, contentOf } from "../support/files/fileSystem";
import { exchange } from "../support/files/network";
import { renderInApp } from "../support/render";

withSignedInPhone();

const SHARE = "Share Leads as CSV";
const Exporting = () => <ExportButton name="leads" filters={{ from: "2030-01-01", to: null }} />;

const pressShare = async () => {
  await waitFor(() => expect(screen.getByRole("button", { name: SHARE })).toBeEnabled());
  await press(SHARE);
};

test("an export reaches the share sheet afresh each time, and a network's own page never does", async () => {
  await renderInApp(Exporting);
  await pressShare();
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([new File(uri).name, mimeType]).toEqual(["Leads 2030-01-01.csv", "text/csv"]);
  expect(contentOf(uri).toString()).toMatch(/^\ufeffName,Phone,/);

  exchange.mockResolvedValueOnce({ status: 200, headers: {}, body: Buffer.from("<html>Wi-Fi") });
  await pressShare();
  await pressShare();
  await waitFor(() => expect(screen.getByRole("button", { name: SHARE })).toBeEnabled());
  expect([exchange.mock.calls.length, shareAsync.mock.calls.length]).toEqual([3, 2]);
});
