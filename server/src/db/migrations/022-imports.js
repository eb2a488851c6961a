import { sql } from "kysely";

// Results stay with whom they were earned by, when a lead is handed on.
const keepCredit = async ({ db, addColumn, createIndex }) => {
  await addColumn("leads", "addedForId", "text? -> members");
  await sql`update leads set "addedForId" = "ownerMemberId"`.execute(db);
  await db.schema.dropIndex("leads_ownerMemberId_createdAt").execute();
  await createIndex("leads", ["addedForId", "createdAt"]);

  await addColumn("visits", "heldById", "text? -> members");
  await sql`update visits set "heldById" = "memberId"`.execute(db);
  await createIndex("visits", ["heldById", "awaited", "scheduledAt", "status"]);
};

const idOf = (column) => `'id' || replace("${column}", '-', '')`;

// PostgreSQL indexed each new lead's fifty terms one by one. Now a statement's leads wait in the
// index's pending list and are merged together. Every search reads that list, so it is kept short.
const SEARCH_INDEX = `"leadsSearch_terms_idx"`;
const INDEX_LEADS_TOGETHER = [
  // The same terms, without a function scan for each.
  `create or replace function search_terms(searched text, lengths integer[]) returns text[]
    language plpgsql immutable as $$ begin
      return array(
        select substr(word, generate_series(1, length(word) - size + 1), size)
        from (select unnest(string_to_array(searched, ' ')) word, size
          from (select unnest(lengths) size) sizes) words);
    end $$`,
  `alter index ${SEARCH_INDEX} set (fastupdate = on)`,
  `alter function index_leads set gin_pending_list_limit = '64kB'`,
  `drop trigger keep_searchable on leads`,
  `create trigger keep_searchable after update of "searchName", phone, "partnerId", "ownerMemberId"
    on leads for each row execute function index_leads()`,
  `create function index_new_leads() returns trigger language plpgsql
    set gin_pending_list_limit = '64kB' as $$
    declare are_many boolean := (select count(*) > 100 from added);
    begin
      if are_many then set local gin_pending_list_limit = '16MB'; end if;
      insert into "leadsSearch" select id, array_to_tsvector(
        search_terms(lower("searchName" || ' ' || phone), array[1, 2, 3])
        || array[${idOf("partnerId")}, ${idOf("ownerMemberId")}]) from added;
      if are_many then perform gin_clean_pending_list('${SEARCH_INDEX}'); end if;
      return null;
    end $$`,
  `create trigger make_searchable after insert on leads referencing new table as added
    for each statement execute function index_new_leads()`,
];

export const up = async (tools) => {
  const { db, isPostgres, createTable, addColumn, createIndex } = tools;
  for (const statement of isPostgres ? INDEX_LEADS_TOGETHER : []) {
    await sql.raw(statement).execute(db);
  }
  await keepCredit(tools);
  // Set when what it is about has gone to another member.
  await addColumn("notices", "moved", "flag?");
  await createIndex("leadEvents", ["byMemberId"]);

  await createTable("invitations", {
    id: "text primary",
    phone: "text",
    firmName: "text",
    contactName: "text?",
    email: "text?",
    reraNumber: "text?",
    reraExpiry: "text?",
    taxId: "text?",
    searchText: "text",
    byMemberId: "text -> members",
    createdAt: "text",
  });
  await createIndex("invitations", ["phone"], { unique: true });
};
