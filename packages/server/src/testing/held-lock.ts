import { Client } from "pg";
import { onTestFinished, vi } from "vitest";
import { queryOnce } from "./throwaway-postgres";

export interface HeldLock {
  /** Resolves when this many of the database's connections wait for a lock. */
  untilWaiting(count: number): Promise<void>;
  /** Commits. */
  release(): Promise<void>;
}

/** Runs a statement in a transaction that stays open, as a slow write on another server would. */
export async function holdLock(
  url: string,
  statement: string,
  values: unknown[],
): Promise<HeldLock> {
  const client = new Client(url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query("begin");
  await client.query(statement, values);
  return {
    async untilWaiting(count) {
      await vi.waitUntil(async () => {
        const waiting = await queryOnce(
          url,
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        );
        return waiting.length >= count;
      }, 60_000);
    },
    release: async () => void (await client.query("commit")),
  };
}
