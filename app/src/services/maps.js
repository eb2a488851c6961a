import { Platform } from "react-native";
import { openLink } from "./device";

const SEARCH_FOR = Platform.select({
  android: "geo:0,0?q=",
  ios: "https://maps.apple.com/?q=",
  default: "https://www.google.com/maps/search/?api=1&query=",
});

/** Shows an address in the device's own maps app. */
export const openInMaps = (address) => openLink(SEARCH_FOR + encodeURIComponent(address));
