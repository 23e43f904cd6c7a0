import { randomBytes } from "node:crypto";
import { mkdtemp, readFile, rm, statfs } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { Client, type QueryResultRow } from "pg";
import { startPrivateCluster, type PrivateCluster } from "../database/cluster/private-cluster";

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

const MEMORY_FOLDER = "/dev/shm";
const ROOM_NEEDED = 2 * 1024 ** 3;

/** A real Postgres that is deleted when it stops. `postgres` is as in AIWIKI_POSTGRES. */
export async function startThrowawayPostgres(
  postgres = process.env.AIWIKI_POSTGRES,
): Promise<PrivateCluster> {
  const dataDir = await mkdtemp(path.join(await scratchParent(), "aiwiki-postgres-"));
  const remove = (): Promise<void> => rm(dataDir, { recursive: true, force: true });
  try {
    const settings = ["max_connections=400", "fsync=off", "max_wal_size=256MB"];
    const cluster = await startPrivateCluster({ dataDir, postgres, settings });
    return { url: cluster.url, stop: () => cluster.stop().then(remove) };
  } catch (error) {
    await remove();
    throw error;
  }
}

/** An empty database of its own on the cluster at `adminUrl`. */
export async function createThrowawayDatabase(adminUrl: string): Promise<ThrowawayDatabase> {
  const name = `test_${randomBytes(8).toString("hex")}`;
  await queryOnce(adminUrl, `CREATE DATABASE ${name}`);
  const url = new URL(adminUrl);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    async drop() {
      await queryOnce(adminUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}

/** Runs one statement on a connection of its own. */
export async function queryOnce<Row extends QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

async function scratchParent(): Promise<string> {
  const space = await statfs(MEMORY_FOLDER).catch(() => undefined);
  if (!space || space.bavail * space.bsize < ROOM_NEEDED) return tmpdir();
  // Root may have to copy the bundled programs beside the data, and then run them there.
  const mounts = await readFile("/proc/mounts", "utf8").catch(() => "");
  const mayCopyPrograms = process.getuid?.() === 0;
  return mayCopyPrograms && / \/dev\/shm \S+ \S*noexec/.test(mounts) ? tmpdir() : MEMORY_FOLDER;
}
