import { sql } from "kysely";
import type { Database } from "../../database/connect";

/** Lookups check expiry themselves. This frees the rows, and shows a lapsed connection as revoked. */
export async function dropExpiredGrants(db: Database): Promise<void> {
  await sql`
    with dropped as (delete from oauth_refresh_tokens where expires_at < now() returning connection_id, spent_at)
    update agent_connections set revoked_at = now()
    where revoked_at is null and id in (select connection_id from dropped where spent_at is null)
  `.execute(db);
  await sql`delete from replaced_access_tokens where expires_at < now()`.execute(db);
  await sql`delete from oauth_codes where expires_at < now()`.execute(db);
  await sql`delete from oauth_clients where expires_at < now()`.execute(db);
}
