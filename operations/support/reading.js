import { createHash } from "node:crypto";

const RESOURCES = [
  ...["partners", "members", "projects", "units", "leads", "visits", "blocks", "bookings"],
  ...["invoices", "disbursements", "collaterals", "offers", "project-updates", "notices"],
];

/** All that these people can read, by person and address. A file is given as its digest. */
export const readEverything = async (people) => {
  const replies = {};
  for (const [name, client] of Object.entries(people)) {
    const read = async (url) => (replies[`${name} ${url}`] = await client.ok.get(url));
    const records = [];
    for (const resource of RESOURCES) {
      const { items } = await read(`/${resource}?limit=200`);
      for (const { id } of items) records.push(await read(`/${resource}/${id}`));
    }
    for (const url of new Set(JSON.stringify(records).match(/\/uploads\/[\w-]+/g))) {
      const { status, bytes } = await client.get(url);
      replies[`${name} ${url}`] = [status, createHash("sha256").update(bytes).digest("hex")];
    }
  }
  return replies;
};
