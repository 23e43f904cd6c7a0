import { createWikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect, test } from "vitest";
import { ManualClient } from "../../testing/oauth-client";
import { codeOf } from "../../testing/outcome";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";

const server = await serverForFile();
const owner = await signUpPerson(server);
const assistant = await ManualClient.register(server.url);
const exportWith = ({ id }, token) =>
  codeOf(
    createWikiClient({ server: server.url, token }).call(endpoints.exportWiki, { wiki_id: id }),
  );

test.each([
  ["is removed", (input) => owner.client.call(endpoints.removeMember, input)],
  [
    "is demoted",
    (input) => owner.client.call(endpoints.updateMember, { ...input, role: "editor" }),
  ],
  ["leaves", (input, self) => self.client.call(endpoints.removeMember, input)],
])("the connections that an owner made end when that owner %s", async (_, end) => {
  const wiki = await createTestWiki(server, {}, owner);
  const wiki_id = wiki.id;
  const partner = await wiki.addMember("owner");
  const theirOwn = await createTestWiki(server, {}, partner);
  const settings = { wiki_id, name: "Theirs", scope: "read_write" };
  const pasted = await partner.client.call(endpoints.createConnection, settings);
  const { id: user_id, display_name } = partner.user;
  expect(pasted.created_by).toEqual({ user_id, display_name });
  const signedIn = await assistant.connect({ ...wiki, owner: partner });
  const unredeemed = await assistant.getCode({ ...wiki, owner: partner });
  const [kept, elsewhere] = [await wiki.createToken(), await theirOwn.createToken()];

  await end({ wiki_id, user_id }, partner);
  expect(await exportWith(wiki, pasted.token)).toBe("unauthorized");
  expect(await exportWith(wiki, signedIn.access_token)).toBe("unauthorized");
  expect((await assistant.refresh(signedIn)).error).toBe("invalid_grant");
  expect((await assistant.redeem(unredeemed)).error).toBe("invalid_grant");
  expect(await exportWith(wiki, kept.token)).toBe("ok");
  expect(await exportWith(theirOwn, elsewhere.token)).toBe("ok");
});

test.each(["editor", "viewer"])(
  "a member who is %s can leave, but remove nobody else",
  async (role) => {
    const wiki = await createTestWiki(server, {}, owner);
    const { client, user } = await wiki.addMember(role);
    const remove = (user_id) =>
      codeOf(client.call(endpoints.removeMember, { wiki_id: wiki.id, user_id }));
    expect([await remove(owner.user.id), await remove(user.id.toUpperCase())]).toEqual([
      "forbidden",
      "ok",
    ]);
    expect((await client.call(endpoints.listWikis, {})).wikis).toEqual([]);
  },
);

test("a change of members or connections raises the revision, but is not the wiki's last change", async () => {
  const wiki = await createTestWiki(server, {}, owner);
  await wiki.addMember("viewer");
  await wiki.createToken();
  expect(await owner.client.call(endpoints.readWiki, { wiki_id: wiki.id })).toEqual({
    ...wiki.wiki,
    revision: wiki.wiki.revision + 2,
  });
});
