import { isLoopback } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import type { Consent, Scope } from "@aiwiki/protocol/wikis";
import { z } from "zod";
import { type Caller, requirePerson } from "../access/authenticate";
import type { Database } from "../../database/connect";
import { readInput } from "../../support/read-input";
import { type Client, findClient } from "./clients";
import { isOwnResource } from "./offer";
import { parametersOf } from "./parameters";
import { isRegisteredRedirect } from "./redirects";

/** What a client asks of an owner, checked against its registration. */
export interface AuthorizationRequest {
  issuer: string;
  client: Client;
  redirectUri: string;
  codeChallenge: string;
  state: string | undefined;
  /** Only the first choice on the consent screen: the owner decides. */
  scope: Scope;
}

// The query travels on in the addresses of the consent screen and of Sign in.
const MAX_QUERY_LENGTH = 4096;

const querySchema = z.object({
  client_id: z.string(),
  response_type: z.literal("code", 'must be "code"'),
  code_challenge: z.string().regex(/^[\w-]{43}$/, "must be a SHA-256 hash in base64url"),
  code_challenge_method: z.literal("S256", 'must be "S256"'),
  redirect_uri: z.string().optional(),
  resource: z.string().optional(),
  state: z.string().optional(),
  scope: z.string().default(""),
});

function invalid(message: string): WikiError {
  return new WikiError("invalid_input", message);
}

/** The consent screen's `request`. It is the query itself, so that a stranger's visit stores nothing. */
export function packQuery(query: string): string {
  return Buffer.from(query).toString("base64url");
}

/** Checks a packed query. Each step does so anew, since whoever holds one can change it. */
export async function readAuthorizationRequest(
  db: Database,
  origin: string,
  packed: string,
): Promise<AuthorizationRequest> {
  const query = Buffer.from(packed, "base64url").toString();
  if (query.length > MAX_QUERY_LENGTH)
    throw invalid(`The query may be at most ${MAX_QUERY_LENGTH} characters.`);
  const given = readInput(querySchema, parametersOf(query));
  const client = await findClient(db, given.client_id);
  if (!client) throw invalid("client_id: is not registered here, or went unused for a day.");
  const { redirect_uris: registered } = client;
  const redirectUri = given.redirect_uri ?? (registered.length === 1 ? registered[0] : undefined);
  if (redirectUri === undefined || !isRegisteredRedirect(registered, redirectUri))
    throw invalid("redirect_uri: must be an address that this client registered.");
  if (given.resource !== undefined && !isOwnResource(origin, given.resource))
    throw invalid(`resource: must be ${origin}/mcp.`);
  const scopes = given.scope.split(" ");
  return {
    issuer: origin,
    client,
    redirectUri,
    codeChallenge: given.code_challenge,
    state: given.state,
    scope: scopes.includes("read") && !scopes.includes("write") ? "read" : "read_write",
  };
}

/** Where the browser takes the owner's answer. `iss` is RFC 9207's. */
export function answerUrl(
  { issuer, redirectUri, state }: AuthorizationRequest,
  answer: { code: string } | { error: "access_denied" },
): string {
  const query = new URLSearchParams({ ...answer, ...(state && { state }), iss: issuer });
  return `${redirectUri}${redirectUri.includes("?") ? "&" : "?"}${query}`;
}

export async function readConsent(
  db: Database,
  caller: Caller,
  origin: string,
  query: string,
): Promise<Consent> {
  requirePerson(caller);
  const request = await readAuthorizationRequest(db, origin, query);
  return {
    client_name: request.client.name,
    return_host: new URL(request.redirectUri).host,
    returns_to_device: isLoopback(request.redirectUri),
    scope: request.scope,
    decline_url: answerUrl(request, { error: "access_denied" }),
  };
}
