const MIB = 1024 * 1024;

export const SLOW_LANE = {
  // Processor time, not the clock's, so that a busy server refuses no sound file.
  processorMilliseconds: 10_000,
  memoryBytes: 512 * MIB,
  waitMilliseconds: 60_000,
  // Receiving takes the server's own thread, so uploads sent back to back are held to this pace.
  bytesPerMillisecond: 100_000,
  // A process that is idle, or that a large file has swollen, gives its memory back.
  idleMilliseconds: 15_000,
  restingMemoryBytes: 180 * MIB,
};

export const QUICK_LANE = { ...SLOW_LANE, processorMilliseconds: 1000, memoryBytes: 320 * MIB };
