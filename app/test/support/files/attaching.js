import "./phoneRequests";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";
import { api } from "../../../src/services/api";
import { forgetFiles } from "../../../src/services/files/forgetFiles";
import { PHONES, signInAs, withSampleServer } from "../server";
import { emptyCache, writeToCache } from "./fileSystem";
import { exchange } from "./network";
import { requireInNode } from "./node";

export const fixtures = requireInNode("../../../../server/test/support/files.js");
export const sizeOfImage = async (image) => {
  const { width, height } = await requireInNode("sharp")(image).metadata();
  return { width, height };
};

/** Each test starts signed in to the real server, on a phone with an empty cache. */
export const withSignedInPhone = () => {
  withSampleServer();
  beforeEach(async () => {
    api.defaults.adapter = "xhr";
    await signInAs(PHONES.owner);
    await forgetFiles();
    emptyCache();
    jest.clearAllMocks();
  });
};

export const press = async (name) => {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
};

/** What a picker gives. Everything it says of the file is wrong, as it can be on a phone. */
export const pickerResult = (content) => ({
  canceled: false,
  assets: [
    {
      uri: writeToCache("प्रमाणपत्र 1.jpeg", content),
      mimeType: null,
      size: null,
      fileSize: 1_000_000,
      width: 1800,
      height: 1200,
    },
  ],
});

const PICKERS = {
  "Take a photo": launchCameraAsync,
  "Choose from library": launchImageLibraryAsync,
  "Choose a file": getDocumentAsync,
};

export const choose = async (content, source = "Choose a file") => {
  PICKERS[source].mockResolvedValueOnce(pickerResult(content));
  await press(/: Add a photo|^Replace|^Choose another/);
  await press(source);
};

const pass = exchange.getMockImplementation();

/** Keeps the next request from the server until the function that this gives is called. */
export const holdNextRequest = () => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  exchange.mockImplementationOnce(async (url, options) => {
    options.signal.addEventListener("abort", release);
    await released;
    if (options.signal.aborted) throw new Error("Aborted");
    return pass(url, options);
  });
  return () => act(async () => release());
};
