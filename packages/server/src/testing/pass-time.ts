import { sql } from "kysely";
import type { Database } from "../database/connect";

const CLOCK_COLUMNS = {
  agent_connections: ["token_expires_at", "last_used_at"],
  sessions: ["last_used_at"],
  replaced_access_tokens: ["expires_at"],
  oauth_clients: ["expires_at"],
  oauth_codes: ["expires_at"],
  oauth_refresh_tokens: ["expires_at", "spent_at"],
};

/** Ages every session, token, code and registration by a Postgres interval, such as "3 minutes". */
export async function passTime(db: Database, interval: string): Promise<void> {
  for (const [table, columns] of Object.entries(CLOCK_COLUMNS)) {
    const earlier = columns.map(
      (name) => sql`${sql.ref(name)} = ${sql.ref(name)} - ${interval}::interval`,
    );
    await sql`update ${sql.table(table)} set ${sql.join(earlier)}`.execute(db);
  }
}
