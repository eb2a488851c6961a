import { withStallGuard } from "../../src/services/files/stallGuard";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const startTransfer = () => {
  const cancel = new AbortController();
  const transfer = { cancel: () => cancel.abort(), endedBy: null };
  withStallGuard({ cancelled: cancel.signal }, ({ signal, noteProgress }) => {
    transfer.noteProgress = noteProgress;
    return new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
  }).catch(({ code }) => (transfer.endedBy = code));
  return transfer;
};

test("a transfer may take minutes, but not 15 seconds without progress", async () => {
  const transfer = startTransfer();
  for (let step = 0; step < 20; step += 1) {
    transfer.noteProgress();
    await jest.advanceTimersByTimeAsync(14_999);
  }
  expect(transfer.endedBy).toBeNull();
  await jest.advanceTimersByTimeAsync(1);
  expect(transfer.endedBy).toBe("timeout");
});

test("cancelling is not called a timeout", async () => {
  const transfer = startTransfer();
  transfer.cancel();
  await jest.advanceTimersByTimeAsync(0);
  expect(transfer.endedBy).toBe("cancelled");
});
