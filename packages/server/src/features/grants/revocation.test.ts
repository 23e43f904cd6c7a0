import { expect, test } from "vitest";
import { ManualClient, register } from "../../testing/oauth-client";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";

const server = await serverForFile();
const wiki = await createTestWiki(server);
const client = await ManualClient.register(server.url);

test("the metadata names the endpoint", async () => {
  const metadata = await fetch(`${server.url}/.well-known/oauth-authorization-server`);
  expect((await metadata.json()).revocation_endpoint).toBe(`${server.url}/oauth/revoke`);
});

test.each(["access_token", "refresh_token"])(
  "handing back the %s ends the connection, whatever the hint, and can be repeated",
  async (kind) => {
    const replaced = await client.connect(wiki);
    const tokens = await client.refresh(replaced);
    for (const token_type_hint of ["refresh_token", "access_token"])
      expect((await client.revoke(tokens[kind], { token_type_hint })).status).toBe(200);
    expect([await client.isAdmitted(tokens), await client.isAdmitted(replaced)]).toEqual([
      false,
      false,
    ]);
    expect((await client.refresh(tokens)).error).toBe("invalid_grant");
  },
);

test("an unknown token is no fault, but a missing one or another client's is", async () => {
  const other = await ManualClient.register(server.url);
  const tokens = await client.connect(wiki);
  expect((await client.revoke("unknown")).status).toBe(200);
  expect((await client.revoke("")).error).toBe("invalid_request");
  expect((await other.revoke(tokens.refresh_token)).error).toBe("invalid_grant");
  expect(await client.isAdmitted(tokens)).toBe(true);
});

test("a client that has a secret must show it, in the form or the header", async () => {
  const { client_id, client_secret } = await register(server.url, {
    token_endpoint_auth_method: null,
  });
  const own = new ManualClient(server.url, client_id);
  const basic = (secret) => ({ Authorization: `Basic ${btoa(`${client_id}:${secret}`)}` });
  expect(await own.revoke("t")).toMatchObject({ status: 400, error: "invalid_client" });
  expect(await own.revoke("t", {}, basic("wrong"))).toMatchObject({
    status: 401,
    error: "invalid_client",
  });
  expect((await own.revoke("t", { client_secret })).status).toBe(200);
  expect((await own.revoke("t", {}, basic(client_secret))).status).toBe(200);
});
