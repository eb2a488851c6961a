import { createInterface } from "node:readline/promises";
import { personSchema } from "#rules/members";
import { formatPhone } from "#rules/phone";
import { describeDuties, staffSchema } from "#rules/staff";
import { addStaff, listStaff, removeStaff } from "../features/members/staff.js";
import { transact, withStore } from "./with-store.js";

const parseOptions = (schema, options) => {
  const { data, error } = schema.safeParse(options);
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `--${path[0]}: ${message}`).join("\n"));
};

const announce = ({ name, phone, duties }) => {
  console.log(`${name} can now sign in with ${formatPhone(phone)}.`);
  console.log(`Duties: ${describeDuties(JSON.parse(duties))}.`);
};

// Whoever has the command line can always make another admin, so it may remove the last.
const changeStaff = async (settings, change) => {
  const [person, staff] = await withStore(settings, async (ctx) => [
    await change(ctx),
    await listStaff(ctx),
  ]);
  if (!staff.some(({ duties }) => duties.includes("admin"))) {
    console.error("Nobody is an admin now. `staff add` with no --duty makes one.");
  }
  return person;
};

const addingSchema = personSchema.extend({ duty: staffSchema.shape.duties.optional() });

export const add = async (settings, options) => {
  const { duty: duties, ...person } = parseOptions(addingSchema, options);
  announce(await changeStaff(settings, (ctx) => addStaff(ctx, { ...person, duties })));
};

export const list = async (settings) => {
  const staff = await withStore(settings, listStaff);
  console.log(staff.map(({ name, phone }) => `${phone}  ${name}`).join("\n") || "No staff yet.");
};

export const remove = async (settings, options) => {
  const person = parseOptions(personSchema.pick({ phone: true }), options);
  const { name } = await changeStaff(settings, (ctx) => removeStaff(ctx, person));
  console.log(`${name} is no longer staff.`);
};

const askFor = async (terminal, question, field) => {
  for (;;) {
    const { data, error } = field.safeParse(await terminal.question(question));
    if (data) return data;
    console.log(error.issues[0].message);
  }
};

/** Nobody can approve a firm until there is staff. */
export const promptForFirstStaff = async (db) => {
  if ((await listStaff({ db })).length > 0) return;
  if (!process.stdin.isTTY || !process.stdout.isTTY) {
    console.log("There is no staff account yet. Add one, even while the server runs:");
    console.log('  npx channel-partner staff add --name "Your Name" --phone 9876543210');
    return;
  }
  console.log("There is no staff account yet, so add the first.");
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const name = await askFor(terminal, "Name: ", personSchema.shape.name);
  const phone = await askFor(terminal, "Mobile number: ", personSchema.shape.phone);
  terminal.close();
  announce(await transact(db, (ctx) => addStaff(ctx, { name, phone })));
};
