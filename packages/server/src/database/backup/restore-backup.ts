import { pipeline } from "node:stream/promises";
import { Kysely, PostgresDialect, PostgresDriver, type PostgresDialectConfig } from "kysely";
import { DatabaseError, escapeIdentifier, type Client } from "pg";
import { from as copyFrom } from "pg-copy-streams";
import { SetupError } from "../../support/setup-error";
import { isDiskFull } from "../../support/system-error";
import type { Database } from "../connect";
import { migrate } from "../migrate";
import { MIGRATIONS } from "../migrations/list";
import { openBackup, type BackupReader } from "./backup-reader";
import { listDetachable, listTables } from "./catalog";
import { copyTarget } from "./format";
import { inTransaction } from "./transaction";

export interface Restored {
  createdAt: string;
  /** Tables that another program kept in the same database. */
  skippedTables: string[];
}

/**
 * Fills an empty database from a backup, all or nothing. The schema is left as it was when the
 * backup was made, and the next start migrates it like any other older database.
 */
export async function restoreBackup(
  databaseUrl: string,
  file: string,
  signal?: AbortSignal,
): Promise<Restored> {
  const backup = await openBackup(file);
  try {
    if (!Object.hasOwn(MIGRATIONS, backup.header.migration)) {
      throw new SetupError(`${file} is from a newer release. Upgrade aiwiki to restore it.`);
    }
    return await inTransaction(databaseUrl, "read write", (client) => load(client, backup), signal);
  } catch (error) {
    if (!(error instanceof DatabaseError) || isDiskFull(error)) throw error;
    throw new SetupError(`The database refused ${file} (${error.message}). Nothing was restored.`);
  } finally {
    backup.close();
  }
}

async function load(client: Client, backup: BackupReader): Promise<Restored> {
  const { header } = backup;
  if ((await listTables(client)).length > 0) {
    throw new SetupError(
      "This database is not empty, and restore overwrites nothing. Give a new --data-dir, or an empty DATABASE_URL.",
    );
  }
  await migrate(joinTransaction(client), header.migration);
  const ours = (await listTables(client)).map((table) => table.name);
  const detachable = await listDetachable(client);
  for (const { drop } of detachable) await client.query(drop);
  // A migration may have put in first rows, which the backup holds too.
  await client.query(`truncate ${ours.map(escapeIdentifier).join(", ")}`);

  const skippedTables = [];
  for (const table of header.tables) {
    if (ours.includes(table.name)) {
      const copy = client.query(copyFrom(`copy ${copyTarget(table)} from stdin`));
      await pipeline(backup.nextTable(), copy);
    } else {
      skippedTables.push(table.name);
      for await (const _ of backup.nextTable());
    }
  }
  await backup.finish();

  for (const { name, value } of header.sequences) {
    await client.query("select setval(to_regclass(quote_ident($1)), $2)", [name, value]);
  }
  for (const { add } of detachable) await client.query(add);
  await client.query(`analyze ${ours.map(escapeIdentifier).join(", ")}`);
  return { createdAt: header.created_at, skippedTables };
}

/** A Kysely whose own transactions are part of the one that the client already has open. */
function joinTransaction(client: Client): Database {
  const connection = { query: client.query.bind(client), release() {} };
  const config: PostgresDialectConfig = {
    pool: { connect: () => Promise.resolve(connection), end: () => Promise.resolve() },
  };
  const dialect = new PostgresDialect(config);
  dialect.createDriver = () => new JoiningDriver(config);
  return new Kysely({ dialect });
}

class JoiningDriver extends PostgresDriver {
  override async beginTransaction(): Promise<void> {}
  override async commitTransaction(): Promise<void> {}
  override async rollbackTransaction(): Promise<void> {}
}
