// Loaded before a server with `node --import`. No resolver is asked: every name is loopback, and
// none is found while the file at NAME_LOST_FILE exists.
import dns from "node:dns";
import { existsSync } from "node:fs";

dns.lookup = (name, ...rest) => {
  const [options, done] = [rest.at(-2), rest.at(-1)];
  const found = options?.all ? [[{ address: "127.0.0.1", family: 4 }]] : ["127.0.0.1", 4];
  const lost = Object.assign(new Error(`getaddrinfo ENOTFOUND ${name}`), { code: "ENOTFOUND" });
  if (existsSync(process.env.NAME_LOST_FILE)) process.nextTick(done, lost);
  else process.nextTick(done, null, ...found);
};
