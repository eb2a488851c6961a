// Folds every searched name again, and gives each large table an index such as "leadsSearch".
// It holds every run of up to three characters in a row's text, and the ids of the row's holders,
// so that any part of a word is looked up within one firm. Triggers keep it in step.
import { sql } from "kysely";
import { searchTextOf } from "#rules/folding/v1";

const ROWS_AT_ONCE = 2000;

const FOLDED = [
  ["leads", "searchName", (row) => [row.name]],
  ["members", "searchName", (row) => [row.name]],
  ["partners", "searchName", (row) => [row.firmName]],
  ["partners", "searchText", (row) => [row.firmName, row.contactName, row.reraNumber, row.email]],
  ["projects", "searchText", (row) => [row.name, row.city]],
  ["units", "searchText", (row) => [`Tower ${row.tower} ${row.label}`]],
];

const INDEXED = [
  { table: "leads", texts: ["searchName", "phone"], holders: ["partnerId", "ownerMemberId"] },
  { table: "members", texts: ["searchName", "phone"], holders: ["partnerId"] },
  { table: "partners", texts: ["searchText", "phone"], holders: [] },
  { table: "visits", texts: ["code"], holders: [], lengths: [3] },
];

const NEW_COLUMNS = [
  `alter table partners add column "searchName" text not null default ''`,
  `alter table projects add column "searchText" text not null default ''`,
  `drop index "units_projectId_searchKey"`,
  `alter table units rename column "searchKey" to "searchText"`,
  `create unique index "units_projectId_tower_label" on units ("projectId", tower, label)`,
];

const foldAgain = async (db, [table, column, namesOf]) => {
  const ordered = db.selectFrom(table).selectAll().orderBy("id").limit(ROWS_AT_ONCE);
  let rows = await ordered.execute();
  while (rows.length > 0) {
    for (const row of rows) {
      const folded = searchTextOf(namesOf(row));
      if (folded === row[column]) continue;
      await db.updateTable(table).set(column, folded).where("id", "=", row.id).execute();
    }
    rows = await ordered.where("id", ">", rows.at(-1).id).execute();
  }
};

// The pieces of SQL below read a row by the name "new", as a trigger does.
const textOf = (columns) => `lower(${columns.map((name) => `new."${name}"`).join(" || ' ' || ")})`;
const termOf = (id) => `'id' || replace(coalesce(${id}, ''), '-', '')`;
const termsOf = (columns) => columns.map((name) => termOf(`new."${name}"`));
const listOf = (columns) => columns.map((name) => `"${name}"`).join(", ");

const POSTGRES = {
  before: [
    `drop view "leadSearch"`,
    `drop index leads_trigrams`,
    `create function search_terms(searched text, lengths integer[]) returns text[]
      language plpgsql immutable as $$ begin
        return array(
          select term from generate_series(1, length(searched)) place, unnest(lengths) size,
            substr(searched, place, size) term
          where strpos(term, ' ') = 0 and length(term) = size);
      end $$`,
  ],
  index: ({ table, texts, holders, lengths }) => {
    const terms = `array_to_tsvector(search_terms(${textOf(texts)}, array[${lengths}])
      || array[${termsOf(holders)}]::text[])`;
    return [
      `create table "${table}Search" (
        id text collate "C" primary key references ${table} on delete cascade,
        terms tsvector not null)`,
      `insert into "${table}Search" select id, ${terms} from ${table} as new`,
      `create index on "${table}Search" using gin (terms) with (fastupdate = off)`,
      `create function index_${table}() returns trigger language plpgsql as $$ begin
        insert into "${table}Search" values (new.id, ${terms})
        on conflict (id) do update set terms = excluded.terms;
        return null;
      end $$`,
      `create trigger keep_searchable after insert or update of ${listOf([...texts, ...holders])}
        on ${table} for each row execute function index_${table}()`,
    ];
  },
};

const SQLITE = {
  before: [`drop trigger lead_added`, `drop trigger lead_edited`, `drop table "leadSearch"`],
  index: ({ table, texts, holders, lengths }) => {
    const index = `"${table}Search"`;
    const runs = `(
      with recursive tails(tail) as (
        select ${textOf(texts)} union all select substr(tail, 2) from tails where tail != '')
      select group_concat(${lengths.map((length) => `substr(tail, 1, ${length})`).join(" || ' ' || ")}, ' ')
      from tails)`;
    // A row's own id is a term too, by which its entry is found again.
    const terms = [runs, ...termsOf(["id", ...holders])].join(" || ' ' || ");
    const add = `insert into ${index} values (new.id, ${terms});`;
    const remove = `delete from ${index} where ${index} match ${termOf("old.id")};`;
    return [
      `create virtual table ${index} using fts5(id unindexed, terms, detail = none,
        content = '', contentless_delete = 1, contentless_unindexed = 1,
        tokenize = "ascii tokenchars '+'")`,
      `insert into ${index} select id, ${terms} from ${table} as new`,
      `create trigger ${table}_added after insert on ${table} begin ${add} end`,
      `create trigger ${table}_removed after delete on ${table} begin ${remove} end`,
      `create trigger ${table}_edited after update of ${listOf([...texts, ...holders])} on ${table}
        begin ${remove} ${add} end`,
    ];
  },
};

export const up = async ({ db, isPostgres }) => {
  const run = async (statements) => {
    for (const statement of statements) await sql.raw(statement).execute(db);
  };
  const { before, index } = isPostgres ? POSTGRES : SQLITE;
  await run([...before, ...NEW_COLUMNS]);
  for (const folded of FOLDED) await foldAgain(db, folded);
  await run(INDEXED.flatMap((indexed) => index({ lengths: [1, 2, 3], ...indexed })));
};
