import "./phoneRequests";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { api } from "../../../src/services/api";
import { forgetFiles } from "../../../src/services/files/forgetFiles";
import { PHONES, signInAs, withSampleServer } from "../server";
import { emptyCache } from "./fileSystem";
import { exchange } from "./network";
import { requireInNode } from "./node";
import { willChoose } from "./pickers";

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

export const openPicker = async (source) => {
  await press(/: Add a photo|^Replace|^Choose another/);
  await press(source);
};

export const choose = async (content, source = "Choose a file") => {
  willChoose({ content });
  await openPicker(source);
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
