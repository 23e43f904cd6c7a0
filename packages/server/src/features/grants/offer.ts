// What this server offers OAuth clients.
import type { Scope } from "@aiwiki/protocol/wikis";

export const GRANT_TYPES = ["authorization_code", "refresh_token"];

export const AUTH_METHODS = ["none", "client_secret_basic", "client_secret_post"] as const;

/** A connection's scope, as OAuth clients see it. */
export const OAUTH_SCOPES: Record<Scope, string[]> = {
  read: ["read"],
  read_write: ["read", "write"],
};

/** Whether a `resource` parameter (RFC 8707) names this server's MCP endpoint, or the whole server. */
export function isOwnResource(origin: string, resource: string): boolean {
  if (!URL.canParse(resource)) return false;
  const { href } = new URL(resource);
  return ["/mcp", "/mcp/", "/"].some((path) => href === new URL(path, origin).href);
}
