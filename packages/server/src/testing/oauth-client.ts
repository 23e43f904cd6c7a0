import { createHash, randomBytes } from "node:crypto";
import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Scope } from "@aiwiki/protocol/wikis";
import { z } from "zod";
import type { TestWiki } from "./test-wiki";

export const CALLBACK = "https://assistant.example/callback";

type Fields = Record<string, string>;

const bodySchema = z.looseObject({
  error: z.string().optional(),
  client_id: z.string().default(""),
  client_secret: z.string().default(""),
  access_token: z.string().default(""),
  refresh_token: z.string().default(""),
});

/** An OAuth reply: its status and its fields. */
export type Reply = z.infer<typeof bodySchema> & { status: number };

async function post(url: string, init: RequestInit): Promise<Reply> {
  const response = await fetch(url, { method: "POST", ...init });
  return { ...bodySchema.parse(await response.json()), status: response.status };
}

export function register(serverUrl: string, metadata: object = {}): Promise<Reply> {
  const usual = {
    client_name: "Assistant",
    redirect_uris: [CALLBACK],
    token_endpoint_auth_method: "none",
  };
  return post(`${serverUrl}/oauth/register`, { body: JSON.stringify({ ...usual, ...metadata }) });
}

/** The consent screen's `request`, to which the server sends the browser from this address. */
export async function consentRequestAt(authorizationUrl: string | URL): Promise<string> {
  const response = await fetch(authorizationUrl, { redirect: "manual" });
  const request = /^\/connect\?request=(.+)$/.exec(response.headers.get("location") ?? "")?.[1];
  if (request === undefined) throw new Error(await response.text());
  return request;
}

/** Does what the owner's browser would, and gives the address to which it would return. */
export async function approveAt(
  authorizationUrl: string | URL,
  wiki: TestWiki,
  scope: Scope = "read_write",
): Promise<URL> {
  const input = { wiki_id: wiki.id, request: await consentRequestAt(authorizationUrl), scope };
  return new URL((await wiki.owner.client.call(endpoints.giveConsent, input)).redirect_url);
}

/** An OAuth client that takes each step by hand, so that a test can get any one of them wrong. */
export class ManualClient {
  readonly verifier = randomBytes(32).toString("base64url");
  readonly serverUrl: string;
  readonly id: string;

  constructor(serverUrl: string, id: string) {
    this.serverUrl = serverUrl;
    this.id = id;
  }

  static async register(serverUrl: string, metadata?: object): Promise<ManualClient> {
    return new ManualClient(serverUrl, (await register(serverUrl, metadata)).client_id);
  }

  authorizationUrl(fields: Fields = {}): string {
    const query = new URLSearchParams({
      client_id: this.id,
      response_type: "code",
      redirect_uri: CALLBACK,
      code_challenge: createHash("sha256").update(this.verifier).digest("base64url"),
      code_challenge_method: "S256",
      resource: `${this.serverUrl}/mcp`,
      ...fields,
    });
    return `${this.serverUrl}/oauth/authorize?${query}`;
  }

  async getCode(wiki: TestWiki, scope?: Scope): Promise<string> {
    return (await approveAt(this.authorizationUrl(), wiki, scope)).searchParams.get("code") ?? "";
  }

  redeem(code: string, fields?: Fields, headers?: Fields): Promise<Reply> {
    const grant = { grant_type: "authorization_code", code, code_verifier: this.verifier };
    return this.#askForTokens({ ...grant, redirect_uri: CALLBACK, ...fields }, headers);
  }

  refresh({ refresh_token }: Reply, fields?: Fields): Promise<Reply> {
    return this.#askForTokens({ grant_type: "refresh_token", refresh_token, ...fields });
  }

  revoke(token: string, fields: Fields = {}, headers: Fields = {}): Promise<Reply> {
    const body = new URLSearchParams({ client_id: this.id, token, ...fields });
    return post(`${this.serverUrl}/oauth/revoke`, { headers, body });
  }

  async connect(wiki: TestWiki, scope?: Scope): Promise<Reply> {
    return this.redeem(await this.getCode(wiki, scope));
  }

  /** Calls the MCP endpoint with a reply's access token. */
  async isAdmitted({ access_token }: Reply): Promise<boolean> {
    const response = await fetch(`${this.serverUrl}/mcp`, {
      method: "POST",
      headers: {
        Authorization: `Bearer ${access_token}`,
        Accept: "application/json, text/event-stream",
        "Content-Type": "application/json",
      },
      body: JSON.stringify({ jsonrpc: "2.0", id: 1, method: "tools/list" }),
    });
    const text = await response.text();
    if (!response.ok && response.status !== 401) throw new Error(text);
    return response.ok;
  }

  #askForTokens(fields: Fields, headers: Fields = {}): Promise<Reply> {
    const usual = { client_id: this.id, resource: `${this.serverUrl}/mcp` };
    const body = new URLSearchParams({ ...usual, ...fields });
    return post(`${this.serverUrl}/oauth/token`, { headers, body });
  }
}
