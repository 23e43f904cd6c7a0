import { randomUUID } from "node:crypto";
import { WikiError } from "@aiwiki/protocol/errors";
import type { Connection, ConnectionSettings } from "@aiwiki/protocol/wikis";
import { sql } from "kysely";
import { hashToken, newAgentToken } from "../access/tokens";
import type { Database } from "../database/connect";

const COLUMNS = ["id", "name", "scope", "created_at", "last_used_at", "revoked_at"] as const;

export function listConnections(db: Database, wikiId: string): Promise<Connection[]> {
  return db
    .selectFrom("agent_connections")
    .select(COLUMNS)
    .where("wiki_id", "=", wikiId)
    .orderBy("created_at", "desc")
    .execute();
}

/** The only time that the token is known: the database keeps its hash. */
export async function createConnection(
  db: Database,
  wikiId: string,
  { name, scope }: ConnectionSettings,
): Promise<Connection & { token: string }> {
  const token = newAgentToken();
  const connection = await db
    .insertInto("agent_connections")
    .values({ id: randomUUID(), wiki_id: wikiId, name, scope, token_hash: hashToken(token) })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  return { ...connection, token };
}

/** The row stays, so that history keeps the agent's name. */
export async function revokeConnection(
  db: Database,
  wikiId: string,
  connectionId: string,
): Promise<void> {
  const revoked = await db
    .updateTable("agent_connections")
    .set({ revoked_at: sql`coalesce(revoked_at, now())` })
    .where("id", "=", connectionId)
    .where("wiki_id", "=", wikiId)
    .returning("id")
    .executeTakeFirst();
  if (!revoked) throw new WikiError("not_found", "This wiki has no such connection.");
}
