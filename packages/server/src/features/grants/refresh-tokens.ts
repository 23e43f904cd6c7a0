import { randomBytes } from "node:crypto";
import type { Scope } from "@aiwiki/protocol/wikis";
import { sql } from "kysely";
import { deriveSecret, hashToken, newSecret } from "../access/tokens";
import { disconnect } from "../connections/connections";
import { type Database, rowsOf } from "../../database/connect";
import { refusal } from "./refusal";

export const ACCESS_TOKEN_SECONDS = 3600;

// Assistants run tool calls side by side, and each may refresh, before the expiry or after it. So
// for this long a spent refresh token gets the same pair, and the access token that it replaced works.
const GRACE = sql`interval '2 minutes'`;

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

interface Holder {
  connection_id: string;
  client_id: string;
}

export interface RefreshToken extends Holder {
  wiki_id: string;
  scope: Scope;
  is_spent: boolean;
  /** Within the grace, and with the spent token, gives the pair that replaced it. */
  salt: string | null;
}

/** A pair is derived from the token that it replaces, so it can be given again without being stored. */
function derivePair(spentToken: string, salt: string): TokenPair {
  return {
    accessToken: deriveSecret("agent", spentToken, `access ${salt}`),
    refreshToken: deriveSecret("refresh", spentToken, `refresh ${salt}`),
  };
}

export function newPair(): TokenPair {
  return { accessToken: newSecret("agent"), refreshToken: newSecret("refresh") };
}

/** Makes these a connection's tokens, with a full life ahead of the access token. */
export async function storePair(db: Database, holder: Holder, pair: TokenPair): Promise<TokenPair> {
  await sql`
    insert into oauth_refresh_tokens (token_hash, client_id, connection_id, expires_at)
    values (${hashToken(pair.refreshToken)}, ${holder.client_id}, ${holder.connection_id}, now() + interval '90 days')
    on conflict do nothing`.execute(db);
  await sql`
    update agent_connections set token_hash = ${hashToken(pair.accessToken)},
      token_expires_at = now() + make_interval(secs => ${ACCESS_TOKEN_SECONDS})
    where id = ${holder.connection_id}`.execute(db);
  return pair;
}

/** Finds spent tokens too, but none of a revoked connection. */
export async function findRefreshToken(
  db: Database,
  token: string,
): Promise<RefreshToken | undefined> {
  const [found] = await rowsOf(
    db,
    sql<RefreshToken>`
    select connection_id, client_id, wiki_id, scope, spent_at is not null as is_spent,
      case when spent_at > now() - ${GRACE} then salt end as salt
    from oauth_refresh_tokens join agent_connections c on c.id = connection_id
    where oauth_refresh_tokens.token_hash = ${hashToken(token)} and expires_at > now() and revoked_at is null`,
  );
  return found;
}

async function spend(db: Database, token: string, connectionId: string): Promise<TokenPair> {
  const salt = randomBytes(16).toString("base64url");
  await sql`
    update oauth_refresh_tokens set salt = null
    where connection_id = ${connectionId} and salt is not null and spent_at < now() - ${GRACE}
  `.execute(db);
  await sql`
    update oauth_refresh_tokens set spent_at = now(), salt = ${salt} where token_hash = ${hashToken(token)}
  `.execute(db);
  await sql`
    insert into replaced_access_tokens (token_hash, connection_id, expires_at)
    select token_hash, id, least(token_expires_at, now() + ${GRACE}) from agent_connections where id = ${connectionId}
  `.execute(db);
  return derivePair(token, salt);
}

/** The live pair that `token` has led to, through however many rotations since. */
async function latestPair(db: Database, token: string, salt: string): Promise<TokenPair> {
  const pair = derivePair(token, salt);
  const next = await findRefreshToken(db, pair.refreshToken);
  return next?.salt ? latestPair(db, pair.refreshToken, next.salt) : pair;
}

/**
 * A refresh token makes one new pair, ever, and a repeat within the grace gets the live pair. A later
 * one means that two parties hold the token, and ends the connection.
 */
export async function rotateTokens(
  db: Database,
  token: string,
  holder: RefreshToken,
): Promise<TokenPair> {
  const { connection_id: id } = holder;
  const pair = await db.transaction().execute(async (tx) => {
    await sql`select from agent_connections where id = ${id} for no key update`.execute(tx);
    const found = await findRefreshToken(tx, token);
    if (!found) throw refusal("invalid_grant", "The connection has been revoked.");
    if (!found.is_spent) return storePair(tx, holder, await spend(tx, token, id));
    return found.salt && storePair(tx, holder, await latestPair(tx, token, found.salt));
  });
  if (pair) return pair;
  await disconnect(db, holder.wiki_id, id);
  throw refusal(
    "invalid_grant",
    "The refresh token was used before, so its connection is revoked.",
  );
}
