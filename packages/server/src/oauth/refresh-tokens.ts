import { createHmac, randomBytes } from "node:crypto";
import type { Scope } from "@aiwiki/protocol/wikis";
import { sql } from "kysely";
import { hashToken, newAgentToken, newSecret } from "../access/tokens";
import { revokeConnection } from "../connections/connections";
import { type Database, rowsOf } from "../database/connect";
import { refusal } from "./refusal";

export const ACCESS_TOKEN_SECONDS = 3600;

// Assistants run tool calls side by side, and each one that finds the token expired refreshes it.
const RACE_WINDOW = sql`interval '30 seconds'`;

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
  /** With the spent token, gives the pair that replaced it. */
  salt: string | null;
  /** Whether it was spent just now, in the flurry of refreshes that follows an expiry. */
  is_racing: boolean;
}

/** A pair is derived from the token that it replaces, so it can be given again without being stored. */
function derivePair(spentToken: string, salt: string): TokenPair {
  function bytesFor(use: string): Buffer {
    return createHmac("sha256", spentToken).update(`${use} ${salt}`).digest();
  }
  return {
    accessToken: newSecret("agent", bytesFor("access")),
    refreshToken: newSecret("refresh", bytesFor("refresh")),
  };
}

async function storePair(db: Database, holder: Holder, pair: TokenPair): Promise<TokenPair> {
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

/** Gives a new connection an access token that expires, and its first refresh token. */
export function startTokens(db: Database, holder: Holder): Promise<TokenPair> {
  return storePair(db, holder, {
    accessToken: newAgentToken(),
    refreshToken: newSecret("refresh"),
  });
}

/** Finds spent tokens too, but none of a revoked connection. */
export async function findRefreshToken(
  db: Database,
  token: string,
): Promise<RefreshToken | undefined> {
  const [found] = await rowsOf(
    db,
    sql<RefreshToken>`
    select connection_id, client_id, wiki_id, scope, salt, spent_at is not null as is_spent,
      coalesce(spent_at > now() - ${RACE_WINDOW} and replaced_expired, false) as is_racing
    from oauth_refresh_tokens join agent_connections c on c.id = connection_id
    where oauth_refresh_tokens.token_hash = ${hashToken(token)} and expires_at > now() and revoked_at is null`,
  );
  return found;
}

async function spend(db: Database, token: string, connectionId: string): Promise<TokenPair> {
  const salt = randomBytes(16).toString("base64url");
  await sql`
    update oauth_refresh_tokens set salt = null
    where connection_id = ${connectionId} and salt is not null and spent_at < now() - ${RACE_WINDOW}
  `.execute(db);
  await sql`
    update oauth_refresh_tokens set spent_at = now(), salt = ${salt},
      replaced_expired = (select token_expires_at <= now() from agent_connections where id = ${connectionId})
        or exists (select from oauth_refresh_tokens
          where connection_id = ${connectionId} and replaced_expired and spent_at > now() - ${RACE_WINDOW})
    where token_hash = ${hashToken(token)}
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
 * A refresh token makes one new pair, ever. Calls that raced it on finding the access token expired
 * get the live pair. Any other reuse means that two parties hold the token, and ends the connection.
 */
export async function rotateTokens(
  db: Database,
  token: string,
  holder: Holder,
): Promise<TokenPair> {
  const { connection_id: id } = holder;
  const pair = await db.transaction().execute(async (tx) => {
    await sql`select from agent_connections where id = ${id} for no key update`.execute(tx);
    const found = await findRefreshToken(tx, token);
    if (!found) return undefined;
    if (!found.is_spent) return storePair(tx, holder, await spend(tx, token, id));
    if (found.salt !== null && found.is_racing)
      return storePair(tx, holder, await latestPair(tx, token, found.salt));
    await revokeConnection(tx, found.wiki_id, id);
    return undefined;
  });
  if (pair) return pair;
  throw refusal(
    "invalid_grant",
    "The refresh token was used before, so its connection is revoked.",
  );
}
