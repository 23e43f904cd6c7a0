import { createWikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { LIMITS } from "@aiwiki/protocol/limits";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { POOL_CONNECTIONS } from "../../database/connect";
import { holdLock } from "../../testing/held-lock";
import { ManualClient } from "../../testing/oauth-client";
import { codeOf } from "../../testing/outcome";
import { visit } from "../../testing/public-site";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki, signUpPerson, TEST_PASSWORD } from "../../testing/test-wiki";
import { WriteQueue } from "./write-queue";

const server = await serverForFile();
const second = await serverForFile({ databaseUrl: server.databaseUrl });
const owner = await signUpPerson(server);
const clientOf = ({ token }, { url } = server) =>
  createWikiClient({ server: url, token, timeoutMs: 0 });

const arrivals = vi.spyOn(WriteQueue.prototype, "run");
beforeEach(() => void arrivals.mockClear());

/** Holds the wikis' locks. `queue` makes calls, and waits until they stand in line. */
async function stall(...wikis) {
  const ids = wikis.map(({ id }) => id);
  const lock = await holdLock(
    server.databaseUrl,
    "select from wikis where id = any($1) for no key update",
    [ids],
  );
  async function queue(count, call) {
    const expected = arrivals.mock.calls.length + count;
    const calls = Array.from({ length: count }, (_, index) => call(index));
    await vi.waitUntil(() => arrivals.mock.calls.length >= expected, 60_000);
    return { settled: Promise.all(calls) };
  }
  return { ...lock, queue };
}

const addAs = (writer, wiki, options?) =>
  codeOf(
    clientOf(writer).call(
      endpoints.applyChange,
      { wiki_id: wiki.id, operations: [{ op: "add", title: "Late" }] },
      options,
    ),
  );
const added = async (wiki) => (await wiki.read(wiki.rootId)).child_count;
const tally = (codes) =>
  codes.reduce((counts, code) => ({ ...counts, [code]: (counts[code] ?? 0) + 1 }), {});

const LOSSES = {
  "the connection is revoked": async (wiki) => {
    const writer = await wiki.createToken();
    return [writer, endpoints.revokeConnection, { connection_id: writer.id }, "unauthorized"];
  },
  "the member is removed": async (wiki) => {
    const writer = await wiki.addMember("editor");
    return [writer, endpoints.removeMember, { user_id: writer.user.id }, "not_found"];
  },
  "the member becomes a viewer": async (wiki) => {
    const writer = await wiki.addMember("editor");
    const demotion = { user_id: writer.user.id, role: "viewer" };
    return [writer, endpoints.updateMember, demotion, "forbidden"];
  },
  "the connection's maker is removed": async (wiki) => {
    const maker = await wiki.addMember("owner");
    const settings = { wiki_id: wiki.id, name: "Theirs", scope: "read_write" };
    const writer = await maker.client.call(endpoints.createConnection, settings);
    return [writer, endpoints.removeMember, { user_id: maker.user.id }, "unauthorized"];
  },
};

describe.each(Object.entries(LOSSES))("when %s", (_, prepare) => {
  test("only the batch that had begun lands, of forty that wait", async () => {
    const wiki = await createTestWiki(server, {}, owner);
    const [writer, endpoint, input, refusal] = await prepare(wiki);
    const lock = await stall(wiki);
    const batches = await lock.queue(40, () => addAs(writer, wiki));
    const loss = await lock.queue(1, () =>
      owner.client.call(endpoint, { wiki_id: wiki.id, ...input }),
    );
    await lock.release();
    await loss.settled;
    expect(tally(await batches.settled)).toEqual({ ok: 1, [refusal]: 39 });
    expect(await added(wiki)).toBe(1);
  });

  test("through another server, a batch that already waits for the row lock is refused", async () => {
    const wiki = await createTestWiki(server, {}, owner);
    const [writer, endpoint, input, refusal] = await prepare(wiki);
    const lock = await stall(wiki);
    const loss = clientOf(owner, second).call(endpoint, { wiki_id: wiki.id, ...input });
    await lock.untilWaiting(1);
    const batch = addAs(writer, wiki);
    await lock.untilWaiting(2);
    await lock.release();
    await loss;
    expect([await batch, await added(wiki)]).toEqual([refusal, 0]);
  });
});

