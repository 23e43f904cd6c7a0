import { describe, expect, it } from "vitest";
import { forgetAttempts } from "../accounts/rate-limit";
import { databaseContents } from "../../testing/database-contents";
import { CALLBACK, consentRequestAt, ManualClient, register } from "../../testing/oauth-client";
import { passTime } from "../../testing/pass-time";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";
import { REGISTRATIONS } from "./clients";
import { dropExpiredGrants } from "./expiry";

const server = await serverForFile();

describe("registration", () => {
  it.each([
    "http://assistant.example/callback",
    "http://localhost.assistant.example/callback",
    "http://localhost:80@assistant.example/callback",
    "https://claude.ai@assistant.example/callback",
    "https://assistant.example/callback#fragment",
    "https://assistant.example\\.claude.ai/",
    "https://assistant.example/a b",
    `https://assistant.example/${"a".repeat(500)}`,
    "javascript:alert(1)",
    "/callback",
  ])("refuses the redirect address %.60s", async (address) => {
    expect(await register(server.url, { redirect_uris: [address] })).toMatchObject({
      status: 400,
      error: "invalid_redirect_uri",
    });
  });

  it("keeps the allowed addresses of a list that has others too", async () => {
    const redirect_uris = ["editor://callback", "http://localhost:8787/callback"];
    expect(await register(server.url, { redirect_uris })).toMatchObject({
      status: 201,
      redirect_uris: ["http://localhost:8787/callback"],
    });
  });

  it.each([
    [{ redirect_uris: CALLBACK }, "redirect_uris"],
    [{ token_endpoint_auth_method: "private_key_jwt" }, "token_endpoint_auth_method"],
  ])("names the field at fault in %j", async (metadata, field) => {
    expect(await register(server.url, metadata)).toMatchObject({
      status: 400,
      error: "invalid_client_metadata",
      error_description: expect.stringContaining(field),
    });
  });

  it.each([
    ["  My\n\u202Eassistant\0 ", "My assistant"],
    ["😀".repeat(100), "😀".repeat(80)],
    [null, "assistant.example"],
    ["\u200B", "assistant.example"],
  ])("makes a readable name of %j", async (client_name, shown) => {
    expect(await register(server.url, { client_name })).toMatchObject({ client_name: shown });
  });

  it("forgets a client that nobody approved within a day, and keeps the others", async () => {
    const unused = await ManualClient.register(server.url);
    const approved = await ManualClient.register(server.url);
    await approved.connect(await createTestWiki(server));
    await passTime(server.db, "25 hours");
    await expect(consentRequestAt(unused.authorizationUrl())).rejects.toThrow("client_id");

    await dropExpiredGrants(server.db);
    const { rows } = await databaseContents(server.databaseUrl);
    expect(rows["oauth_clients"]).toEqual([expect.stringContaining(approved.id)]);
    expect(rows["oauth_codes"]).toEqual([]);
  });

  it("is rate-limited", async ({ onTestFinished }) => {
    const forget = () => forgetAttempts(server.db, REGISTRATIONS, "127.0.0.1");
    await forget();
    onTestFinished(forget);
    for (let count = 0; count < REGISTRATIONS.attempts; count++)
      expect((await register(server.url)).status).toBe(201);
    expect(await register(server.url)).toMatchObject({ status: 429, error: "too_many_requests" });
  });
});

describe("a client with a secret", () => {
  it("must show it, in the form or the header, to redeem and to refresh", async () => {
    const wiki = await createTestWiki(server);
    const { client_id, client_secret } = await register(server.url, {
      token_endpoint_auth_method: "client_secret_post",
    });
    const client = new ManualClient(server.url, client_id);
    const basic = (secret: string) => ({
      Authorization: `Basic ${btoa(`${client_id}:${secret}`)}`,
    });
    const code = await client.getCode(wiki);

    expect((await client.redeem(code)).error).toBe("invalid_client");
    expect(await client.redeem(code, {}, basic("wrong"))).toMatchObject({
      status: 401,
      error: "invalid_client",
    });
    const tokens = await client.redeem(code, {}, basic(client_secret));
    expect((await client.refresh(tokens)).error).toBe("invalid_client");
    const next = await client.refresh(tokens, { client_secret });
    expect(await client.isAdmitted(next)).toBe(true);

    const stored = JSON.stringify((await databaseContents(server.databaseUrl)).rows);
    const tokenTexts = [tokens, next].flatMap((one) => [one.access_token, one.refresh_token]);
    for (const secret of [client_secret, code, ...tokenTexts])
      expect(stored).not.toContain(secret.slice(-43));
  });
});
