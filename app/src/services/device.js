import * as Linking from "expo-linking";
import { Share } from "react-native";
import { toast } from "./toast";

export const openLink = (url) =>
  Linking.openURL(url).catch(() => toast.error("No app on this phone can open that."));

export const callPhone = (phone) => openLink(`tel:${phone}`);

export const shareText = (message) =>
  Share.share({ message }).catch(() => toast.error("Sharing didn't open. Try again."));

export const openSettings = () =>
  Linking.openSettings().catch(() => toast.error("Open Settings, then choose Channel Partner."));

/** Only a browser has an address that would lead the next account to the last one's screen. */
export const forgetAddress = () => {};
