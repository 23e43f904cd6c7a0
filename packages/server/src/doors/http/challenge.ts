import type { WikiError } from "@aiwiki/protocol/errors";
import { OAUTH_SCOPES } from "../../features/grants/offer";

export const RESOURCE_METADATA_PATH = "/.well-known/oauth-protected-resource";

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
    `resource_metadata="${origin}${RESOURCE_METADATA_PATH}/mcp"`,
    `scope="${OAUTH_SCOPES.read_write.join(" ")}"`,
  ];
  return `Bearer ${fields.join(", ")}`;
}
