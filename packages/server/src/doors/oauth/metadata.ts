import { AUTH_METHODS, GRANT_TYPES, OAUTH_SCOPES } from "../../features/grants/offer";
import { RESOURCE_METADATA_PATH } from "../http/challenge";

export const PATHS = {
  resourceMetadata: RESOURCE_METADATA_PATH,
  serverMetadata: "/.well-known/oauth-authorization-server",
  register: "/oauth/register",
  authorize: "/oauth/authorize",
  token: "/oauth/token",
  revoke: "/oauth/revoke",
} as const;

/** RFC 9728. */
export function resourceMetadata(origin: string): object {
  return {
    resource: `${origin}/mcp`,
    resource_name: "AI Editable Wiki",
    authorization_servers: [origin],
    scopes_supported: OAUTH_SCOPES.read_write,
    bearer_methods_supported: ["header"],
  };
}

/** RFC 8414. Client ID metadata documents are not offered: we would have to fetch a stranger's address. */
export function serverMetadata(origin: string): object {
  return {
    issuer: origin,
    registration_endpoint: origin + PATHS.register,
    authorization_endpoint: origin + PATHS.authorize,
    token_endpoint: origin + PATHS.token,
    revocation_endpoint: origin + PATHS.revoke,
    scopes_supported: OAUTH_SCOPES.read_write,
    response_types_supported: ["code"],
    response_modes_supported: ["query"],
    grant_types_supported: GRANT_TYPES,
    token_endpoint_auth_methods_supported: AUTH_METHODS,
    revocation_endpoint_auth_methods_supported: AUTH_METHODS,
    code_challenge_methods_supported: ["S256"],
    authorization_response_iss_parameter_supported: true,
  };
}
