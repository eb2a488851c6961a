#!/usr/bin/env node
import { Command, InvalidArgumentError, Option } from "commander";
import { readSettings } from "../settings.js";
import { version } from "../version.js";

// What this process stores is closed to the machine's other users.
process.umask(0o077);

const parsePort = (text) => {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new InvalidArgumentError("A port is a whole number from 0 to 65535.");
  }
  return Number(text);
};

// Each command loads only its own code, so that --help and the staff commands start quickly.
const run =
  (module, name) =>
  async (...input) =>
    (await import(module))[name](readSettings(process.env), ...input);

const program = new Command("channel-partner")
  .description("The server that a real estate developer runs for its brokers.")
  .version(version);

const listening = (name) =>
  program
    .command(name)
    .option("--port <port>", "the port to listen on", parsePort, 3000)
    .option("--host <host>", "the address to listen on", "127.0.0.1");

listening("serve")
  .description("run the API, and the web app under /app/")
  .action(run("./serve.js", "serve"));

listening("demo")
  .description("run the same server in memory, with sample data")
  .option("--empty", "start with only the staff account")
  .action(run("./demo.js", "demo"));

const staff = program.command("staff").description("manage staff accounts");
staff
  .command("add")
  .description("add a staff account")
  .requiredOption("--name <name>")
  .requiredOption("--phone <phone>", "an Indian mobile number")
  .option(
    "--duty <duties...>",
    "desk, onboarding, sales, finance or admin (default: all)",
    (typed, earlier = []) => [...earlier, ...typed.split(",")],
  )
  .action(run("./staff.js", "add"));
staff.command("list").description("list the staff").action(run("./staff.js", "list"));
staff
  .command("remove")
  .description("remove a staff account")
  .requiredOption("--phone <phone>")
  .action(run("./staff.js", "remove"));

const events = program.command("events").description("see to the events for EVENTS_WEBHOOK_URL");
events
  .command("list", { isDefault: true })
  .description("list the latest events, and what became of each")
  .addOption(new Option("--state <state>").choices(["waiting", "delivered", "dropped", "failed"]))
  .action(run("./events.js", "list"));
events
  .command("retry [id]")
  .description("try again all that are failing or have failed, or send one event again")
  .action(run("./events.js", "retry"));
events
  .command("test")
  .description("post a test event now")
  .option("--to <phone>", "add a test message for this number")
  .action(run("./events.js", "test"));

program
  .command("backup <folder>")
  .description("copy the database, files and secret to a new folder; safe while the server runs")
  .option("--verify", "check a backup that is already in the folder, and change nothing")
  .action(run("./backup.js", "backup"));

program
  .command("restore <folder>")
  .description("check a backup, and fill an empty store from it")
  .action(run("./backup.js", "restore"));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
