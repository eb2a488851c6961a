// The native modules that every screen touches. A test fakes the others that it needs.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The library's own stand-in, which also has to say when it has closed.
jest.mock("@gorhom/bottom-sheet", () => {
  const { default: Sheet, ...parts } = jest.requireActual("@gorhom/bottom-sheet");
  class ClosingSheet extends Sheet {
    close() {
      this.props.onClose();
    }
  }
  return { ...parts, __esModule: true, default: ClosingSheet };
});

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});

jest.mock("expo-crypto", () => ({
  getRandomValues: (array) => require("node:crypto").randomFillSync(array),
}));

jest.mock("expo-secure-store", () => {
  const items = new Map();
  const checked = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore.");
    return key;
  };
  return {
    getItemAsync: jest.fn(async (key) => items.get(checked(key)) ?? null),
    setItemAsync: jest.fn(async (key, value) => {
      if (typeof value !== "string") throw new Error("Invalid value provided to SecureStore.");
      items.set(checked(key), value);
    }),
    deleteItemAsync: jest.fn(async (key) => void items.delete(checked(key))),
  };
});

jest.mock("expo-network", () => {
  const listeners = new Set();
  let state = { isConnected: true };
  return {
    getNetworkStateAsync: async () => state,
    addNetworkStateListener: (listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setConnected: (isConnected) => {
      state = { isConnected };
      listeners.forEach((listener) => listener(state));
    },
  };
});

jest.mock("expo-notifications", () => require("./notifications"));
jest.mock("expo-calendar/legacy", () => require("./calendar"));

// Jest cannot run import(), which on a phone only defers a module that is in the bundle.
jest.mock("../../src/navigation/loadSignedInApp", () => ({
  loadSignedInApp: async () => require("../../src/navigation/SignedInApp"),
}));

// Fonts load natively.
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));

// The preset fakes every native module, Expo Go's own among them.
jest.mock("expo/src/environment/ExpoGo", () => ({
  ...jest.requireActual("expo/src/environment/ExpoGo"),
  isRunningInExpoGo: () => false,
}));

// React Navigation's stack draws a deprecation notice from React Native in every test file.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => ({
  __esModule: true,
  default: (key, message) => key === "interaction-manager-deprecated" || console.warn(message),
}));
