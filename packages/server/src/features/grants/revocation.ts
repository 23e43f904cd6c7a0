import { sql } from "kysely";
import { hashToken } from "../access/tokens";
import { disconnect } from "../connections/connections";
import { type Database, rowsOf } from "../../database/connect";
import { refusal } from "./refusal";

/**
 * RFC 7009: a client hands back an access or refresh token, which ends the connection of both. A
 * token that opens nothing is no fault, since the client's aim is met.
 */
export async function revokeToken(db: Database, clientId: string, token: string): Promise<void> {
  const hash = hashToken(token);
  const [found] = await rowsOf(
    db,
    sql<{ id: string; wiki_id: string; is_own: boolean }>`
    select id, wiki_id,
      exists (select from oauth_refresh_tokens where connection_id = c.id and client_id = ${clientId}) as is_own
    from agent_connections c
    where revoked_at is null and id = coalesce(
      (select connection_id from oauth_refresh_tokens where token_hash = ${hash}),
      (select id from agent_connections where token_hash = ${hash}),
      (select connection_id from replaced_access_tokens where token_hash = ${hash}))`,
  );
  if (!found) return;
  if (!found.is_own) throw refusal("invalid_grant", "The token was not issued to this client.");
  await disconnect(db, found.wiki_id, found.id);
}
