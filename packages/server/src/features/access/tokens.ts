import { createHash, createHmac, randomBytes } from "node:crypto";

type SecretKind = "session" | "agent" | "refresh" | "code" | "client" | "upload" | "export";

/** The prefix says which table to look in, and lets secret scanners spot a leaked token. */
export function newSecret(kind: SecretKind, bytes: Buffer = randomBytes(32)): string {
  return `aiwiki_${kind}_${bytes.toString("base64url")}`;
}

/** A secret that can be given again to whoever holds `key`, without being stored. */
export function deriveSecret(kind: SecretKind, key: string, purpose: string): string {
  return newSecret(kind, createHmac("sha256", key).update(purpose).digest());
}

export function isAgentToken(token: string): boolean {
  return token.startsWith("aiwiki_agent_");
}

/** Tokens are long and random, so a fast hash is enough to keep them out of the database. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}
