// "leadSearch" answers LIKE '%part%' on a lead's name or phone from an index of trigrams.
// Each database builds that in its own way, and keeps it in step with the leads by itself.
import { sql } from "kysely";

const ON_POSTGRES = [
  sql`create extension if not exists pg_trgm`,
  sql`create index leads_trigrams on leads
    using gin ("searchName" gin_trgm_ops, phone gin_trgm_ops) with (fastupdate = off)`,
  sql`create view "leadSearch" as select id, "searchName", phone from leads`,
];

const ON_SQLITE = [
  sql`create virtual table "leadSearch" using fts5(
    id unindexed, "searchName", phone, tokenize = trigram, detail = none, columnsize = 0)`,
  sql`insert into "leadSearch" select id, "searchName", phone from leads`,
  sql`create trigger lead_added after insert on leads begin
    insert into "leadSearch" values (new.id, new."searchName", new.phone);
  end`,
  sql`create trigger lead_edited after update of "searchName", phone on leads begin
    update "leadSearch" set "searchName" = new."searchName", phone = new.phone
    where phone like old.phone and id = old.id;
  end`,
];

export const up = async ({ db, isPostgres }) => {
  for (const statement of isPostgres ? ON_POSTGRES : ON_SQLITE) await statement.execute(db);
};
