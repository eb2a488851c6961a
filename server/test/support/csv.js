import { parse } from "csv-parse/sync";

/** An export's rows, each by its headings. */
export const exported = async (client, name, query = "") =>
  parse(await client.ok.get(`/exports/${name}.csv?${query}`), { bom: true, columns: true });