test("a write that waits is refused once a new password has ended its session", async () => {
  const wiki = await createTestWiki(server);
  const credentials = { handle: wiki.owner.user.handle, password: TEST_PASSWORD };
  const thief = await clientOf({}).call(endpoints.signIn, credentials);
  const lock = await stall(wiki);
  const batches = await lock.queue(2, () => addAs(thief, wiki));
  const change = { password: TEST_PASSWORD, new_password: "known to nobody" };
  await wiki.owner.client.call(endpoints.changePassword, change);
  await lock.release();
  expect(await batches.settled).toEqual(["unauthorized", "unauthorized"]);
});

test("an owner who is demoted while their calls wait manages and undoes nothing", async () => {
  const wiki = await createTestWiki(server, {}, owner);
  const wiki_id = wiki.id;
  const { client, user } = await wiki.addMember("owner");
  const { change_id } = await wiki.change({ op: "add", title: "Kept" });
  const calls = [
    [endpoints.createConnection, { name: "Back door", scope: "read" }],
    [endpoints.updateMember, { user_id: user.id, role: "owner" }],
    [endpoints.updateWiki, { visibility: "public" }],
    [endpoints.deleteWiki, { slug: wiki.wiki.slug }],
    [endpoints.undo, { change_ids: [change_id] }],
  ];
  const lock = await stall(wiki);
  const demotion = { wiki_id, user_id: user.id, role: "editor" };
  await lock.queue(1, () => owner.client.call(endpoints.updateMember, demotion));
  const late = await lock.queue(calls.length, (index) =>
    codeOf(client.call(calls[index][0], { wiki_id, ...calls[index][1] })),
  );
  await lock.release();
  expect(tally(await late.settled)).toEqual({ forbidden: calls.length });
});

test("a write that waits outlasts a refresh of its access token", async () => {
  const wiki = await createTestWiki(server, {}, owner);
  const assistant = await ManualClient.register(server.url);
  const tokens = await assistant.connect(wiki);
  const lock = await stall(wiki);
  const batch = await lock.queue(1, () => addAs({ token: tokens.access_token }, wiki));
  await assistant.refresh(tokens);
  await lock.release();
  expect(await batch.settled).toEqual(["ok"]);
});

test("making a wiki private goes before the batches that wait", async () => {
  const wiki = await createTestWiki(server, { visibility: "public" }, owner);
  const writer = await wiki.createToken();
  const { revision } = await owner.client.call(endpoints.readWiki, { wiki_id: wiki.id });
  const lock = await stall(wiki);
  const batches = await lock.queue(40, () => addAs(writer, wiki));
  const closing = await lock.queue(1, () =>
    owner.client.call(endpoints.updateWiki, { wiki_id: wiki.id, visibility: "team" }),
  );
  await lock.release();
  expect(await closing.settled).toMatchObject([{ revision: revision + 2 }]);
  expect((await visit(server, `/w/${wiki.wiki.slug}`)).status).toBe(404);
  expect(tally(await batches.settled)).toEqual({ ok: 40 });
});

test("the line is bounded for each writer", async () => {
  const wiki = await createTestWiki(server, {}, owner);
  const writer = await wiki.createToken();
  const lock = await stall(wiki);
  const batches = await lock.queue(LIMITS.waitingWrites + 1, () => addAs(writer, wiki));
  expect(await addAs(writer, wiki)).toBe("rate_limited");
  const byOwner = await lock.queue(1, () => addAs(owner, wiki));
  await lock.release();
  expect(tally([...(await batches.settled), ...(await byOwner.settled)])).toEqual({
    ok: LIMITS.waitingWrites + 2,
  });
});

