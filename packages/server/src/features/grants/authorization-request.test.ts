import { createWikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { describe, expect, it } from "vitest";
import { approveAt, CALLBACK, consentRequestAt, ManualClient } from "../../testing/oauth-client";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";
import { packQuery } from "./authorization-request";

const server = await serverForFile();
const wiki = await createTestWiki(server);
const client = await ManualClient.register(server.url, {
  redirect_uris: [CALLBACK, "http://127.0.0.1:8000/done?app=a%20b"],
});

async function consentFor(fields: Record<string, string>) {
  const request = await consentRequestAt(client.authorizationUrl(fields));
  return wiki.owner.client.call(endpoints.readConsent, { request });
}

describe("an authorization request", () => {
  it.each([
    ["redirect_uri", "https://other.example/callback"],
    ["redirect_uri", `${CALLBACK}/`],
    ["redirect_uri", `${CALLBACK}?next=1`],
    ["redirect_uri", "https://assistant.example:8443/callback"],
    ["redirect_uri", "http://127.0.0.1:8000/other"],
    ["redirect_uri", "http://localhost:8000/done?app=a%20b"],
    ["redirect_uri", ""],
    ["client_id", "https://assistant.example/client.json"],
    ["client_id", "\0"],
    ["code_challenge", ""],
    ["code_challenge_method", "plain"],
    ["code_challenge_method", ""],
    ["response_type", "token"],
    ["resource", "https://other.example/mcp"],
  ])("is refused, with no redirect, where %s is %j", async (name, value) => {
    const url = client.authorizationUrl({ [name]: value });
    const response = await fetch(url, { redirect: "manual" });
    expect(response.status).toBe(400);
    expect(response.headers.get("location")).toBeNull();
    expect(await response.text()).toContain(`${name}:`);

    const input = { wiki_id: wiki.id, request: packQuery(new URL(url).search) };
    await expect(
      wiki.owner.client.call(endpoints.giveConsent, { ...input, scope: "read" }),
    ).rejects.toMatchObject({ code: "invalid_input" });
  });

  it.each([
    ["es-MX", "No se pudo conectar."],
    ["pt-PT,en;q=0.5", "Não foi possível conectar."],
    ["de", "Could not connect."],
  ])("is refused in the words of a reader of %s", async (language, words) => {
    const url = client.authorizationUrl({ client_id: "unknown" });
    const response = await fetch(url, { headers: { "Accept-Language": language } });
    expect((await response.text()).slice(0, words.length)).toBe(words);
  });

  it("is refused when too long, or with two values for a parameter", async () => {
    await expect(consentFor({ state: "s".repeat(5000) })).rejects.toThrow("at most 4096");
    const twice = `${client.authorizationUrl()}&redirect_uri=https://other.example/`;
    await expect(consentRequestAt(twice)).rejects.toThrow("given twice");
  });

  it("returns to any loopback port, with the address's own query, the state and the issuer", async () => {
    const fields = { redirect_uri: "http://127.0.0.1:51234/done?app=a%20b", state: "a b&c=ñ" };
    expect(await consentFor(fields)).toMatchObject({
      return_host: "127.0.0.1:51234",
      returns_to_device: true,
    });
    const returned = await approveAt(client.authorizationUrl(fields), wiki);
    expect(returned.href).toContain(`${fields.redirect_uri}&code=`);
    expect(returned.searchParams.get("state")).toBe(fields.state);
    expect(returned.searchParams.get("iss")).toBe(server.url);
  });

  it("shows the owner who asks, and how to decline", async () => {
    expect(await consentFor({ state: "s1" })).toEqual({
      client_name: "Assistant",
      return_host: "assistant.example",
      returns_to_device: false,
      scope: "read_write",
      decline_url: `${CALLBACK}?error=access_denied&state=s1&iss=${encodeURIComponent(server.url)}`,
    });
  });

  it.each([
    ["read", "read"],
    ["read offline_access", "read"],
    ["read write", "read_write"],
    ["unheard-of", "read_write"],
  ])("suggests, for the scope %j, %s", async (scope, suggested) => {
    expect((await consentFor({ scope })).scope).toBe(suggested);
  });

  it("may name the resource in capitals, with a slash, as the server alone, or not at all", async () => {
    const { url } = server;
    for (const resource of [`${url.toUpperCase()}/mcp`, `${url}/mcp/`, url, ""])
      expect((await consentFor({ resource })).client_name).toBe("Assistant");
  });

  it("is approved by nobody but an owner", async () => {
    const request = await consentRequestAt(client.authorizationUrl());
    const callers = [
      [(await wiki.addMember("editor")).token, 403],
      [(await wiki.addMember("viewer")).token, 403],
      [(await wiki.createToken()).token, 403],
      [(await signUpPerson(server)).token, 404],
      [undefined, 401],
    ] as const;
    for (const [token, status] of callers) {
      const caller = createWikiClient({ server: server.url, token });
      await expect(
        caller.call(endpoints.giveConsent, { wiki_id: wiki.id, request, scope: "read" }),
      ).rejects.toMatchObject({ status });
    }
  });
});
