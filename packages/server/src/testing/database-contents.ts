import { queryOnce } from "./throwaway-postgres";

/** Every table's rows, and the definition of every column, index and constraint. */
export interface DatabaseContents {
  schema: string[];
  rows: Record<string, string[]>;
}

export async function databaseContents(url: string): Promise<DatabaseContents> {
  const schema = await queryOnce<{ line: string }>(
    url,
    `select concat_ws(' ', table_name || '.' || column_name, udt_name,
       case is_nullable when 'NO' then 'not null' end, 'default ' || column_default) as line
     from information_schema.columns where table_schema = 'public'
     union all select indexdef from pg_indexes where schemaname = 'public'
     union all select conrelid::regclass || ' ' || pg_get_constraintdef(oid) from pg_constraint
     where connamespace = 'public'::regnamespace and contype <> 'n'`,
  );
  const tables = await queryOnce<{ name: string }>(
    url,
    "select quote_ident(tablename) as name from pg_tables where schemaname = 'public'",
  );
  const rows: DatabaseContents["rows"] = {};
  for (const { name } of tables) {
    // When each migration ran is not data.
    const value = name === "kysely_migration" ? "t.name" : "t::text";
    const found = await queryOnce<{ row: string }>(url, `select ${value} as row from ${name} t`);
    rows[name] = found.map(({ row }) => row).sort();
  }
  return { schema: schema.map(({ line }) => line).sort(), rows };
}
