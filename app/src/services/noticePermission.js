import AsyncStorage from "@react-native-async-storage/async-storage";
import { isRunningInExpoGo } from "expo";

const ASKED = "asked-to-notify";

// Merely importing expo-notifications crashes Expo Go on Android.
const withModule = async (ask) =>
  isRunningInExpoGo() ? "unavailable" : ask(require("expo-notifications"));

/** Both give `granted`, `denied`, `undetermined` or `unavailable`. */
export const readPermission = () =>
  withModule(async (notifications) => {
    const { status, canAskAgain } = await notifications.getPermissionsAsync();
    // Android 13 gives the same answer before it has asked as after one refusal.
    const mayBeUnasked = status === "denied" && canAskAgain;
    return mayBeUnasked && !(await AsyncStorage.getItem(ASKED)) ? "undetermined" : status;
  });

export const askPermission = () =>
  withModule(async (notifications) => {
    const { status } = await notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(ASKED, "yes");
    return status;
  });
