import { Migrator, sql } from "kysely";
import { SetupError } from "../support/setup-error";
import { errorCode } from "../support/system-error";
import { type Database, pingDatabase, rowsOf } from "./connect";
import { DatabaseAwayError, explainUnreachable } from "./errors";
import { MIGRATIONS } from "./migrations/list";

const INSUFFICIENT_PRIVILEGE = "42501";

async function requireReachable(db: Database): Promise<void> {
  try {
    await pingDatabase(db);
  } catch (error) {
    throw error instanceof DatabaseAwayError ? explainUnreachable(error.cause) : error;
  }
}

async function requireUtf8(db: Database): Promise<void> {
  const [found] = await rowsOf(db, sql<{ server_encoding: string }>`show server_encoding`);
  if (found?.server_encoding === "UTF8") return;
  throw new SetupError(
    `The database's encoding is ${found?.server_encoding}. Give DATABASE_URL one made with "createdb -E UTF8 -T template0".`,
  );
}

async function refuseNewerDatabase(db: Database): Promise<void> {
  const [table] = await rowsOf(
    db,
    sql<{ found: boolean }>`select to_regclass('kysely_migration') is not null as found`,
  );
  if (!table?.found) return;
  const applied = await rowsOf(db, sql<{ name: string }>`select name from kysely_migration`);
  if (applied.some(({ name }) => !Object.hasOwn(MIGRATIONS, name))) {
    throw new SetupError(
      "This database was written by a newer release of aiwiki. Upgrade aiwiki to open it.",
    );
  }
}

/** Brings the schema up to date, or up to `last`, in one transaction and under a lock that other servers wait for. */
export async function migrate(db: Database, last?: string): Promise<void> {
  await requireReachable(db);
  await requireUtf8(db);
  await refuseNewerDatabase(db);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await (last === undefined
    ? migrator.migrateToLatest()
    : migrator.migrateTo(last));
  if (errorCode(error) === INSUFFICIENT_PRIVILEGE) {
    throw new SetupError(
      "The role in DATABASE_URL may not create or change tables. Make it the database's owner.",
    );
  }
  if (error) throw error;
}
