// Android's Back button, which goes to the newest listener that takes it.
import { BackHandler } from "react-native";

const listeners = new Set();

beforeEach(() => {
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Gives whether anything took it. */
export const pressBack = () => [...listeners].reverse().some((listener) => listener());
