import { sql } from "kysely";
import { endOfIndiaDay, indiaDate } from "#rules/time";
import { insertRows, newId, readRow } from "../../server/src/db/rows.js";

/** Copies a request, with its timer, so that this many more fall due when its day ends. */
export const addBacklog = (db, visit, count) =>
  db.transaction().execute(async (own) => {
    const { id, ...copy } = await readRow(own, "visits", visit.id);
    await insertRows(
      own,
      "visits",
      Array.from({ length: count }, () => ({ ...copy, id: newId() })),
    );
    const dueAt = endOfIndiaDay(indiaDate(visit.scheduledAt));
    await sql`insert into timers ("targetId", kind, "dueAt", "runAt")
      select id, 'visitDayEnd', ${dueAt}, ${dueAt} from visits
      where "leadId" = ${copy.leadId} and id <> ${id}`.execute(own);
  });
