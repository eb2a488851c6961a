import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import { PrintButton } from "../src/components/PrintButton";
import { printPage } from "../src/services/print";
import { renderInApp } from "./support/render";

jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }));

test("whatever users typed is printed as text", async () => {
  const typed = '</td><img src="x">&';
  const table = { columns: [typed], rows: [[typed]] };
  const sections = [{ heading: typed, text: typed, facts: [[typed, typed]], table }];
  await renderInApp(<PrintButton getPage={() => ({ title: typed, subtitle: typed, sections })} />);
  fireEvent.press(screen.getByRole("button", { name: "Print" }));
  await waitFor(() => expect(printAsync).toHaveBeenCalled());

  const { html } = printAsync.mock.lastCall[0];
  expect(html).not.toContain("<img");
  expect(html.match(/&lt;\/td&gt;&lt;img src=&quot;x&quot;&gt;&amp;/g)).toHaveLength(9);
});

test("cancelling the dialog is no failure, and anything else is", async () => {
  const failWith = (code) => {
    printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
    return printPage({ title: "Today", sections: [] });
  };
  await expect(failWith("ERR_PRINT_INCOMPLETE")).resolves.toBeUndefined();
  await expect(failWith("ERR_PRINTING_JOB_FAILED")).rejects.toThrow();
});
