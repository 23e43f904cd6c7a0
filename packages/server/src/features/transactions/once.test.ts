import { createWikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect, test } from "vitest";
import { databaseContents } from "../../testing/database-contents";
import { codeOf } from "../../testing/outcome";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";

const publicUrl = "https://wiki.example";
const server = await serverForFile({ publicUrl });
const second = await serverForFile({ publicUrl, databaseUrl: server.databaseUrl });
const guest = await signUpPerson(server);

test.each([
  ["createWiki", "listWikis", () => ({ title: "New", slug: "new" }), { slug: "other" }],
  [
    "addMember",
    "listMembers",
    (wiki_id) => ({ wiki_id, handle: guest.user.handle, role: "viewer" }),
    { role: "editor" },
  ],
  [
    "createConnection",
    "listConnections",
    (wiki_id) => ({ wiki_id, name: "Claude", scope: "read" }),
    { name: "Other" },
  ],
])(
  "%s, repeated at once and later on two servers, makes one",
  async (create, list, inputOf, other) => {
    const { id, owner } = await createTestWiki(server);
    const count = async () => {
      const listed = await owner.client.call(
        endpoints[list],
        list === "listWikis" ? {} : { wiki_id: id },
      );
      return Object.values(listed)[0].length;
    };
    const send = ({ url }, fields?) =>
      createWikiClient({ server: url, token: owner.token }).call(endpoints[create], {
        ...inputOf(id),
        request_id: "r1",
        ...fields,
      });
    const before = await count();
    const [first, ...repeats] = await Promise.all([send(server), send(second), send(server)]);
    expect([...repeats, await send(second)]).toEqual([first, first, first]);
    expect(await codeOf(send(server, other))).toBe("request_id_reused");
    expect(await count()).toBe(before + 1);
  },
);

test("a connection's token can be given again without being stored", async () => {
  const { id: wiki_id, owner } = await createTestWiki(server);
  const input = { wiki_id, name: "Claude", scope: "read", request_id: "r1" };
  await owner.client.call(endpoints.createConnection, input);
  const { token } = await owner.client.call(endpoints.createConnection, input);
  const agent = createWikiClient({ server: server.url, token });
  expect(await codeOf(agent.call(endpoints.readWiki, { wiki_id }))).toBe("ok");
  expect(JSON.stringify(await databaseContents(server.databaseUrl))).not.toContain(
    token.slice(-20),
  );
});
