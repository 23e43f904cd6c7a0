import { randomUUID } from "node:crypto";
import { isUuid } from "@aiwiki/protocol/addresses";
import { LIMITS } from "@aiwiki/protocol/limits";
import { firstCharacters } from "@aiwiki/protocol/text";
import { sql } from "kysely";
import { z } from "zod";
import { hashToken, newSecret } from "../access/tokens";
import { countAttempt, type RateLimit } from "../accounts/rate-limit";
import { type Database, rowsOf } from "../../database/connect";
import type { Tables } from "../../database/tables";
import { readInput } from "../../support/read-input";
import { AUTH_METHODS, GRANT_TYPES } from "./offer";
import { isAllowedRedirect } from "./redirects";
import { refusal } from "./refusal";

export type Client = Omit<Tables["oauth_clients"], "expires_at">;

export const REGISTRATIONS: RateLimit = { what: "registrations", attempts: 60, seconds: 3600 };

// Clients send much else, such as logos and home pages. None of it is kept, shown or fetched.
const registrationSchema = z.object({
  client_name: z.string().nullish(),
  redirect_uris: z.array(z.string()).max(10, "must be at most 10 addresses"),
  token_endpoint_auth_method: z.enum(AUTH_METHODS).nullish(),
});

/** One short line, without the characters that hide text or turn it around. */
function readableName(name: string): string {
  const visible = name.replace(/\s/g, " ").replace(/[\p{Cc}\p{Cf}\p{Cs}]/gu, "");
  const line = visible.replace(/ +/g, " ").trim().normalize("NFC");
  return firstCharacters(line, LIMITS.nameCharacters).trim();
}

/** RFC 7591. Anyone may register, and gains nothing by it until an owner approves. */
export async function registerClient(db: Database, body: unknown, ip: string): Promise<object> {
  const given = readInput(registrationSchema, body);
  // Some editors list an address of their own scheme beside the loopback one that they then use.
  const redirectUris = given.redirect_uris.filter(isAllowedRedirect);
  const [first] = redirectUris;
  if (first === undefined) {
    throw refusal(
      "invalid_redirect_uri",
      "Give a redirect address that is HTTPS, or HTTP on localhost, with no fragment or user name and at most 500 characters.",
    );
  }
  await countAttempt(db, REGISTRATIONS, ip);

  const id = randomUUID();
  const name = readableName(given.client_name ?? "") || readableName(new URL(first).hostname);
  const method = given.token_endpoint_auth_method ?? "client_secret_basic";
  const secret = method === "none" ? null : newSecret("client");
  await sql`
    insert into oauth_clients (id, name, redirect_uris, secret_hash, expires_at)
    values (${id}, ${name}, ${redirectUris}, ${secret && hashToken(secret)}, now() + interval '1 day')
  `.execute(db);
  return {
    client_id: id,
    client_id_issued_at: Math.floor(Date.now() / 1000),
    ...(secret && { client_secret: secret, client_secret_expires_at: 0 }),
    client_name: name,
    redirect_uris: redirectUris,
    token_endpoint_auth_method: method,
    grant_types: GRANT_TYPES,
    response_types: ["code"],
  };
}

export async function findClient(db: Database, id: string): Promise<Client | undefined> {
  if (!isUuid(id)) return undefined;
  const [client] = await rowsOf(
    db,
    sql<Client>`
    select id, name, redirect_uris, secret_hash from oauth_clients
    where id = ${id} and (expires_at is null or expires_at > now())`,
  );
  return client;
}

/** The client, if it is public or `secret` is its own. */
export async function authenticateClient(
  db: Database,
  id: string,
  secret = "",
): Promise<Client | undefined> {
  const client = await findClient(db, id);
  return client && [null, hashToken(secret)].includes(client.secret_hash) ? client : undefined;
}

/** An approved client stays registered, since it comes back under the same id to connect again. */
export async function keepClient(db: Database, id: string): Promise<void> {
  await sql`update oauth_clients set expires_at = null where id = ${id}`.execute(db);
}
