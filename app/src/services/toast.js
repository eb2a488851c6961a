import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { AccessibilityInfo, Platform } from "react-native";
import Toast from "react-native-toast-message";

const show = (tone, message, { feedback, ...options }) => {
  Toast.show({ type: "pill", text1: message, props: { tone }, ...options });
  AccessibilityInfo.announceForAccessibility(message);
  if (feedback && Platform.OS !== "web") notificationAsync(feedback);
};

export const toast = {
  success: (message) =>
    show("success", message, { feedback: NotificationFeedbackType.Success, visibilityTime: 2500 }),
  error: (message) =>
    show("danger", message, { feedback: NotificationFeedbackType.Error, visibilityTime: 6000 }),
  info: (message, { onPress } = {}) =>
    show("info", message, { props: { tone: "info", onPress }, visibilityTime: 4500 }),
};
