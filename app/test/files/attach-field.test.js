import {
  choose,
  fixtures,
  holdNextRequest,
  openPicker,
  press,
  sizeOfImage,
  withSignedInPhone,
} from "../support/files/attaching";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { openSettings } from "expo-linking";
import { useState } from "react";
import { AppState, Modal, Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { FILE_LIMITS } from "#rules/files";
import { AttachField } from "../../src/components/attach/AttachField";
import { Button, Text } from "../../src/components/ui";
import { useUploading } from "../../src/hooks";
import { store } from "../../src/redux/store";
import { pickSheet } from "../../src/services/files/sheets";
import { forgetPick } from "../../src/services/files/openPick";
import { api, authHeaders, setToken } from "../../src/services/api";
import { pressBack } from "../support/backButton";
import { expectConsoleError } from "../support/consoleErrors";
import { cachedFiles } from "../support/files/fileSystem";
import { exchange } from "../support/files/network";
import { PhoneRequest } from "../support/files/phoneRequests";
import {
  destroyActivity,
  leavePendingPhoto,
  willChoose,
  willLinger,
} from "../support/files/pickers";
import { renderInApp, setConnected } from "../support/render";

jest.mock("expo-linking", () => ({ openSettings: jest.fn(async () => {}) }));
withSignedInPhone();

const EARLIER = { url: "/uploads/earlier", kind: "pdf", bytes: 2048 };

const renderForm = async ({ initial = null, ...props } = {}) => {
  const onChange = jest.fn();
  await renderInApp(function Form() {
    const [value, setValue] = useState(initial);
    const [onStep, setOnStep] = useState(true);
    const change = (next) => [setValue(next), onChange(next)];
    const field = { name: "certificate", label: "Certificate", value, ...props };
    return (
      <>
        {onStep && <AttachField {...field} onChange={change} />}
        <Button title="Other step" onPress={() => setOnStep(!onStep)} />
        <Text>{useUploading() ? "Form waits" : "Form is free"}</Text>
      </>
    );
  });
  const stored = async () => {
    await waitFor(() => expect(onChange).toHaveBeenCalledTimes(1));
    const { url } = onChange.mock.lastCall[0];
    return (await exchange(api.getUri({ url }), { headers: authHeaders() })).body;
  };
  return { onChange, stored };
};

test("a PDF arrives byte for byte, whatever the picker calls it", async () => {
  const pdf = await fixtures.makePdf({ bytes: 12_609 });
  const { stored, onChange } = await renderForm();
  await choose(pdf);
  expect((await stored()).equals(pdf)).toBe(true);
  expect(onChange).toHaveBeenCalledWith({ url: expect.any(String), kind: "pdf", bytes: 12_609 });
  expect(PhoneRequest.latest.timeout).toBe(0);
  expect(cachedFiles()).toEqual([onChange.mock.lastCall[0].url.split("/").pop()]);
});

test("a PDF that its provider streams arrives whole", async () => {
  const pdf = await fixtures.makePdf();
  const { stored } = await renderForm();
  willChoose({ content: pdf, provider: "streaming" });
  await openPicker("Choose a file");
  expect((await stored()).equals(pdf)).toBe(true);
});

test("a doubled tap opens one picker, and its file arrives", async () => {
  const { stored } = await renderForm();
  const finish = willLinger();
  await press(/Add a photo/);
  const row = await screen.findByRole("button", { name: "Choose a file" });
  await act(async () => [fireEvent.press(row), fireEvent.press(row)]);
  await waitFor(() => expect(getDocumentAsync).toHaveBeenCalled());
  expect(await pickSheet()).toBeNull();
  finish({ content: await fixtures.makePdf() });
  await stored();
  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
});

test("a photo is cropped by a drag, checked, cropped again and uploaded", async () => {
  const { stored } = await renderForm();
  await choose(await fixtures.makeImage({ orientation: 6 }), "Take a photo");
  expect(ImagePicker.launchCameraAsync.mock.lastCall[0]).toMatchObject({
    mediaTypes: ["images"],
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: "compatible",
  });

  // The picture shows at 300 by 400, inside a margin of 28.
  const layout = { width: 356, height: 456 };
  fireEvent(await screen.findByTestId("crop-stage"), "layout", { nativeEvent: { layout } });
  const [start, end] = [
    { x: 178, y: 28 },
    { x: 178, y: 228 },
  ];
  await act(async () =>
    fireGestureHandler(getByGestureTestId("crop-drag"), [start, start, end, end]),
  );
  await press("Crop");
  await screen.findByText(/600 × 400 px/);
  expect(screen.getByText(/too small to read/)).toBeOnTheScreen();

  // iOS would not show one while its picker closes.
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  await (Platform.OS === "android" ? act(async () => pressBack()) : press("Crop again"));
  await press("Crop");
  await press("Crop again");
  await press("Adjust");
  await press("Move in the left edge");
  await press("Crop");
  await press("Use this photo");
  const image = await stored();
  expect(await sizeOfImage(image)).toEqual({ width: 585, height: 400 });
  expect(await fixtures.coloursOf(image)).toEqual(["blue", "yellow", "blue", "yellow"]);
});

test("a file that cannot be used is refused before a byte is sent, and the earlier one stays", async () => {
  const { onChange } = await renderForm({ initial: EARLIER });
  const cases = [
    [await fixtures.makePdf({ bytes: FILE_LIMITS.pdfBytes + 1 }), /larger than 10 MB/],
    [fixtures.makeUndecodableHeic(), /can't open that picture.*choose a PDF/],
    [Buffer.alloc(0), /empty/],
    [Buffer.from("PK\x03\x04 a Word file"), /Send a PDF, or a JPEG/],
  ];
  for (const [content, message] of cases) {
    await choose(content);
    await screen.findByText(message);
    expect(screen.getByText("PDF · 2 KB")).toBeOnTheScreen();
  }
  expect([exchange.mock.calls, onChange.mock.calls, cachedFiles()]).toEqual([[], [], []]);
});

test("a profile photo takes no PDF", async () => {
  await renderForm({ purpose: "photo" });
  await choose(await fixtures.makePdf());
  expect(await screen.findByText(/isn't a picture/)).toBeOnTheScreen();
});

test("a locked PDF is refused with the server's reason, and no Retry", async () => {
  const { stored } = await renderForm();
  await choose(await fixtures.makeEncryptedPdf({ password: "secret" }));
  await screen.findByText(/unlocked copy/);
  expect(screen.queryByText("Retry")).toBeNull();
  await choose(await fixtures.makeEncryptedPdf());
  expect((await stored()).length).toBeGreaterThan(0);
});

test("a denied camera is explained until Settings allows it, and other sources ask nothing", async () => {
  await renderForm();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({
    granted: false,
    canAskAgain: false,
  });
  await press(/Add a photo/);
  await press("Take a photo");
  await press("Open Settings");
  expect(openSettings).toHaveBeenCalled();

  for (const source of ["Choose from library", "Choose a file"]) {
    await press(/Add a photo/);
    await press(source);
  }
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
  expect(ImagePicker.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);

  await act(async () => AppState.addEventListener.mock.lastCall[1]("active"));
  expect(screen.queryByText("Open Settings")).toBeNull();
});

test("a camera that throws is explained", async () => {
  expectConsoleError(/No activity found/);
  await renderForm();
  ImagePicker.launchCameraAsync.mockRejectedValueOnce(new Error("No activity found"));
  await press(/Add a photo/);
  await press("Take a photo");
  expect(await screen.findByText(/camera didn't open/)).toBeOnTheScreen();
});

const useThePhoto = async (stored) => {
  await press("Crop");
  await press("Use this photo");
  expect(await fixtures.coloursOf(await stored())).toEqual(fixtures.QUADRANTS);
};

/** Gives a function with which the user makes their choice. */
const unmountBehind = async (source, picker) => {
  await renderForm();
  const finish = willLinger();
  await openPicker(source);
  await waitFor(() => expect(picker).toHaveBeenCalled());
  screen.unmount();
  return finish;
};

test("a photo that comes after its field has unmounted waits for that field", async () => {
  const finish = await unmountBehind("Choose from library", ImagePicker.launchImageLibraryAsync);
  finish({ content: await fixtures.makeImage() });
  await renderForm({ name: "profilePhoto" });
  expect(screen.queryByText("Crop")).toBeNull();
  screen.unmount();
  await useThePhoto((await renderForm()).stored);
});

if (Platform.OS === "android") {
  test("Android 9's refusal of storage, which its camera needs, leads to Settings", async () => {
    await renderForm();
    ImagePicker.launchCameraAsync.mockRejectedValueOnce({ code: "ERR_USER_REJECTED_PERMISSIONS" });
    await openPicker("Take a photo");
    expect(await screen.findByText("Open Settings")).toBeOnTheScreen();
  });

  describe("when Android destroys the activity behind a picker", () => {
    const comeBackWith = async (choice, source, picker) => {
      const finish = await unmountBehind(source, picker);
      destroyActivity();
      finish(choice);
      return renderForm();
    };

    test("the photo opens in crop, and the camera opens again", async () => {
      const content = await fixtures.makeImage();
      const { stored } = await comeBackWith(
        { content },
        "Take a photo",
        ImagePicker.launchCameraAsync,
      );
      await press("Crop");
      willChoose({ content });
      await press("Retake");
      await useThePhoto(stored);
    });

    test.each([
      ["Take a photo", ImagePicker.launchCameraAsync],
      ["Choose from library", ImagePicker.launchImageLibraryAsync],
    ])("and nothing comes of %s, it says how to go on, which works", async (source, picker) => {
      const { stored } = await comeBackWith(null, source, picker);
      await screen.findByText(/none came back.*Try again/);
      await choose(await fixtures.makeImage(), source);
      await useThePhoto(stored);

      picker.mockClear();
      await openPicker(source);
      await screen.findByRole("button", { name: "Replace Certificate", disabled: false });
      expect(picker).toHaveBeenCalledTimes(1);
    });

    test("a chosen PDF is uploaded", async () => {
      const content = await fixtures.makePdf();
      const { stored } = await comeBackWith({ content }, "Choose a file", getDocumentAsync);
      expect((await stored()).equals(content)).toBe(true);
    });
  });

  test("a photo taken as the whole app was killed opens in crop, for its own field only", async () => {
    const finish = await unmountBehind("Take a photo", ImagePicker.launchCameraAsync);
    const kept = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await forgetPick();
    finish(null);
    await AsyncStorage.multiSet(kept);

    leavePendingPhoto(await fixtures.makeImage());
    await renderForm({ name: "profilePhoto" });
    expect(ImagePicker.getPendingResultAsync).not.toHaveBeenCalled();
    screen.unmount();
    await useThePhoto((await renderForm()).stored);
  });
}

test("an upload shows its progress, goes on when its field leaves, and still delivers", async () => {
  const { stored } = await renderForm();
  const release = holdNextRequest();
  await choose(await fixtures.makePdf());
  await waitFor(() => expect(exchange).toHaveBeenCalled());
  for (const percent of [40, 75]) {
    act(() => PhoneRequest.latest.reportProgress(percent, 100));
    await screen.findByText(`Uploading… ${percent}%`);
  }

  await press("Other step");
  expect(screen.getByText("Form waits")).toBeOnTheScreen();
  await release();
  await stored();
  expect(screen.getByText("Form is free")).toBeOnTheScreen();
  await press("Other step");
  expect(screen.getByText("Uploaded")).toBeOnTheScreen();
});

describe("on a weak signal", () => {
  const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  const startHeldUpload = async () => {
    const form = await renderForm();
    const release = holdNextRequest();
    await choose(await fixtures.makePdf());
    await waitFor(() => expect(exchange).toHaveBeenCalled());
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
    act(() => PhoneRequest.latest.reportProgress(1, 100));
    return { ...form, release, request: PhoneRequest.latest };
  };
  afterEach(() => jest.useRealTimers());

  test("an upload that takes minutes, and is then silent while buffers empty, arrives", async () => {
    const { stored, release, request } = await startHeldUpload();
    for (let percent = 5; percent <= 100; percent += 5) {
      await pass(10);
      expect(screen.queryByText("Retry")).toBeNull();
      act(() => request.reportProgress(percent, 100));
    }
    await pass(75);
    expect(screen.getByText("Slow or stalled")).toBeOnTheScreen();
    jest.useRealTimers();
    await release();
    await stored();
    expect(exchange.mock.calls.filter(([, { body }]) => body)).toHaveLength(1);
  });

  test("a silent one offers Retry after 15 seconds, while it goes on trying", async () => {
    const { stored, request } = await startHeldUpload();
    await pass(14);
    expect(screen.queryByText("Retry")).toBeNull();
    await pass(1);
    expect(screen.getByText("Slow or stalled")).toBeOnTheScreen();
    expect(screen.getByText("Form waits")).toBeOnTheScreen();

    act(() => request.reportProgress(30, 100));
    expect(screen.getByText("Uploading… 30%")).toBeOnTheScreen();
    await pass(15);
    expect(request.aborter.signal.aborted).toBe(false);
    jest.useRealTimers();
    await press("Retry");
    await stored();
    expect(request.aborter.signal.aborted).toBe(true);
  });

  test("one that is silent for 90 seconds has failed", async () => {
    await startHeldUpload();
    await pass(90);
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByText("Form is free")).toBeOnTheScreen();
  });
});

test("cancelling an upload brings back the earlier file", async () => {
  const { onChange } = await renderForm({ initial: EARLIER });
  holdNextRequest();
  await choose(await fixtures.makePdf());
  await waitFor(() => expect(exchange).toHaveBeenCalled());
  await press("Cancel upload of Certificate");
  expect(screen.getByText("PDF · 2 KB")).toBeOnTheScreen();
  expect(PhoneRequest.latest.aborter.signal.aborted).toBe(true);
  expect([onChange.mock.calls, cachedFiles()]).toEqual([[], []]);
});

test("offline, an upload fails at once and is never sent by itself", async () => {
  const { stored } = await renderForm();
  await setConnected(false);
  await choose(await fixtures.makePdf());
  await screen.findByText(/You're offline/);
  await setConnected(true);
  await screen.findByText(/^You're back online/);
  expect(exchange).not.toHaveBeenCalled();
  await press("Retry");
  expect((await stored()).length).toBeGreaterThan(0);
});

test("a 9 MB PDF with a dead token ends the session, with no spinner and no talk of offline", async () => {
  await renderForm();
  setToken("dead");
  await choose(await fixtures.makePdf({ bytes: 9_000_000 }));
  await waitFor(() => expect(store.getState().session.expired).toBe(true));
  await screen.findByText("Form is free");
  expect(screen.queryByText(/offline|connection/i)).toBeNull();
  expect(cachedFiles()).toEqual([]);
});
