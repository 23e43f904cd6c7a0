import { queryOnce } from "@aiwiki/server/testing/throwaway-postgres";
import { Client } from "pg";
import { expect, onTestFinished, vi } from "vitest";
import { PATIENTLY } from "./form";

export interface HeldLock {
  /** Resolves once some other session waits for it. */
  awaited(): Promise<void>;
  release(): Promise<void>;
}

/** Takes a lock with `statement`, which keeps other work in flight for as long as a test needs. */
export async function holdLock(databaseUrl: string, statement: string): Promise<HeldLock> {
  const holder = new Client(databaseUrl).on("error", () => {});
  await holder.connect();
  onTestFinished(() => holder.end());
  const { rows } = await holder.query("select pg_backend_pid() as pid");
  await holder.query(`begin; ${statement}`);
  const waiting = "select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))";
  return {
    awaited: () =>
      vi.waitFor(async () => {
        expect(await queryOnce(databaseUrl, waiting, [rows[0].pid])).not.toEqual([]);
      }, PATIENTLY),
    release: () => holder.end(),
  };
}
