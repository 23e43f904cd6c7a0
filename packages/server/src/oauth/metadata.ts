import type { WikiError } from "@aiwiki/protocol/errors";
import type { Scope } from "@aiwiki/protocol/wikis";

export const PATHS = {
  resourceMetadata: "/.well-known/oauth-protected-resource",
  serverMetadata: "/.well-known/oauth-authorization-server",
  register: "/oauth/register",
  authorize: "/oauth/authorize",
  token: "/oauth/token",
} as const;

export const GRANT_TYPES = ["authorization_code", "refresh_token"];

export const AUTH_METHODS = ["none", "client_secret_basic", "client_secret_post"] as const;

/** A connection's scope, as OAuth clients see it. */
export const OAUTH_SCOPES: Record<Scope, string[]> = {
  read: ["read"],
  read_write: ["read", "write"],
};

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
    scopes_supported: OAUTH_SCOPES.read_write,
    response_types_supported: ["code"],
    response_modes_supported: ["query"],
    grant_types_supported: GRANT_TYPES,
    token_endpoint_auth_methods_supported: AUTH_METHODS,
    code_challenge_methods_supported: ["S256"],
    authorization_response_iss_parameter_supported: true,
  };
}

/** Whether a `resource` parameter (RFC 8707) names this server's MCP endpoint, or the whole server. */
export function isOwnResource(origin: string, resource: string): boolean {
  if (!URL.canParse(resource)) return false;
  const { href } = new URL(resource);
  return ["/mcp", "/mcp/", "/"].some((path) => href === new URL(path, origin).href);
}

/** The `WWW-Authenticate` header that goes with a refusal of the token, and tells where to get one. */
export function challengeFor(
  origin: string,
  { code }: WikiError,
  hasToken: boolean,
): string | undefined {
  if (code !== "unauthorized" && code !== "insufficient_scope") return undefined;
  const fault = code === "unauthorized" ? "invalid_token" : code;
  const fields = [
    ...(hasToken ? [`error="${fault}"`] : []),
    `resource_metadata="${origin}${PATHS.resourceMetadata}/mcp"`,
    `scope="${OAUTH_SCOPES.read_write.join(" ")}"`,
  ];
  return `Bearer ${fields.join(", ")}`;
}
