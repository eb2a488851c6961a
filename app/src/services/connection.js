import { onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// A phone can be connected and still reach nothing, so requests have a say too.
let connected = true;
let serverAnswers = true;
let network = null;

const publish = () => onlineManager.setOnline(connected && serverAnswers);

const noteNetwork = ({ type, isConnected, isInternetReachable }) => {
  // Android also reports each change in the signal's strength, which is no new network.
  const reported = `${type} ${isConnected} ${isInternetReachable}`;
  if (reported === network) return;
  network = reported;
  connected = isConnected !== false;
  serverAnswers = true;
  publish();
};

export const isConnected = () => connected;

export const noteServerAnswers = (answers) => {
  serverAnswers = answers;
  publish();
};

onlineManager.setEventListener(() => {
  getNetworkStateAsync().then(noteNetwork);
  const subscription = addNetworkStateListener(noteNetwork);
  return () => subscription.remove();
});
