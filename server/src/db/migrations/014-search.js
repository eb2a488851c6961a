// Folds every searched name again, and gives each large table an index such as "leadsSearch".
// Its terms are the short runs of characters in a row's text, by which any part of a word is looked
// up, and the ids of the row's holders. The runs of three are there again after a tag, the end of
// the firm's id, so that a firm's search reads no other firm's rows. Triggers keep it in step.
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

// Each text has the lengths of its runs.
const OF_PERSON = { searchName: [1, 2, 3], phone: [3] };
const INDEXED = [
  { table: "leads", texts: OF_PERSON, holders: ["partnerId", "ownerMemberId"] },
  { table: "members", texts: OF_PERSON, holders: ["partnerId"] },
  { table: "partners", texts: { searchText: [1, 2, 3], phone: [3] }, holders: [] },
];

const NEW_COLUMNS_AND_INDEXES = [
  `alter table partners add column "searchName" text not null default ''`,
  `alter table projects add column "searchText" text not null default ''`,
  `drop index "units_projectId_searchKey"`,
  `alter table units rename column "searchKey" to "searchText"`,
  `create unique index "units_projectId_tower_label" on units ("projectId", tower, label)`,
  // With "visits_code", these find three or more characters of a gate code, wherever they start.
  ...[2, 3, 4].map((at) => `create index visits_code_from_${at} on visits (substr(code, ${at}))`),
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
const termOf = (id) => `'id' || replace(coalesce(${id}, ''), '-', '')`;
const termsOf = (columns) => columns.map((name) => termOf(`new."${name}"`));
const columnsOf = ({ texts, holders }) =>
  [...Object.keys(texts), ...holders].map((name) => `"${name}"`).join(", ");

const FIRM_TAG = `substr(coalesce(new."partnerId", ''), 31)`;

/** Each text, with the `[length, prefix]` of each kind of its runs. */
const runsIn = ({ texts, holders }) =>
  Object.entries(texts).map(([name, lengths]) => ({
    text: `lower(new."${name}")`,
    kinds: [
      ...lengths.map((length) => [length, ""]),
      ...(holders.includes("partnerId") ? [[3, `${FIRM_TAG} || `]] : []),
    ],
  }));

const POSTGRES = {
  before: [`drop view "leadSearch"`, `drop index leads_trigrams`],
  index: (indexed) => {
    const { table, holders } = indexed;
    const index = `"${table}Search"`;
    const runs = runsIn(indexed).flatMap(({ text, kinds }) =>
      kinds.map(
        ([length, prefix]) => `array(select ${prefix}run from (
          select substr(${text}, generate_series(1, length(${text}) - ${length - 1}), ${length}) run
        ) runs where strpos(run, ' ') = 0)`,
      ),
    );
    const terms = `array_to_tsvector(${runs.join(" || ")} || array[${termsOf(holders)}]::text[])`;
    // New terms wait in the index's pending list, and are merged together. Every search reads
    // that list, so it is kept short, except within a statement that adds many rows.
    const trigger = `returns trigger language plpgsql
      set gin_pending_list_limit = '64kB' set jit = off`;
    return [
      `create table ${index} (
        id text collate "C" primary key references ${table} on delete cascade,
        terms tsvector not null)`,
      `insert into ${index} select id, ${terms} from ${table} as new`,
      `create index ${table}_terms on ${index} using gin (terms)`,
      `create function index_new_${table}() ${trigger} as $$
        #variable_conflict use_column
        declare are_many boolean := (select count(*) > 100 from added);
        begin
          if are_many then set local gin_pending_list_limit = '16MB'; end if;
          insert into ${index} select id, ${terms} from added as new;
          if are_many then perform gin_clean_pending_list(to_regclass('${table}_terms')); end if;
          return null;
        end $$`,
      `create trigger make_searchable after insert on ${table} referencing new table as added
        for each statement execute function index_new_${table}()`,
      `create function index_edited_${table}() ${trigger} as $$ begin
        update ${index} set terms = ${terms} where id = new.id;
        return null;
      end $$`,
      `create trigger keep_searchable after update of ${columnsOf(indexed)} on ${table}
        for each row execute function index_edited_${table}()`,
    ];
  },
};

const SQLITE = {
  before: [`drop trigger lead_added`, `drop trigger lead_edited`, `drop table "leadSearch"`],
  index: (indexed) => {
    const { table, holders } = indexed;
    const index = `"${table}Search"`;
    const spaced = (pieces) => pieces.join(" || ' ' || ");
    const runs = runsIn(indexed).map(({ text, kinds }) => {
      const heads = kinds.map(([length, prefix]) => `${prefix}substr(tail, 1, ${length})`);
      return `(with recursive tails(tail) as (
          select ${text} union all select substr(tail, 2) from tails where tail != '')
        select group_concat(${spaced(heads)}, ' ') from tails)`;
    });
    // A row's own id is a term too, by which its entry is found again.
    const terms = spaced([...runs, ...termsOf(["id", ...holders])]);
    const add = `insert into ${index} values (new.id, ${terms});`;
    const remove = `delete from ${index} where ${index} match ${termOf("old.id")};`;
    return [
      `create virtual table ${index} using fts5(id unindexed, terms, detail = none,
        content = '', contentless_delete = 1, contentless_unindexed = 1,
        tokenize = "ascii tokenchars '+'")`,
      `insert into ${index} select id, ${terms} from ${table} as new`,
      `create trigger ${table}_added after insert on ${table} begin ${add} end`,
      `create trigger ${table}_removed after delete on ${table} begin ${remove} end`,
      `create trigger ${table}_edited after update of ${columnsOf(indexed)} on ${table}
        begin ${remove} ${add} end`,
    ];
  },
};

export const up = async ({ db, isPostgres }) => {
  const run = async (statements) => {
    for (const statement of statements) await sql.raw(statement).execute(db);
  };
  const { before, index } = isPostgres ? POSTGRES : SQLITE;
  await run([...before, ...NEW_COLUMNS_AND_INDEXES]);
  for (const folded of FOLDED) await foldAgain(db, folded);
  await run(INDEXED.flatMap(index));
};