test.each([
  [
    "the API",
    (wiki) => [`/api/wikis/${wiki.id}/changes`, { operations: [{ op: "add", title: "T" }] }],
  ],
  [
    "MCP",
    () => [
      "/mcp",
      {
        jsonrpc: "2.0",
        id: 1,
        method: "tools/call",
        params: { name: "add_node", arguments: { title: "T" } },
      },
    ],
  ],
])("callers of %s who hang up while they wait are dropped", async (_, callOf) => {
  const wiki = await createTestWiki(server, {}, owner);
  const writer = await wiki.createToken();
  const [path, body] = callOf(wiki);
  const headers = {
    Authorization: `Bearer ${writer.token}`,
    Accept: "application/json, text/event-stream",
    "Content-Type": "application/json",
  };
  const lock = await stall(wiki);
  const first = await lock.queue(1, () => addAs(writer, wiki));
  const leaving = new AbortController();
  const request = { method: "POST", headers, body: JSON.stringify(body), signal: leaving.signal };
  await lock.queue(5, () => fetch(server.url + path, request).catch(() => "gone"));
  leaving.abort();
  const dropped = await Promise.allSettled(
    arrivals.mock.results.slice(-5).map(({ value }) => value),
  );
  expect(tally(dropped.map(({ status }) => status))).toEqual({ rejected: 5 });
  await lock.release();
  await first.settled;
  expect([await addAs(writer, wiki), await added(wiki)]).toEqual(["ok", 2]);
});

test("readers have a connection, and owners a turn, however many wikis are being written", async () => {
  const wikis = [];
  for (let count = 0; count <= POOL_CONNECTIONS; count++)
    wikis.push(await createTestWiki(server, {}, owner));
  const free = await createTestWiki(server, { visibility: "public" }, owner);
  const lock = await stall(...wikis);
  const writes = await lock.queue(wikis.length, (index) => addAs(owner, wikis[index]));
  expect(await codeOf(owner.client.call(endpoints.health, {}))).toBe("ok");
  expect(await added(wikis[0])).toBe(0);
  await owner.client.call(endpoints.updateWiki, { wiki_id: free.id, visibility: "team" });
  await lock.release();
  expect(tally(await writes.settled)).toEqual({ ok: wikis.length });
});

test("a call that its role forbids never stands in line", async () => {
  const wiki = await createTestWiki(server, {}, owner);
  const { client } = await wiki.addMember("viewer");
  await stall(wiki);
  const removal = client.call(endpoints.removeMember, { wiki_id: wiki.id, user_id: owner.user.id });
  expect(await codeOf(removal)).toBe("forbidden");
});

test("an edit has a turn however many wikis' settings are being changed", async () => {
  const wikis = [];
  for (let count = 0; count <= POOL_CONNECTIONS; count++)
    wikis.push(await createTestWiki(server, {}, owner));
  const free = wikis.pop();
  const lock = await stall(...wikis);
  const changes = await lock.queue(wikis.length, (index) =>
    owner.client.call(endpoints.updateWiki, { wiki_id: wikis[index].id, visibility: "public" }),
  );
  expect(await addAs(owner, free)).toBe("ok");
  await lock.release();
  await changes.settled;
});

test("new wikis that wait leave readers a connection", async () => {
  const person = await signUpPerson(server);
  const held = "select from users where id = $1 for no key update";
  const lock = await holdLock(server.databaseUrl, held, [person.user.id]);
  const { queue } = await stall();
  const creations = await queue(POOL_CONNECTIONS + 2, (index) =>
    codeOf(person.client.call(endpoints.createWiki, { title: "T", slug: `waiting-${index}` })),
  );
  expect(await codeOf(owner.client.call(endpoints.health, {}))).toBe("ok");
  await lock.release();
  expect(tally(await creations.settled)).toEqual({ ok: POOL_CONNECTIONS + 2 });
});

test("of a new wiki and a renamed one that race for a slug, one gets it", async () => {
  const wiki = await createTestWiki(server);
  for (let round = 0; round < 10; round++) {
    const settings = { title: `T${round}`, slug: `raced-${round}` };
    const codes = await Promise.all([
      codeOf(wiki.owner.client.call(endpoints.updateWiki, { wiki_id: wiki.id, ...settings })),
      codeOf(owner.client.call(endpoints.createWiki, settings)),
    ]);
    expect(codes.sort()).toEqual(["ok", "slug_taken"]);
  }
});
