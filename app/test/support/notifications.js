// expo-notifications on iOS and on Android 13, for someone who refuses.
import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";

if (isRunningInExpoGo()) throw new Error("expo-notifications was removed from Expo Go.");

let refusals = 0;

// Android says `denied` from the start, and lets an app ask twice.
const answer = () =>
  Platform.OS === "android"
    ? { status: "denied", granted: false, canAskAgain: refusals < 2 }
    : { status: refusals ? "denied" : "undetermined", granted: false, canAskAgain: !refusals };

export const getPermissionsAsync = jest.fn(async () => answer());
export const requestPermissionsAsync = jest.fn(async () => {
  refusals += 1;
  return answer();
});
