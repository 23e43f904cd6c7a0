import { createWikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect, test } from "vitest";
import { databaseContents } from "../../testing/database-contents";
import { codeOf } from "../../testing/outcome";
import { visit } from "../../testing/public-site";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";

const server = await serverForFile();
const owner = await signUpPerson(server);
const { client } = owner;

test("a slug is checked, and stays with the wiki that first had it", async () => {
  const create = (slug) => codeOf(client.call(endpoints.createWiki, { title: "T", slug }));
  for (const slug of ["ab", "a b c", "é-é", "---", "x".repeat(41)])
    expect(await create(slug)).toBe("invalid_input");
  const wiki = await createTestWiki(server, { slug: " First " }, owner);
  const rename = (slug) => client.call(endpoints.updateWiki, { wiki_id: wiki.id, slug });
  expect(await create("first")).toBe("slug_taken");
  expect(await rename("second")).toMatchObject({
    slug: "second",
    title: "Field Notes",
    revision: 2,
  });
  expect([
    await create("first"),
    await create("third"),
    await codeOf(rename("third")),
    await codeOf(rename("first")),
  ]).toEqual(["slug_taken", "ok", "slug_taken", "ok"]);
});

test("deleting a wiki takes its slug to confirm, and leaves no row of it", async () => {
  const wiki = await createTestWiki(server, {}, owner);
  const wiki_id = wiki.id;
  await (
    await wiki.connectAgent()
  ).add("Doomed", { body_md: `[[node:${wiki.rootId}]]`, request_id: "r" });
  await client.call(endpoints.saveQuery, { wiki_id, text: "doomed" });
  expect(await codeOf(client.call(endpoints.deleteWiki, { wiki_id, slug: "other" }))).toBe(
    "wrong_slug",
  );
  await client.call(endpoints.deleteWiki, { wiki_id, slug: wiki.wiki.slug });
  expect(JSON.stringify(await databaseContents(server.databaseUrl))).not.toMatch(
    new RegExp(`${wiki_id}|doomed`, "i"),
  );
});

test("a root that still has the wiki's name follows a rename, and one with its own doesn't", async () => {
  const wiki = await createTestWiki(server, {}, owner);
  const wiki_id = wiki.id;
  await client.call(endpoints.updateWiki, { wiki_id, title: "Garden" });
  expect(await wiki.read(wiki.rootId)).toMatchObject({ title: "Garden", version: 2 });
  expect((await client.call(endpoints.exportWiki, { wiki_id })).files[0].path).toContain("Garden");

  await wiki.change({ op: "rename", node_id: wiki.rootId, expected_version: 2, title: "Start" });
  await client.call(endpoints.updateWiki, { wiki_id, title: "Orchard" });
  expect((await wiki.read(wiki.rootId)).title).toBe("Start");
});

test("whoever is using a wiki as it is deleted finds it gone, and nothing of it stays", async () => {
  const guest = await signUpPerson(server);
  for (let round = 0; round < 6; round++) {
    const wiki = await createTestWiki(server, { visibility: "public" }, owner);
    const [wiki_id, { slug }] = [wiki.id, wiki.wiki];
    const node_id = await wiki.add("Beds", {
      body_md: "# A\nsoil\n# B\nsoil",
      split_headings: true,
    });
    const { change_id } = await wiki.change({ op: "append", node_id, text: "soil" });
    const agent = createWikiClient({ server: server.url, token: (await wiki.createToken()).token });
    const by = (caller, name, input) => () =>
      codeOf(caller.call(endpoints[name], { wiki_id, ...input }));
    const publicly = (path) => async () =>
      ({ 200: "ok", 301: "ok", 302: "ok", 404: "not_found", 429: "ok" })[
        (await visit(server, path)).status
      ];
    const uses = [
      by(agent, "applyChange", { operations: [{ op: "append", node_id, text: "soil" }] }),
      by(agent, "search", { q: "soil beds" }),
      by(agent, "search", { q: "soyl", under_id: node_id }),
      by(agent, "readPage", { node_id }),
      by(agent, "readVersion", { node_id, version: 1 }),
      by(agent, "exportWiki"),
      by(client, "saveQuery", { text: "soil" }),
      by(client, "createConnection", { name: "Late", scope: "read" }),
      by(client, "addMember", { handle: guest.user.handle, role: "viewer" }),
      by(client, "undo", { change_ids: [change_id], dry_run: true }),
      publicly(`/w/${slug}/${node_id}-beds`),
      publicly(`/w/${slug}/sitemap.xml`),
    ];
    const seen = new Set();
    let deleting;
    await Promise.all(
      uses.map(async (use) => {
        for (let count = 0; count < 200; count++) {
          const code = await use();
          seen.add(code);
          if (code === "not_found" || code === "unauthorized") return;
          if (count > round) deleting ??= client.call(endpoints.deleteWiki, { wiki_id, slug });
        }
      }),
    );
    await deleting;
    const usual = ["ok", "already_member", "not_found", "unauthorized"];
    expect([...seen].filter((code) => !usual.includes(code))).toEqual([]);
    expect(JSON.stringify(await databaseContents(server.databaseUrl))).not.toContain(wiki_id);
  }
});

