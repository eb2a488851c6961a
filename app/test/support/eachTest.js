import { cleanup, configure } from "@testing-library/react-native";
import { failOnConsoleErrors } from "./consoleErrors";
import { endTimers } from "./timers";

configure({ asyncUtilTimeout: 15_000 });

afterEach(() => {
  cleanup();
  require("expo-network").setConnected(true);
  require("../../src/services/connection").noteServerAnswers(true);
  require("../../src/services/queryCache").queryClient.clear();
  failOnConsoleErrors();
});

// A real server answers when it will, so tests wait for what shows rather than wrap it in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterAll(endTimers);
