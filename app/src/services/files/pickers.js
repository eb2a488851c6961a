// The system's pickers. A picker's name, type, size and dimensions cannot be trusted.
import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { copyFromProvider, photoTakenSince } from "./localFile";

// The picker's own editor crops only squares on iOS.
const PHOTO_OPTIONS = {
  mediaTypes: ["images"],
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode: "compatible",
};
// Systems give a CSV file any of the first four.
const SHEET_TYPES = [
  "text/*",
  "text/csv",
  "application/csv",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

const uriOf = (result) => result?.assets?.[0]?.uri ?? null;

let photoUnanswered = false;

// After a launch that it never answered, Android's picker calls the next one cancelled, unopened.
const choosePhoto = async (launch) => {
  const isJammed = photoUnanswered;
  photoUnanswered = true;
  try {
    const result = await launch();
    return uriOf(isJammed && result.canceled ? await launch() : result);
  } finally {
    photoUnanswered = false;
  }
};

let choosingDocument = false;

const chooseDocument = async (type) => {
  // A second launch would throw.
  if (choosingDocument) return null;
  choosingDocument = true;
  try {
    // In Expo Go, Android's picker would copy the file to a folder that the app may not read.
    const copyToCacheDirectory = Platform.OS !== "android";
    const [chosen] = (await getDocumentAsync({ type, copyToCacheDirectory })).assets ?? [];
    if (!chosen) return null;
    const uri = copyToCacheDirectory ? chosen.uri : await copyFromProvider(chosen.uri);
    return { uri, name: chosen.name };
  } finally {
    choosingDocument = false;
  }
};

/** Each gives the address of the app's own copy of what was chosen, or null. */
export const PICKERS = {
  camera: (purpose) => {
    const cameraType = purpose === "photo" ? "front" : "back";
    return choosePhoto(() => ImagePicker.launchCameraAsync({ ...PHOTO_OPTIONS, cameraType }));
  },
  library: () => choosePhoto(() => ImagePicker.launchImageLibraryAsync(PHOTO_OPTIONS)),
  file: async (purpose) => {
    const type = purpose === "document" ? ["application/pdf", "image/*"] : ["image/*"];
    return (await chooseDocument(type))?.uri ?? null;
  },
};

/** The `{uri, name}` of the workbook or CSV file that the user chose, or null. */
export const pickSheetFile = () => chooseDocument(SHEET_TYPES);

/** Android drops a photo's launch, though not a document's, with the activity that began it. */
export const outlivesActivity = (source) => Platform.OS !== "android" || source === "file";

/**
 * The photo of a launch that was never answered, or null. The picker keeps it when the whole app
 * was killed. When only the activity was, just the file that the camera wrote is left.
 */
export const unansweredPhoto = async (launchedAt) =>
  Platform.OS === "android"
    ? (uriOf(await ImagePicker.getPendingResultAsync()) ?? photoTakenSince(launchedAt))
    : null;

/** Only the camera needs permission. This asks for it, where the system still lets an app ask. */
export const askForCamera = async () => (await ImagePicker.requestCameraPermissionsAsync()).granted;

export const mayUseCamera = async () => (await ImagePicker.getCameraPermissionsAsync()).granted;

/** On Android 9 and older, the camera asks for storage too as it opens. */
export const isPermissionRefusal = (error) => error.code === "ERR_USER_REJECTED_PERMISSIONS";
