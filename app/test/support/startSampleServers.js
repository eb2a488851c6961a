// Jest's global setup. One process serves every file, so the server's code is loaded once.
const { fork } = require("node:child_process");
const { once } = require("node:events");
const { join } = require("node:path");

module.exports = async () => {
  const program = join(__dirname, "../../../server/test/support/sample-servers.js");
  const lender = fork(program, { execArgv: [] });
  const [port] = await once(lender, "message");
  process.env.SAMPLE_SERVERS_PORT = port;
  lender.unref();
  lender.channel.unref();
};
