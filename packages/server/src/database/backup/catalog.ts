import type { Client } from "pg";
import type { Header, Table } from "./format";

/** Restoring runs the migrations, which fills these anew. */
const MIGRATION_TABLES = ["kysely_migration", "kysely_migration_lock"];

/** Every table that holds data, with the columns that can be written. */
export async function listTables(client: Client): Promise<Table[]> {
  const { rows } = await client.query<Table>(
    `select c.relname as name, array_agg(a.attname::text order by a.attnum) as columns
     from pg_class c join pg_attribute a on a.attrelid = c.oid
     where c.relnamespace = current_schema()::regnamespace and c.relkind = 'r'
       and c.relname <> all($1) and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
       and not exists (select from pg_depend where objid = c.oid and deptype = 'e')
     group by c.relname order by c.relname`,
    [MIGRATION_TABLES],
  );
  return rows;
}

export async function listSequences(client: Client): Promise<Header["sequences"]> {
  const { rows } = await client.query<Header["sequences"][number]>(
    `select sequencename as name, last_value::text as value from pg_sequences
     where schemaname = current_schema() and last_value is not null`,
  );
  return rows;
}

export async function lastMigration(client: Client): Promise<string | undefined> {
  const found = await client.query("select where to_regclass('kysely_migration') is not null");
  if (found.rowCount === 0) return undefined;
  const { rows } = await client.query<{ name: string }>(
    `select name from kysely_migration order by name collate "C" desc limit 1`,
  );
  return rows[0]?.name;
}

/**
 * Statements that take away and put back the foreign keys and plain indexes. Without them tables
 * load in any order and several times faster, and putting the keys back checks every reference.
 */
export async function listDetachable(client: Client): Promise<{ drop: string; add: string }[]> {
  const { rows } = await client.query<{ drop: string; add: string }>(
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
       format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
     from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
     union all
     select format('drop index %s', i.indexrelid::regclass), pg_get_indexdef(i.indexrelid)
     from pg_index i join pg_class c on c.oid = i.indrelid
     where c.relnamespace = current_schema()::regnamespace and not i.indisunique and not i.indisexclusion`,
  );
  return rows;
}
