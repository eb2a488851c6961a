import { isRunningInExpoGo } from "expo";

const UNAVAILABLE = { status: "unavailable", canAskAgain: false };

// Merely importing expo-notifications crashes Expo Go on Android.
const withModule = async (ask) =>
  isRunningInExpoGo() ? UNAVAILABLE : ask(require("expo-notifications"));

/** Both give `granted`, `denied`, `undetermined` or `unavailable`. */
export const readPermission = async () =>
  (await withModule((module) => module.getPermissionsAsync())).status;

export const askPermission = async () =>
  (await withModule((module) => module.requestPermissionsAsync())).status;
