// What the bottom sheet and FlashList would get wrong on a phone, left to their defaults.
import { fixtures, press, withSignedInPhone } from "./support/files/attaching";
import BottomSheet from "@gorhom/bottom-sheet";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { useState } from "react";
import { ScrollView } from "react-native";
import { Button, Field, PagedList, Text } from "../src/components/ui";
import { ProtectedImage } from "../src/components/viewer/ProtectedImage";
import { Sheet } from "../src/modals";
import { api } from "../src/services/api";
import { formWith } from "../src/services/files/localFile";
import { pressBack } from "./support/backButton";
import { writeToCache } from "./support/files/fileSystem";
import { renderInApp } from "./support/render";

withSignedInPhone();

describe("a sheet", () => {
  const openSheet = async () => {
    const screenAndSheet = await renderInApp(function Page() {
      const [open, setOpen] = useState(false);
      return (
        <>
          <Button title="Open" onPress={() => setOpen(true)} />
          <Sheet open={open} title="Reason" onClose={() => setOpen(false)}>
            <Field label="Note" onChangeText={() => {}} />
          </Sheet>
        </>
      );
    });
    await press("Open");
    return screenAndSheet;
  };
  const sheetProps = () => screen.UNSAFE_getByType(BottomSheet).props;

  test("closes on Android's Back, and its screen stays", async () => {
    const { navigation } = await openSheet();
    await act(async () => pressBack());
    await waitFor(() => expect(screen.queryByText("Reason")).not.toBeOnTheScreen());
    expect(navigation.getCurrentRoute().name).toBe("Subject");
  });

  test("closes on a swipe down, but neither that nor Back throws away what was typed", async () => {
    await openSheet();
    expect(sheetProps().enablePanDownToClose).toBe(true);
    await act(async () => fireEvent.changeText(screen.getByLabelText("Note"), "Late"));
    expect(sheetProps().enablePanDownToClose).toBe(false);
    await act(async () => pressBack());
    expect(screen.getByText("What you typed has not been saved.")).toBeOnTheScreen();
  });

  test("gives a screen reader its parts one by one, and nothing beneath it", async () => {
    await openSheet();
    expect(sheetProps().accessible).toBe(false);
    expect(screen.getByRole("button", { name: "Close" })).toBeOnTheScreen();
    // VoiceOver heeds the first of these, and TalkBack only the second.
    const within = (prop, text) =>
      screen
        .UNSAFE_getAllByProps({ [prop]: true })
        .some((part) => part.findAllByProps({ children: text }).length > 0);
    expect([within("aria-modal", "Reason"), within("aria-hidden", "Open")]).toEqual([true, true]);
  });
});

describe("a list", () => {
  /** Gives a function that replaces its items. */
  const showList = async (first, renderItem) => {
    let show;
    await renderInApp(function List() {
      const [items, setItems] = useState(first);
      show = setItems;
      return <PagedList query={{ data: {}, items }} renderItem={renderItem} />;
    });
    return (items) => act(async () => show(items));
  };

  test("is not pinned to its first row, so one added above it is in sight", async () => {
    const show = await showList([{ id: "Asha" }], ({ id }) => <Text>{id}</Text>);
    await show([{ id: "Bina" }, { id: "Asha" }]);
    await screen.findByText("Bina");
    expect(screen.UNSAFE_getByType(ScrollView).props.maintainVisibleContentPosition).toBeFalsy();
  });

  test("clears the last person's picture from a row that it recycles", async () => {
    const upload = async () => {
      const uri = writeToCache("photo.jpg", await fixtures.makeImage());
      return { id: (await api.post("/uploads", await formWith(uri))).data.url };
    };
    const [one, other] = [await upload(), await upload()];
    const show = await showList([one], ({ id }) => <ProtectedImage url={id} />);
    const pictures = () =>
      screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.recyclingKey);
    await waitFor(() => expect(pictures()).toEqual([one.id]));
    await show([other]);
    await waitFor(() => expect(pictures()).toEqual([other.id]));
  });
});
