import { timeoutManager } from "@tanstack/react-query";
import { cleanup, configure } from "@testing-library/react-native";
import { clearTimeout, setTimeout } from "node:timers";

configure({ asyncUtilTimeout: 15_000 });

// The cache's long timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

afterEach(() => {
  cleanup();
  require("expo-network").setConnected(true);
  require("../../src/services/connection").noteServerAnswers(true);
  require("../../src/services/queryCache").queryClient.clear();
});

// A real server answers when it will, so tests wait for what shows rather than wrap it in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
