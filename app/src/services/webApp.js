// A phone's app is installed and upgraded by its store, and carries all its files.
import { createSignal } from "../utils/createSignal";

export const hasNewVersion = createSignal(false);
export const installOffer = createSignal(null);
export const startWebApp = () => {};
export const keepForOffline = () => {};
export const lookForNewVersion = async () => {};
