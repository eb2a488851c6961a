// expo-image-picker and expo-document-picker, as their native sources behave.
import { Platform } from "react-native";
import { provide, writeToCache, writeToExpoGosCache } from "./fileSystem";

const CANCELLED = { canceled: true, assets: null };
// All that a picker says of a file can be wrong.
const NAME = "प्रमाणपत्र 1.jpeg";
const resultOf = (uri, name = NAME) => ({
  canceled: false,
  assets: [{ uri, name, mimeType: null, size: null, fileSize: 1e6, width: 1800, height: 1200 }],
});

let nextChoice = Promise.resolve(null);
let isChoosingPhoto = false;
let isChoosingDocument = false;
let activity = 0;

/** What the user does in the next picker to open: `{content, name?, provider?}`, or null. */
export const willChoose = (choice) => (nextChoice = Promise.resolve(choice));

/** Keeps the next picker open until the function that this gives is called with a choice. */
export const willLinger = () => {
  let choose;
  nextChoice = new Promise((resolve) => (choose = resolve));
  return choose;
};

const userChooses = () => {
  const choice = nextChoice;
  willChoose(null);
  return choice;
};

/** Android destroys the activity behind a picker. The native modules and JavaScript live on. */
export const destroyActivity = () => (activity += 1);

const launchForPhoto = (isCamera) => async () => {
  if (isChoosingPhoto && Platform.OS === "android") {
    isChoosingPhoto = false;
    return CANCELLED;
  }
  isChoosingPhoto = true;
  const launchedIn = activity;
  const write = (content) => writeToCache(`${crypto.randomUUID()}.jpg`, content, "ImagePicker");
  const choice = await userChooses();
  if (activity !== launchedIn) {
    // The answer goes to a launcher that is no longer registered, and not to the pending result.
    if (isCamera) write(choice?.content ?? "");
    return new Promise(() => {});
  }
  isChoosingPhoto = false;
  return choice ? resultOf(write(choice.content)) : CANCELLED;
};

export const imagePicker = {
  getCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(launchForPhoto(true)),
  launchImageLibraryAsync: jest.fn(launchForPhoto(false)),
  getPendingResultAsync: jest.fn(async () => null),
};

/** What the picker keeps for an app that was killed whole. */
export const leavePendingPhoto = (content) =>
  imagePicker.getPendingResultAsync.mockResolvedValueOnce(resultOf(writeToCache(NAME, content)));

// Android is as in Expo Go. Without a copy, iOS gives an address that the app may not keep.
const addressOf = ({ content, provider = "downloads" }, isCopied) => {
  if (Platform.OS === "android") {
    return isCopied ? writeToExpoGosCache(content) : provide(content, provider);
  }
  return isCopied ? writeToCache(NAME, content) : "file:///private/gone";
};

export const documentPicker = {
  getDocumentAsync: jest.fn(async ({ copyToCacheDirectory = true }) => {
    if (isChoosingDocument) throw new Error("Different document picking in progress.");
    isChoosingDocument = true;
    const choice = await userChooses();
    isChoosingDocument = false;
    return choice ? resultOf(addressOf(choice, copyToCacheDirectory), choice.name) : CANCELLED;
  }),
};
