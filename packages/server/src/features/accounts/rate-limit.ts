import { WikiError } from "@aiwiki/protocol/errors";
import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";

export interface RateLimit {
  /** What is counted, in the plural, as the refusal words it: "failed sign-ins". */
  what: string;
  attempts: number;
  seconds: number;
}

function keyOf(limit: RateLimit, subject: string): string {
  return `${limit.what}:${subject}`;
}

/** Counts one attempt for `subject`, in Postgres so that all servers share the count, and refuses past the limit. */
export async function countAttempt(db: Database, limit: RateLimit, subject: string): Promise<void> {
  const [row] = await rowsOf(
    db,
    sql<{ count: number; wait: number }>`
    insert into rate_limits as r values (${keyOf(limit, subject)}, 1, now() + make_interval(secs => ${limit.seconds}))
    on conflict (key) do update set
      count = case when r.resets_at <= now() then 1 else r.count + 1 end,
      resets_at = case when r.resets_at <= now() then excluded.resets_at else r.resets_at end
    returning count, ceil(extract(epoch from resets_at - now()))::int as wait`,
  );
  if (row && row.count > limit.attempts) {
    throw new WikiError(
      "rate_limited",
      `The limit is ${limit.attempts} ${limit.what} in ${limit.seconds} seconds. Try again in ${row.wait} seconds.`,
      { retry_after_seconds: row.wait },
    );
  }
}

/** Takes back one attempt that turned out well, and leaves the others counted. */
export async function refundAttempt(
  db: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await sql`update rate_limits set count = count - 1 where key = ${keyOf(limit, subject)} and count > 0`.execute(
    db,
  );
}

export async function forgetAttempts(
  db: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await sql`delete from rate_limits where key = ${keyOf(limit, subject)}`.execute(db);
}

export async function dropExpiredAttempts(db: Database): Promise<void> {
  await sql`delete from rate_limits where resets_at < now()`.execute(db);
}
