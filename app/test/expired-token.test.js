// Apart from the whole app's tests, since a leaping clock stalls the cache's throttled writes.
import { AxiosError } from "axios";
import { DAY } from "#rules/time";
import { restoreSession } from "../src/redux/effects/session";
import { store } from "../src/redux/store";
import { api } from "../src/services/api";
import { PHONES, signInAs, withSampleServer } from "./support/server";

withSampleServer();

describe("starting with a token that has expired by the phone's clock", () => {
  const isSignedInAfterStart = async () => {
    const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 31 * DAY);
    await restoreSession();
    clock.mockRestore();
    return store.getState().session.signedIn;
  };
  beforeEach(() => signInAs(PHONES.agent));

  test("ends the session before any screen shows, if the server agrees", async () => {
    await api.post("/auth/sign-out", {});
    expect(await isSignedInAfterStart()).toBe(false);
  });

  test("carries on if only the clock is wrong, offline too", async () => {
    expect(await isSignedInAfterStart()).toBe(true);
    api.defaults.adapter = (config) => Promise.reject(new AxiosError("", "ERR_NETWORK", config));
    expect(await isSignedInAfterStart()).toBe(true);
  });
});
