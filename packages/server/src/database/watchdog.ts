import { DatabaseError, type ClientBase } from "pg";
import type { Connections } from "./pool";

// No statement has a time limit, since honest work can take minutes. When one is slow, the watchdog
// asks Postgres on the side whether it is still there. It counts ticks and not time, so that a
// pause of this process is not blamed on the database.

/** How long Postgres lets a transaction wait on a server that has stopped, before it frees its locks. */
export const STALL_SECONDS = 15;

const TICK_MS = 1000;
const SLOW_TICKS = 2;
const SILENT_TICKS = 5;

/**
 * Lists the sessions that are at work. It also ends any that holds up one of them while it waits
 * for the rest of a statement, the one stall for which Postgres has no timeout.
 */
const PROBE = `
  select pid, (
    select count(pg_terminate_backend(holder.pid)) from pg_stat_activity holder
    where holder.pid = any(pg_blocking_pids(ours.pid)) and holder.usename = current_user
      and holder.state = 'active' and holder.wait_event = 'ClientRead' and holder.query !~* '^copy'
      and holder.query_start < now() - interval '${STALL_SECONDS} seconds')
  from pg_stat_activity ours where pid = any($1) and coalesce(state, '') not like 'idle%'`;

interface Wait {
  /** The Postgres process that owes the answer, where there is one yet. */
  pid: number | undefined;
  abandon(): void;
  ticks: number;
  /** Probes in a row that found that process idle or gone. */
  misses: number;
}

export class Watchdog {
  readonly #pool: Connections;
  readonly #side: Connections;
  readonly #waits = new Set<Wait>();
  readonly #probing = new Set<Connections>();
  #silentTicks = 0;
  readonly #timer = setInterval(() => this.#tick(), TICK_MS).unref();

  /** `side` is for probes alone, so that they never queue behind the work in `pool`. */
  constructor(pool: Connections, side: Connections) {
    this.#pool = pool;
    this.#side = side;
  }

  /** From when Postgres is found silent until it next answers. */
  get isSilent(): boolean {
    return this.#silentTicks >= SILENT_TICKS;
  }

  /** Awaits an answer from Postgres. If none is going to come, calls `abandon`, which must fail it. */
  async watch<Answer>(answer: Promise<Answer>, abandon: () => void, pid?: number): Promise<Answer> {
    const wait = { pid, abandon, ticks: 0, misses: 0 };
    this.#waits.add(wait);
    try {
      return await answer;
    } finally {
      this.#waits.delete(wait);
    }
  }

  noteAnswer(): void {
    this.#silentTicks = 0;
  }

  stop(): void {
    clearInterval(this.#timer);
    // Not awaited: a probe of a silent database ends only at its own timeout.
    void this.#side.end();
  }

  #tick(): void {
    const slow = [...this.#waits].filter((wait) => ++wait.ticks >= SLOW_TICKS);
    if (slow.length === 0 && !this.isSilent) return this.noteAnswer();
    this.#silentTicks++;
    if (this.isSilent) for (const wait of this.#waits) wait.abandon();
    void this.#probe(this.#side, slow);
    // A pooler with no session to spare keeps a new connection waiting, though Postgres is well.
    if (this.#silentTicks > 1 && this.#pool.hasIdle()) void this.#probe(this.#pool, []);
  }

  async #probe(through: Connections, slow: Wait[]): Promise<void> {
    if (this.#probing.has(through)) return;
    this.#probing.add(through);
    try {
      const client = await through.connect();
      const timeout = setTimeout(() => void client.end(), SILENT_TICKS * TICK_MS);
      await this.#checkOn(slow, client).finally(() => {
        clearTimeout(timeout);
        client.release();
      });
      this.noteAnswer();
    } catch (error) {
      // A refusal, such as "too many clients", is a sign of life too.
      if (error instanceof DatabaseError) this.noteAnswer();
    } finally {
      this.#probing.delete(through);
    }
  }

  /** Gives up on connections that were lost without a word, as in a failover. */
  async #checkOn(slow: Wait[], client: ClientBase): Promise<void> {
    const { rows } = await client.query<{ pid: number }>(PROBE, [
      slow.flatMap(({ pid }) => pid ?? []),
    ]);
    for (const wait of slow) {
      if (wait.pid === undefined || !this.#waits.has(wait)) continue;
      wait.misses = rows.some(({ pid }) => pid === wait.pid) ? 0 : wait.misses + 1;
      // A large statement or answer can be on its way for a while.
      if (wait.misses >= STALL_SECONDS) wait.abandon();
    }
  }
}
