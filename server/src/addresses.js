import { BlockList, isIP } from "node:net";
import { normalizeIP } from "@fastify/rate-limit";

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet("127.0.0.0", 8);
LOOPBACK.addAddress("::1", "ipv6");

const isLoopback = ({ address, family }) => LOOPBACK.check(address, family);

/**
 * Only a program on this machine can reach a server that listens on loopback, so that program is
 * its proxy. What the proxy was told by its own client is not believed.
 */
export const isOwnProxy = (app, hop) =>
  hop === 0 && app.server.listening && app.addresses().every(isLoopback);

/** Where a request comes from. An IPv6 subscriber has a whole /64, which counts as one address. */
export const addressOf = ({ ip, socket }) =>
  normalizeIP(isIP(ip ?? "") ? ip : (socket.remoteAddress ?? "unknown"));
