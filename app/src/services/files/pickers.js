import AsyncStorage from "@react-native-async-storage/async-storage";
import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";

const AWAITING_FIELD = "field-awaiting-photo";

// The picker's own editor crops only squares on iOS.
const PHOTO_OPTIONS = {
  mediaTypes: ["images"],
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode: "compatible",
};

let pickerIsOpen = false;

// A picker's name, type, size and dimensions cannot be trusted, so only the address is taken.
const uriOf = (result) => result?.assets?.[0]?.uri ?? null;

// Android may kill the app behind the camera: first note whose photo this is.
const recoverably = async (field, launch) => {
  await AsyncStorage.setItem(AWAITING_FIELD, field);
  try {
    return await launch();
  } finally {
    await forgetAwaitedPhoto();
  }
};

const LAUNCHERS = {
  camera: ({ field, purpose }) =>
    recoverably(field, () =>
      ImagePicker.launchCameraAsync({
        ...PHOTO_OPTIONS,
        cameraType: purpose === "photo" ? "front" : "back",
      }),
    ),
  library: ({ field }) =>
    recoverably(field, () => ImagePicker.launchImageLibraryAsync(PHOTO_OPTIONS)),
  file: ({ purpose }) =>
    getDocumentAsync({
      type: purpose === "photo" ? ["image/*"] : ["application/pdf", "image/*"],
      copyToCacheDirectory: true,
    }),
};

/** Only the camera needs permission. This asks for it, where the system still lets an app ask. */
export const askForCamera = async () => (await ImagePicker.requestCameraPermissionsAsync()).granted;

export const mayUseCamera = async () => (await ImagePicker.getCameraPermissionsAsync()).granted;

// A second picker throws while one is open.
const alone = async (launch) => {
  if (pickerIsOpen) return null;
  pickerIsOpen = true;
  try {
    return await launch();
  } finally {
    pickerIsOpen = false;
  }
};

/** The address of what the user chose from `camera`, `library` or `file`, or null. */
export const pickFrom = async (source, target) =>
  uriOf(await alone(() => LAUNCHERS[source](target)));

// Systems give a CSV file any of these types.
const CSV_TYPES = ["text/*", "text/csv", "application/csv", "application/vnd.ms-excel"];

/** The `{uri, name}` of the CSV file that the user chose, or null. */
export const pickCsvFile = async () => {
  const result = await alone(() =>
    getDocumentAsync({ type: CSV_TYPES, copyToCacheDirectory: true }),
  );
  return result?.assets?.[0] ?? null;
};

/** The photo that was being taken for this field when the app was killed, or null. */
export const recoverPhoto = async (field) => {
  if ((await AsyncStorage.getItem(AWAITING_FIELD)) !== field || pickerIsOpen) return null;
  await forgetAwaitedPhoto();
  return uriOf(await ImagePicker.getPendingResultAsync());
};

export const forgetAwaitedPhoto = () => AsyncStorage.removeItem(AWAITING_FIELD);
