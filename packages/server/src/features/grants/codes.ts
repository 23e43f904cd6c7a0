import { WikiError } from "@aiwiki/protocol/errors";
import type { Scope } from "@aiwiki/protocol/wikis";
import { sql } from "kysely";
import type { Access } from "../access/permissions";
import { hashToken, newSecret } from "../access/tokens";
import { addConnection, disconnect } from "../connections/connections";
import { type Database, rowsOf } from "../../database/connect";
import type { Tables } from "../../database/tables";
import { withLockedWiki, type Writer } from "../transactions/wiki-lock";
import { answerUrl, type AuthorizationRequest } from "./authorization-request";
import { keepClient } from "./clients";
import { newPair, storePair, type TokenPair } from "./refresh-tokens";
import { refusal } from "./refusal";

export type Code = Omit<Tables["oauth_codes"], "spent_at"> & { client_name: string };

/** Gives the address that takes a new code to the client. There is no connection until it is redeemed. */
export function approveRequest(
  db: Database,
  access: Access,
  request: AuthorizationRequest,
  scope: Scope,
): Promise<string> {
  const code = newSecret("code");
  return withLockedWiki(db, access, "manage", async ({ db: trx, wikiId, actor }) => {
    await keepClient(trx, request.client.id);
    await trx
      .insertInto("oauth_codes")
      .values({
        code_hash: hashToken(code),
        client_id: request.client.id,
        wiki_id: wikiId,
        approved_by: actor.id,
        scope,
        redirect_uri: request.redirectUri,
        code_challenge: request.codeChallenge,
        expires_at: sql`now() + interval '2 minutes'`,
      })
      .execute();
    return answerUrl(request, { code });
  });
}

export async function findCode(db: Database, code: string): Promise<Code | undefined> {
  const [found] = await rowsOf(
    db,
    sql<Code>`
    select code_hash, client_id, c.name as client_name, wiki_id, scope, redirect_uri, code_challenge,
      o.expires_at, connection_id, approved_by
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
    await disconnect(db, code.wiki_id, code.connection_id);
    throw refusal("invalid_grant", "The code was used before, so its connection is revoked.");
  }
  const approver: Writer = {
    role: "owner",
    actor: { kind: "user", id: code.approved_by ?? "" },
    wiki: { id: code.wiki_id },
  };
  try {
    return await withLockedWiki(db, approver, "manage", async (wiki) => {
      const pair = newPair();
      const settings = { name: code.client_name, scope: code.scope };
      const id = await addConnection(wiki, settings, pair.accessToken);
      await sql`update oauth_codes set connection_id = ${id} where code_hash = ${code.code_hash}`.execute(
        wiki.db,
      );
      return storePair(wiki.db, { connection_id: id, client_id: code.client_id }, pair);
    });
  } catch (error) {
    if (!(error instanceof WikiError && [403, 404].includes(error.status))) throw error;
    throw refusal("invalid_grant", "Whoever approved this no longer owns the wiki.");
  }
}
