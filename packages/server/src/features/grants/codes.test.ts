import { endpoints } from "@aiwiki/protocol/endpoints";
import { describe, expect, it } from "vitest";
import { ManualClient } from "../../testing/oauth-client";
import { passTime } from "../../testing/pass-time";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";

const server = await serverForFile();
const wiki = await createTestWiki(server);
const client = await ManualClient.register(server.url);

const REFUSED = { status: 400, error: "invalid_grant" };

describe("a code", () => {
  it("makes an ordinary connection once it is redeemed, with the scope that the owner chose", async () => {
    const own = await createTestWiki(server, {}, wiki.owner);
    const list = () => own.owner.client.call(endpoints.listConnections, { wiki_id: own.id });
    const code = await client.getCode(own, "read");
    expect((await list()).connections).toEqual([]);

    const tokens = await client.redeem(code, { scope: "read write", redirect_uri: "" });
    expect(tokens).toMatchObject({ status: 200, token_type: "Bearer", scope: "read" });
    expect((await list()).connections).toMatchObject([{ name: "Assistant", scope: "read" }]);
    expect(await client.isAdmitted(tokens)).toBe(true);
  });

  it.each(["x".repeat(43), ""])(
    "is refused, and spent, by the verifier %j",
    async (code_verifier) => {
      const code = await client.getCode(wiki);
      expect(await client.redeem(code, { code_verifier })).toMatchObject(REFUSED);
      expect(await client.redeem(code)).toMatchObject(REFUSED);
    },
  );

  it("is refused a second time, which ends its connection if the verifier has leaked too", async () => {
    const code = await client.getCode(wiki);
    const tokens = await client.redeem(code);
    expect(await client.redeem(code, { code_verifier: "x".repeat(43) })).toMatchObject(REFUSED);
    expect(await client.isAdmitted(tokens)).toBe(true);

    expect(await client.redeem(code)).toMatchObject(REFUSED);
    expect(await client.isAdmitted(tokens)).toBe(false);
    expect(await client.refresh(tokens)).toMatchObject(REFUSED);
  });

  it("works for only one of many simultaneous calls", async () => {
    const code = await client.getCode(wiki);
    const replies = await Promise.all(Array.from({ length: 10 }, () => client.redeem(code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(400)]);
  });

  it("is refused to another client, and for another resource or redirect address", async () => {
    const other = await ManualClient.register(server.url);
    const code = await client.getCode(wiki);
    expect(await client.redeem(code, { client_id: other.id })).toMatchObject(REFUSED);
    expect(await client.redeem(code, { resource: "https://other.example/mcp" })).toMatchObject({
      status: 400,
      error: "invalid_target",
    });
    expect(await client.redeem(code, { redirect_uri: "https://other.example/" })).toMatchObject({
      status: 400,
      error_description: expect.stringContaining("redirect_uri"),
    });
  });

  it("is refused after two minutes", async () => {
    const code = await client.getCode(wiki);
    await passTime(server.db, "121 seconds");
    expect(await client.redeem(code)).toMatchObject(REFUSED);
  });

  it("goes with its wiki", async () => {
    const own = await createTestWiki(server, {}, wiki.owner);
    const tokens = await client.connect(own);
    const code = await client.getCode(own);
    await own.owner.client.call(endpoints.deleteWiki, { wiki_id: own.id, slug: own.wiki.slug });
    expect(await client.redeem(code)).toMatchObject(REFUSED);
    expect(await client.refresh(tokens)).toMatchObject(REFUSED);
  });
});

describe("the token endpoint", () => {
  it.each([
    [{ grant_type: "client_credentials" }, "unsupported_grant_type"],
    [{ client_id: "nobody" }, "invalid_client"],
    [{ code: "\0" }, "invalid_request"],
    [{ code: "c".repeat(20_000) }, "invalid_request"],
  ])("answers bad input %# in OAuth's words", async (fields, error) => {
    expect(await client.redeem("code", fields)).toMatchObject({ status: 400, error });
  });
});
