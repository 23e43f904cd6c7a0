import type { IncomingHttpHeaders } from "node:http";
import OAuth2Server from "@node-oauth/oauth2-server";
import type { Database } from "../../database/connect";
import { authenticateClient } from "../../features/grants/clients";
import { type Code, findCode, redeemCode, spendCode } from "../../features/grants/codes";
import { GRANT_TYPES, isOwnResource, OAUTH_SCOPES } from "../../features/grants/offer";
import {
  ACCESS_TOKEN_SECONDS,
  findRefreshToken,
  rotateTokens,
  type TokenPair,
} from "../../features/grants/refresh-tokens";
import { refusal } from "../../features/grants/refusal";

/** The library hands this back as the "user", once the request has passed all its checks. */
interface Grant {
  issue(): Promise<TokenPair>;
}

type Model = Omit<OAuth2Server.AuthorizationCodeModel, "saveAuthorizationCode"> &
  OAuth2Server.RefreshTokenModel;

function toClient(id: string): OAuth2Server.Client {
  return { id, grants: GRANT_TYPES };
}

/** Our storage, as the library asks for it. */
function modelFor(db: Database, namesRedirect: boolean): Model {
  return {
    async getClient(id, secret) {
      const client = await authenticateClient(db, id, secret);
      return client && toClient(client.id);
    },
    async getAuthorizationCode(authorizationCode) {
      const code = await findCode(db, authorizationCode);
      if (!code) return undefined;
      return {
        authorizationCode,
        expiresAt: new Date(code.expires_at),
        // With PKCE, OAuth 2.1 lets a client leave the address out here.
        redirectUri: namesRedirect ? code.redirect_uri : "",
        codeChallenge: code.code_challenge,
        codeChallengeMethod: "S256",
        scope: OAUTH_SCOPES[code.scope],
        client: toClient(code.client_id),
        user: { issue: () => redeemCode(db, code) } satisfies Grant,
        stored: code,
      };
    },
    async revokeAuthorizationCode({ stored }: OAuth2Server.AuthorizationCode & { stored: Code }) {
      // A redeemed code goes on to have its verifier checked; `redeemCode` then refuses it.
      return stored.connection_id !== null || spendCode(db, stored);
    },
    async getRefreshToken(refreshToken) {
      const found = await findRefreshToken(db, refreshToken);
      if (!found) return undefined;
      return {
        refreshToken,
        scope: OAUTH_SCOPES[found.scope],
        client: toClient(found.client_id),
        user: { issue: () => rotateTokens(db, refreshToken, found) } satisfies Grant,
      };
    },
    // `rotateTokens` spends the old token and stores the new in one transaction.
    revokeToken: async () => true,
    async saveToken(token, client, user: Grant) {
      return { ...token, ...(await user.issue()), client, user };
    },
    // Access tokens are agent tokens, which `authenticateAgent` checks.
    getAccessToken: async () => undefined,
  };
}

/** The reply to a code or a refresh token. Refusals are thrown as the library's `OAuthError`. */
export async function answerTokenRequest(
  db: Database,
  origin: string,
  headers: IncomingHttpHeaders,
  // The scope is the owner's choice. Clients that repeat their own wish must not be refused for it.
  { scope: _wished, ...body }: Record<string, string>,
): Promise<unknown> {
  if (!GRANT_TYPES.includes(body["grant_type"] ?? ""))
    throw refusal("unsupported_grant_type", `The grant_type must be ${GRANT_TYPES.join(" or ")}.`);
  if (body["resource"] !== undefined && !isOwnResource(origin, body["resource"]))
    throw refusal("invalid_target", `The resource must be ${origin}/mcp.`);
  const server = new OAuth2Server({
    model: modelFor(db, body["redirect_uri"] !== undefined),
    accessTokenLifetime: ACCESS_TOKEN_SECONDS,
    requirePKCE: true,
    // `getClient` demands the secret of those clients that have one.
    requireClientAuthentication: { authorization_code: false, refresh_token: false },
  });
  const reply = new OAuth2Server.Response();
  await server.token(new OAuth2Server.Request({ method: "POST", headers, query: {}, body }), reply);
  return reply.body;
}
