import { isUuid } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import type { Role } from "@aiwiki/protocol/wikis";
import { sql } from "kysely";
import { type Database, rowsOf } from "../database/connect";
import type { Access, Actor, WikiRecord } from "./permissions";
import { hashToken, isAgentToken } from "./tokens";

/** Whoever holds a valid token. `access` is null for a person outside the wiki that was asked for. */
export interface Caller {
  actor: Actor;
  tokenHash: string;
  access: Access | null;
}

/** The columns of a `WikiRecord`, from `wikis w`. */
export const WIKI_COLUMNS = sql.raw(
  "w.id, w.slug, w.title, w.visibility, w.root_node_id, w.revision, w.last_change_at",
);

function unauthorized(): WikiError {
  return new WikiError(
    "unauthorized",
    "The token is missing, wrong, expired or revoked. Sign in again, or ask the wiki's owner for a new connection.",
  );
}

export function wikiNotFound(): WikiError {
  return new WikiError("not_found", "There is no such wiki, or you are not a member of it.");
}

/** Nothing about a token is cached, so a revocation holds from the next call on every server. */
export async function authenticateAgent(db: Database, token: string | undefined): Promise<Access> {
  if (token === undefined) throw unauthorized();
  const [row] = await rowsOf(
    db,
    sql<WikiRecord & { agent_id: string; role: Role; needs_stamp: boolean }>`
    select c.id as agent_id, case c.scope when 'read_write' then 'editor' else 'viewer' end as role,
      coalesce(c.last_used_at < now() - interval '1 minute', true) as needs_stamp, ${WIKI_COLUMNS}
    from agent_connections c, lateral (select * from wikis where id = c.wiki_id offset 0) w
    where c.token_hash = ${hashToken(token)} and c.revoked_at is null
      and (c.token_expires_at is null or c.token_expires_at > now())`,
  );
  if (!row) throw unauthorized();
  const { agent_id: id, role, needs_stamp: needsStamp, ...wiki } = row;
  if (needsStamp) {
    await db
      .updateTable("agent_connections")
      .set({ last_used_at: sql`now()` })
      .where("id", "=", id)
      .execute();
  }
  return { actor: { kind: "agent", id }, role, wiki };
}

/** Finds the caller and, in the same round trip, their place in the wiki `wikiId`. */
export async function authenticate(
  db: Database,
  token: string | undefined,
  wikiId?: string,
): Promise<Caller> {
  if (token === undefined) throw unauthorized();
  const tokenHash = hashToken(token);
  if (isAgentToken(token)) {
    const access = await authenticateAgent(db, token);
    const isOwnWiki = wikiId === undefined || wikiId.toLowerCase() === access.wiki.id;
    return { actor: access.actor, tokenHash, access: isOwnWiki ? access : null };
  }
  const wanted = wikiId !== undefined && isUuid(wikiId) ? wikiId : null;
  const [row] = await rowsOf(
    db,
    sql<WikiRecord & { user_id: string; role: Role | null }>`
    select s.user_id, m.role, ${WIKI_COLUMNS}
    from sessions s
    left join memberships m on m.wiki_id = ${wanted} and m.user_id = s.user_id
    left join wikis w on w.id = ${wanted}
    where s.token_hash = ${tokenHash}`,
  );
  if (!row) throw unauthorized();
  const { user_id: id, role, ...wiki } = row;
  const actor: Actor = { kind: "user", id };
  return { actor, tokenHash, access: role && { actor, role, wiki } };
}

export function requirePerson({ actor }: Caller): string {
  if (actor.kind === "user") return actor.id;
  throw new WikiError(
    "forbidden",
    "An agent's token works only inside its own wiki. Sign in as a person for this.",
  );
}
