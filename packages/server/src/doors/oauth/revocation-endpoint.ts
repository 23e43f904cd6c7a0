import type { IncomingHttpHeaders } from "node:http";
import OAuth2Server from "@node-oauth/oauth2-server";
import type { Database } from "../../database/connect";
import { authenticateClient } from "../../features/grants/clients";
import { refusal } from "../../features/grants/refusal";
import { revokeToken } from "../../features/grants/revocation";

/** A client names itself here as it does at the token endpoint. */
export async function answerRevocation(
  db: Database,
  headers: IncomingHttpHeaders,
  { token, client_id, client_secret }: Record<string, string>,
): Promise<void> {
  const basic = /^Basic +(\S+)$/i.exec(headers.authorization ?? "")?.[1];
  const [id = "", secret] = basic
    ? Buffer.from(basic, "base64").toString().split(":")
    : [client_id, client_secret];
  const client = await authenticateClient(db, id, secret);
  if (!client) {
    throw new OAuth2Server.InvalidClientError("The client is unknown, or its secret is wrong.", {
      code: basic ? 401 : 400,
    });
  }
  if (token === undefined) throw refusal("invalid_request", "Give the token to revoke.");
  await revokeToken(db, client.id, token);
}
