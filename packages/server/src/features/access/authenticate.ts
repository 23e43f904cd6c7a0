import { isUuid } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import type { Role } from "@aiwiki/protocol/wikis";
import { type RawBuilder, sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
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
  "w.id, w.slug, w.title, w.visibility, w.root_node_id, w.revision, w.last_change_at, w.erased_revision",
);

/** The columns of a person's `Access`, from `memberships m`. */
export const MEMBER_COLUMNS = sql.raw(
  "m.role, json_build_object('revision', m.review_revision, 'total', m.review_total, 'markRevision', m.mark_revision) as review",
);

/** A session that was last used before this has ended. */
export const SESSIONS_KEPT_SINCE = sql<string>`now() - interval '90 days'`;

const ROLE_OF_SCOPE = sql.raw("case c.scope when 'read_write' then 'editor' else 'viewer' end");

function unauthorized(): WikiError {
  return new WikiError(
    "unauthorized",
    "The token is missing, wrong, expired or revoked. Sign in again, or ask the wiki's owner for a new connection.",
  );
}

export function wikiNotFound(): WikiError {
  return new WikiError("not_found", "There is no such wiki, or you are not a member of it.");
}

/** Notes a use. A database that takes no writes just now must still be read. */
async function stamp(db: Database, update: RawBuilder<unknown>): Promise<void> {
  await update.execute(db).catch(() => {});
}

/** Nothing about a token is cached, so a revocation holds from the next call on every server. */
export async function authenticateAgent(db: Database, token: string | undefined): Promise<Access> {
  if (token === undefined) throw unauthorized();
  const tokenHash = hashToken(token);
  // The second branch runs only where the first finds nothing.
  const [row] = await rowsOf(
    db,
    sql<WikiRecord & { agent_id: string; role: Role; needs_stamp: boolean }>`
    select c.id as agent_id, ${ROLE_OF_SCOPE} as role,
      coalesce(c.last_used_at < now() - interval '1 minute', true) as needs_stamp, ${WIKI_COLUMNS}
    from (
      select * from agent_connections
      where token_hash = ${tokenHash} and (token_expires_at is null or token_expires_at > now())
      union all
      select owning.* from replaced_access_tokens r,
        lateral (select * from agent_connections where id = r.connection_id offset 0) owning
      where r.token_hash = ${tokenHash} and r.expires_at > now()
      limit 1) c,
    lateral (select * from wikis where id = c.wiki_id offset 0) w
    where c.revoked_at is null`,
  );
  if (!row) throw unauthorized();
  const { agent_id: id, role, needs_stamp: needsStamp, ...wiki } = row;
  // A locked row is left for the next call, since deleting a large wiki holds it for long.
  if (needsStamp) {
    await stamp(
      db,
      sql`
      update agent_connections set last_used_at = now()
      where id = (select id from agent_connections where id = ${id} for no key update skip locked)`,
    );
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
    sql<
      WikiRecord &
        Pick<Access, "review"> & { user_id: string; role: Role | null; needs_stamp: boolean }
    >`
    select s.user_id, ${MEMBER_COLUMNS}, s.last_used_at < now() - interval '1 day' as needs_stamp, ${WIKI_COLUMNS}
    from sessions s
    left join memberships m on m.wiki_id = ${wanted} and m.user_id = s.user_id
    left join wikis w on w.id = ${wanted}
    where s.token_hash = ${tokenHash} and s.last_used_at > ${SESSIONS_KEPT_SINCE}`,
  );
  if (!row) throw unauthorized();
  const { user_id: id, role, review, needs_stamp: needsStamp, ...wiki } = row;
  if (needsStamp)
    await stamp(db, sql`update sessions set last_used_at = now() where token_hash = ${tokenHash}`);
  const actor: Actor = { kind: "user", id };
  return {
    actor,
    tokenHash,
    access: role && { actor, role, wiki, review, sessionHash: tokenHash },
  };
}

/**
 * The role that an actor has now, some time after their token was checked. An agent is known by its
 * connection, so that a call in flight outlasts a refresh of its token.
 */
export function roleQuery(
  wikiId: string,
  { actor, sessionHash }: Pick<Access, "actor" | "sessionHash">,
): RawBuilder<{ role: Role | null }> {
  return actor.kind === "agent"
    ? sql`select ${ROLE_OF_SCOPE} as role from agent_connections c
          where id = ${actor.id} and wiki_id = ${wikiId} and revoked_at is null`
    : sql`select (select role from memberships where wiki_id = ${wikiId} and user_id = ${actor.id})
          ${sessionHash === undefined ? sql`` : sql`from sessions where token_hash = ${sessionHash}`}`;
}

export async function presentRole(
  db: Database,
  wikiId: string,
  who: Pick<Access, "actor" | "sessionHash">,
): Promise<Role> {
  const [found] = await rowsOf(db, roleQuery(wikiId, who));
  if (!found) throw unauthorized();
  if (found.role === null) throw wikiNotFound();
  return found.role;
}

export function requirePerson({ actor }: Caller): string {
  if (actor.kind === "user") return actor.id;
  throw new WikiError(
    "forbidden",
    "An agent's token works only inside its own wiki. Sign in as a person for this.",
  );
}
