import { act, screen, waitFor } from "@testing-library/react-native";
import { PagedList, Text } from "../src/components/ui";
import { usePagedResource } from "../src/hooks/useResource";
import { api } from "../src/services/api";
import { refreshScreens } from "../src/services/queryCache";
import { renderInApp } from "./support/render";

const showList = async (pages) => {
  const asked = [];
  api.defaults.adapter = async (config) => {
    asked.push(config.params);
    const page = Number(config.params.cursor ?? 0);
    const nextCursor = page + 1 < pages.length ? String(page + 1) : null;
    const data = JSON.stringify({ items: pages[page], nextCursor });
    return { status: 200, headers: {}, config, data };
  };
  const renderItem = jest.fn(({ name }) => <Text>{name}</Text>);
  const List = () => <PagedList query={usePagedResource("/rows")} renderItem={renderItem} />;
  await renderInApp(List);
  await screen.findByText(pages[0][0].name);
  return { asked, renderItem };
};

test("a refresh draws again only the rows that changed", async () => {
  const rows = [
    { id: "a", name: "Asha" },
    { id: "b", name: "Bina" },
  ];
  const { renderItem } = await showList([rows]);
  await screen.findByText("Bina");
  renderItem.mockClear();
  rows[1].name = "Bina Rao";
  await act(refreshScreens);
  await screen.findByText("Bina Rao");
  expect(renderItem.mock.calls.map(([{ id }]) => id)).toEqual(["b"]);
});

test("pages after the first are asked for in a larger size", async () => {
  const { asked } = await showList([[{ id: "a", name: "Asha" }], [{ id: "b", name: "Bina" }]]);
  await screen.findByText("Bina");
  expect(asked).toEqual([{}, { cursor: "1", limit: 60 }]);
});

test("a row's size that is reported after a search has shortened the list harms nothing", async () => {
  const rows = ["Asha", "Bina", "Chitra"].map((name) => ({ id: name, name }));
  await showList([rows]);
  let cell = await screen.findByText("Chitra");
  while (!cell.props.onLayout) cell = cell.parent;
  const reportSize = cell.props.onLayout;

  rows.length = 1;
  await act(refreshScreens);
  await waitFor(() => expect(screen.queryByText("Chitra")).not.toBeOnTheScreen());
  await act(async () => reportSize({ nativeEvent: { layout: { width: 300, height: 77 } } }));
  expect(screen.getByText("Asha")).toBeTruthy();
});
