import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { pushChannel } from "../src/services/pushChannel";

test("a new phone is asked once, whatever it answers before and after", async () => {
  const { status } = await Notifications.getPermissionsAsync();
  expect(status).toBe(Platform.OS === "android" ? "denied" : "undetermined");
  expect(await pushChannel.permission()).toBe("undetermined");

  expect([await pushChannel.register(), await pushChannel.register()]).toEqual([
    "denied",
    "denied",
  ]);
  expect(await pushChannel.permission()).toBe("denied");
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
