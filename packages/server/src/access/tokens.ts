import { createHash, randomBytes } from "node:crypto";

// The prefix says which table to look in, and lets secret scanners spot a leaked token.
const AGENT_PREFIX = "aiwiki_agent_";

export function newSessionToken(): string {
  return `aiwiki_session_${randomBytes(32).toString("base64url")}`;
}

export function newAgentToken(): string {
  return AGENT_PREFIX + randomBytes(32).toString("base64url");
}

export function isAgentToken(token: string): boolean {
  return token.startsWith(AGENT_PREFIX);
}

/** Tokens are long and random, so a fast hash is enough to keep them out of the database. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}
