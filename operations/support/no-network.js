// Loaded before a program, in each of its processes and threads: nothing can connect to anywhere
// but this machine.
import { Socket } from "node:net";

const { connect } = Socket.prototype;

Socket.prototype.connect = function connectLocally(...args) {
  const { host } = [args[0]].flat()[0];
  if (host !== "127.0.0.1") throw new Error(`Something tried to connect to ${host}.`);
  return connect.apply(this, args);
};
