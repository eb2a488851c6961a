import { onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// A phone can be connected and still reach nothing, so requests have a say too.
let connected = true;
let serverAnswers = true;

const publish = () => onlineManager.setOnline(connected && serverAnswers);

const noteNetwork = ({ isConnected }) => {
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
