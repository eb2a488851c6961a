import { Platform } from "react-native";
import { mapsLinkTo } from "#rules/maps";
import { openLink } from "./device";

/** Shows an address in the device's own maps app. */
export const openInMaps = (address) => openLink(mapsLinkTo(address, Platform.OS));
