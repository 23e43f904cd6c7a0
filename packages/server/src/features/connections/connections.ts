import { randomBytes, randomUUID } from "node:crypto";
import { WikiError } from "@aiwiki/protocol/errors";
import type { Connection, ConnectionSettings } from "@aiwiki/protocol/wikis";
import { sql } from "kysely";
import { type Access, requirePermission } from "../access/permissions";
import { deriveSecret, hashToken } from "../access/tokens";
import { type Database, rowsOf } from "../../database/connect";
import { once, type Repeatable } from "../transactions/once";
import { type LockedWiki, withLockedWiki, type Writer } from "../transactions/wiki-lock";

function readConnections(db: Database, wikiId: string, onlyId?: string): Promise<Connection[]> {
  return rowsOf(
    db,
    sql<Connection>`
    select id, name, scope, created_at, last_used_at, revoked_at,
      (select json_build_object('user_id', id, 'display_name', display_name) from users
        where id = c.created_by) as created_by
    from agent_connections c
    where wiki_id = ${wikiId} ${onlyId === undefined ? sql`` : sql`and id = ${onlyId}`}
    order by created_at desc`,
  );
}

function noSuchConnection(): WikiError {
  return new WikiError("not_found", "This wiki has no such connection.");
}

export function listConnections(db: Database, access: Access): Promise<Connection[]> {
  requirePermission(access, "manage");
  return readConnections(db, access.wiki.id);
}

/** Gives the new connection's id. The owner who holds the lock is its maker. */
export async function addConnection(
  { db, wikiId, actor }: LockedWiki,
  { name, scope }: ConnectionSettings,
  token: string,
): Promise<string> {
  const id = randomUUID();
  await db
    .insertInto("agent_connections")
    .values({
      id,
      wiki_id: wikiId,
      name,
      scope,
      token_hash: hashToken(token),
      created_by: actor.id,
    })
    .execute();
  return id;
}

/**
 * The database keeps only the token's hash. The token is derived from the maker's session token, so
 * that a repeat of the request from that session can be given it again.
 */
export function createConnection(
  db: Database,
  access: Access,
  request: ConnectionSettings & Repeatable,
  sessionToken: string,
): Promise<Connection & { token: string }> {
  const tokenOf = (salt: string): string =>
    deriveSecret("agent", sessionToken, `connection ${salt}`);
  const fromSession = { ...request, session: access.sessionHash };
  return withLockedWiki(db, access, "manage", async (wiki) => {
    const made = await once(wiki, fromSession, async () => {
      const salt = randomBytes(32).toString("base64url");
      return { id: await addConnection(wiki, request, tokenOf(salt)), salt };
    });
    const [connection] = await readConnections(wiki.db, wiki.wikiId, made.id);
    if (!connection) throw noSuchConnection();
    return { ...connection, token: tokenOf(made.salt) };
  });
}

/** The rows stay, so that history keeps the agents' names. Gives how many there are. */
export async function revokeWhere(
  { db, wikiId }: LockedWiki,
  column: "id" | "created_by",
  value: string,
): Promise<number> {
  const revoked = await db
    .updateTable("agent_connections")
    .set({ revoked_at: sql`coalesce(revoked_at, now())` })
    .where("wiki_id", "=", wikiId)
    .where(column, "=", value)
    .returning("id")
    .execute();
  return revoked.length;
}

export function revokeConnection(db: Database, access: Access, id: string): Promise<void> {
  return withLockedWiki(db, access, "manage", async (wiki) => {
    if ((await revokeWhere(wiki, "id", id)) === 0) throw noSuchConnection();
  });
}

/** Ends a connection on its own agent's word, or because its secrets have leaked. */
export async function disconnect(db: Database, wikiId: string, id: string): Promise<void> {
  const agent: Writer = { actor: { kind: "agent", id }, role: "viewer", wiki: { id: wikiId } };
  try {
    await withLockedWiki(db, agent, "disconnect", (wiki) => revokeWhere(wiki, "id", id));
  } catch (error) {
    const hasEnded =
      error instanceof WikiError && ["unauthorized", "not_found"].includes(error.code);
    if (!hasEnded) throw error;
  }
}
