// Loaded before a server with `node --import`. Each SIGUSR2 moves the machine's date, as this
// process sees it, 29 days ahead or back again.
const LEAP = 29 * 24 * 60 * 60_000;
const TrueDate = Date;
let ahead = 0;

process.on("SIGUSR2", () => (ahead = LEAP - ahead));
globalThis.Date = class extends TrueDate {
  constructor(...given) {
    super(...(given.length > 0 ? given : [TrueDate.now() + ahead]));
  }

  static now = () => TrueDate.now() + ahead;
};
