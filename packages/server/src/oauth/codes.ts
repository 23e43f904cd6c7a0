import type { Scope } from "@aiwiki/protocol/wikis";
import { sql } from "kysely";
import { hashToken, newSecret } from "../access/tokens";
import { createConnection, revokeConnection } from "../connections/connections";
import { type Database, rowsOf } from "../database/connect";
import { answerUrl, type AuthorizationRequest } from "./authorization-request";
import { keepClient } from "./clients";
import { startTokens, type TokenPair } from "./refresh-tokens";
import { refusal } from "./refusal";

/** An owner's approval, waiting for its client. */
export interface Code {
  code_hash: string;
  client_id: string;
  client_name: string;
  wiki_id: string;
  scope: Scope;
  redirect_uri: string;
  code_challenge: string;
  expires_at: string;
  /** The connection that it has already made. */
  connection_id: string | null;
}

/** Gives the address that takes a new code to the client. There is no connection until it is redeemed. */
export async function approveRequest(
  db: Database,
  request: AuthorizationRequest,
  wikiId: string,
  scope: Scope,
): Promise<string> {
  const code = newSecret("code");
  await keepClient(db, request.client.id);
  await sql`
    insert into oauth_codes (code_hash, client_id, wiki_id, scope, redirect_uri, code_challenge, expires_at)
    values (${hashToken(code)}, ${request.client.id}, ${wikiId}, ${scope}, ${request.redirectUri},
      ${request.codeChallenge}, now() + interval '2 minutes')`.execute(db);
  return answerUrl(request, { code });
}

export async function findCode(db: Database, code: string): Promise<Code | undefined> {
  const [found] = await rowsOf(
    db,
    sql<Code>`
    select code_hash, client_id, c.name as client_name, wiki_id, scope, redirect_uri, code_challenge,
      o.expires_at, connection_id
    from oauth_codes o join oauth_clients c on c.id = o.client_id where code_hash = ${hashToken(code)}`,
  );
  return found;
}

/** True for the first caller only, on whichever server. */
export async function spendCode(db: Database, code: Code): Promise<boolean> {
  const { numAffectedRows } = await sql`
    update oauth_codes set spent_at = now() where code_hash = ${code.code_hash} and spent_at is null
  `.execute(db);
  return numAffectedRows === 1n;
}

/** For a caller that has shown the code's verifier. A second such caller means that both have leaked. */
export async function redeemCode(db: Database, code: Code): Promise<TokenPair> {
  if (code.connection_id !== null) {
    await revokeConnection(db, code.wiki_id, code.connection_id);
    throw refusal("invalid_grant", "The code was used before, so its connection is revoked.");
  }
  return db.transaction().execute(async (tx) => {
    const settings = { name: code.client_name, scope: code.scope };
    const { id } = await createConnection(tx, code.wiki_id, settings);
    await sql`update oauth_codes set connection_id = ${id} where code_hash = ${code.code_hash}`.execute(
      tx,
    );
    return startTokens(tx, { connection_id: id, client_id: code.client_id });
  });
}