test("members are added by handle, and a removal holds from the next call", async () => {
  const wiki = await createTestWiki(server, {}, owner);
  const wiki_id = wiki.id;
  const member = await wiki.addMember("editor", "Zoë");
  await member.client.call(endpoints.applyChange, {
    wiki_id,
    operations: [{ op: "add", title: "Hers" }],
  });
  const add = (handle) =>
    codeOf(client.call(endpoints.addMember, { wiki_id, handle, role: "viewer" }));
  expect([await add("zoe"), await add("nobody")]).toEqual(["already_member", "unknown_handle"]);
  await client.call(endpoints.removeMember, { wiki_id, user_id: member.user.id });
  expect(await codeOf(member.client.call(endpoints.readWiki, { wiki_id }))).toBe("not_found");
  expect((await client.call(endpoints.listChanges, { wiki_id })).changes[0].actor).toEqual({
    kind: "user",
    name: "Zoë",
  });
});

test("a wiki keeps an owner, even when both leave at once", async () => {
  const wiki = await createTestWiki(server, {}, owner);
  const wiki_id = wiki.id;
  expect(
    await codeOf(
      client.call(endpoints.updateMember, { wiki_id, user_id: owner.user.id, role: "editor" }),
    ),
  ).toBe("last_owner");
  const leave = (person) =>
    codeOf(person.client.call(endpoints.removeMember, { wiki_id, user_id: person.user.id }));
  const both = [owner, await wiki.addMember("owner")];
  expect((await Promise.all(both.map(leave))).sort()).toEqual(["last_owner", "ok"]);
});

test("a connection's last use is kept without a write on every call", async () => {
  const wiki = await createTestWiki(server, {}, owner);
  const lastUse = async () =>
    (await client.call(endpoints.listConnections, { wiki_id: wiki.id })).connections[0]
      .last_used_at;
  await wiki.createToken();
  expect(await lastUse()).toBeNull();
  const agent = await wiki.connectAgent();
  const first = await lastUse();
  await agent.call("read_outline");
  expect(await lastUse()).toBe(first);
  await server.db.updateTable("agent_connections").set({ last_used_at: "2020-01-01" }).execute();
  await agent.call("read_outline");
  expect((await lastUse()) > first).toBe(true);
});

test.each([
  ["not JSON", "{"],
  ["a list", "[]"],
  ["no operation", '{"operations": []}'],
  ["a stray field", '{"operations": [{"op": "add", "title": "A"}], "force": true}'],
  ["no version", '{"operations": [{"op": "delete", "node_id": "abcdef12"}]}'],
  ["a title of two lines", '{"operations": [{"op": "add", "title": "A\\nB"}]}'],
])("a change with %s is a 400", async (_, body) => {
  const wiki = await createTestWiki(server, {}, owner);
  const response = await fetch(`${server.url}/api/wikis/${wiki.id}/changes`, {
    method: "POST",
    headers: { Authorization: `Bearer ${owner.token}` },
    body,
  });
  expect([response.status, (await response.json()).error.code]).toEqual([400, "invalid_input"]);
});
