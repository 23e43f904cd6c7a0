import { endpoints } from "@aiwiki/protocol/endpoints";
import { describe, expect, it } from "vitest";
import { ManualClient, type Reply } from "../../testing/oauth-client";
import { passTime } from "../../testing/pass-time";
import { serverForFile } from "../../testing/server-for-file";
import { startTestServer } from "../../testing/test-server";
import { createTestWiki } from "../../testing/test-wiki";
import { dropExpiredGrants } from "./expiry";

const server = await serverForFile();
const wiki = await createTestWiki(server);
const client = await ManualClient.register(server.url);

const REFUSED = { status: 400, error: "invalid_grant" };

function pairOf({ status, access_token, refresh_token }: Reply) {
  return { status, access_token, refresh_token };
}

describe("a refresh token", () => {
  it("replaces an access token, which lasts an hour, and itself", async () => {
    const first = await client.connect(wiki, "read");
    await passTime(server.db, "61 minutes");
    expect(await client.isAdmitted(first)).toBe(false);

    const second = await client.refresh(first, { scope: "read write" });
    expect(second).toMatchObject({ status: 200, scope: "read" });
    expect(second.refresh_token).not.toBe(first.refresh_token);
    expect(await client.isAdmitted(second)).toBe(true);

    await client.refresh(second);
    await passTime(server.db, "121 seconds");
    expect(await client.isAdmitted(second)).toBe(false);
  });

  it("is refused, and ends the connection, when reused after two minutes", async () => {
    const first = await client.connect(wiki);
    await passTime(server.db, "61 minutes");
    const second = await client.refresh(first);
    expect(await client.isAdmitted(second)).toBe(true);
    await passTime(server.db, "121 seconds");

    expect(await client.refresh(first)).toMatchObject(REFUSED);
    expect(await client.isAdmitted(second)).toBe(false);
    expect(await client.refresh(second)).toMatchObject(REFUSED);
  });

  it("is refused, and ends the connection, when reused after the new refresh token was", async () => {
    const first = await client.connect(wiki);
    const second = await client.refresh(first);
    await passTime(server.db, "121 seconds");
    const third = await client.refresh(second);

    expect(await client.refresh(first)).toMatchObject(REFUSED);
    expect(await client.isAdmitted(third)).toBe(false);
  });

  it("gives the same pair to a client that refreshes early twice, and lets its calls finish", async () => {
    const first = await client.connect(wiki);
    await passTime(server.db, "55 minutes");
    const [one, other] = await Promise.all([client.refresh(first), client.refresh(first)]);
    expect(pairOf(one)).toEqual({ ...pairOf(other), status: 200 });
    await passTime(server.db, "90 seconds");
    expect(pairOf(await client.refresh(first))).toEqual(pairOf(one));

    const third = await client.refresh(one);
    const admitted = () => Promise.all([first, one, third].map((held) => client.isAdmitted(held)));
    expect(await admitted()).toEqual([true, true, true]);
    await passTime(server.db, "121 seconds");
    expect(await admitted()).toEqual([false, false, true]);
  });

  it("doesn't bring back an access token that had expired", async () => {
    const first = await client.connect(wiki);
    await passTime(server.db, "61 minutes");
    await client.refresh(first);
    expect(await client.isAdmitted(first)).toBe(false);
  });

  it("gives one pair to simultaneous calls after an expiry, on two servers", async ({
    onTestFinished,
  }) => {
    const second = await startTestServer({ databaseUrl: server.databaseUrl });
    onTestFinished(() => second.close());
    const callers = [client, new ManualClient(second.url, client.id)];
    const first = await client.connect(wiki);
    await passTime(server.db, "61 minutes");

    const replies = await Promise.all(
      callers.flatMap((caller) => Array.from({ length: 8 }, () => caller.refresh(first))),
    );
    expect(new Set(replies.map((reply) => JSON.stringify(pairOf(reply)))).size).toBe(1);
    for (const reply of replies) expect(await client.isAdmitted(reply)).toBe(true);
  });

  it("gives a straggler the live pair, even two rotations on", async () => {
    const first = await client.connect(wiki);
    await passTime(server.db, "61 minutes");
    const third = await client.refresh(await client.refresh(first));
    await client.isAdmitted(third);
    expect(pairOf(await client.refresh(first))).toEqual(pairOf(third));
    expect(await client.isAdmitted(third)).toBe(true);
  });

  it("is refused to another client, and is no access token", async () => {
    const other = await ManualClient.register(server.url);
    const tokens = await client.connect(wiki);
    expect(await other.refresh(tokens)).toMatchObject(REFUSED);
    expect(await client.isAdmitted({ ...tokens, access_token: tokens.refresh_token })).toBe(false);
    expect((await client.refresh(tokens)).status).toBe(200);
  });

  it("lapses after 90 idle days, and its connection then shows as revoked", async () => {
    const own = await createTestWiki(server, {}, wiki.owner);
    const idle = await client.connect(own);
    const busy = await client.connect(own);
    await own.createToken();
    await passTime(server.db, "60 days");
    await own.read(own.rootId);
    const renewed = await client.refresh(busy);
    await passTime(server.db, "31 days");
    expect(await client.refresh(idle)).toMatchObject(REFUSED);

    await dropExpiredGrants(server.db);
    expect((await client.refresh(renewed)).status).toBe(200);
    const { connections } = await own.owner.client.call(endpoints.listConnections, {
      wiki_id: own.id,
    });
    expect(connections.map(({ revoked_at }) => revoked_at !== null)).toEqual([false, false, true]);
  });
});
