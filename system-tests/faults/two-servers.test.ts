import { endpoints } from "@aiwiki/protocol/endpoints";
import { connectDatabase } from "@aiwiki/server/database/connect";
import { readTexts } from "@aiwiki/server/features/tree/versions/read-texts";
import { emptyDatabase } from "@aiwiki/server/testing/empty-database";
import * as fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { serve } from "../support/aiwiki-process";
import { IS_FULL_FORM } from "../support/form";
import { connectAgent, firstNode } from "../support/mcp-agent";
import { change, clientOf, createAgent, createOwnedWiki } from "../support/owned-wiki";
import { brokenInvariants } from "../support/tree-invariants";

const AGENTS = 32;
const STEPS = IS_FULL_FORM ? 200 : 12;
const REFUSAL = /^(400|409|410) /;

/** Both start at once on an empty database, so they also race to migrate it. */
async function twoServers() {
  const DATABASE_URL = await emptyDatabase();
  const servers = await Promise.all([0, 1].map(() => serve({ env: { DATABASE_URL } })));
  expect(servers[1].signUpCode).toBe(servers[0].signUpCode);
  return { DATABASE_URL, servers, wiki: await createOwnedWiki(servers[0]) };
}

async function everyBodyEver(databaseUrl, wikiId) {
  const db = connectDatabase(databaseUrl);
  onTestFinished(() => db.destroy());
  const steps = await db.selectFrom("node_versions").select(["node_id", "version"]).execute();
  const wanted = steps.map(({ node_id, version }) => ({ id: node_id, version: version + 1 }));
  return (await readTexts(db, wikiId, wanted)).map(({ body_md }) => body_md);
}

/** Few nodes are in play at a time, so that agents collide. */
const step = fc.record({
  kind: fc.integer({ min: 0, max: 39 }),
  node: fc.nat(23),
  other: fc.nat(23),
});

function toolCall(kind, node, otherId, mark) {
  const text = `${mark} [[node:${otherId}]]`;
  if (kind < 10) return ["add_node", { parent_id: node.node_id, title: mark, body_md: text }];
  if (kind < 16) return ["append_to_node", { node_id: node.node_id, text }];
  if (kind < 22) return ["rewrite_node", { ...node, body_md: text }];
  if (kind < 39) return ["move_node", { ...node, parent_id: otherId }];
  return ["delete_node", { ...node, recursive: true }];
}

test("32 agents on two servers keep one wiki's tree whole", async () => {
  const { DATABASE_URL, servers, wiki } = await twoServers();
  const seeds = Array.from({ length: 24 }, (_, index) => ({ op: "add", title: `Seed ${index}` }));
  const inPlay = (await change(servers[0], wiki, seeds)).nodes.map((node) => node.id);
  const outcomes = {};
  const savedMarks = [];

  async function work(agent) {
    const server = servers[agent % 2];
    const call = await connectAgent(server, (await createAgent(server, wiki, `A${agent}`)).token);
    const plan = fc.sample(fc.noBias(step), { seed: agent + 1, numRuns: STEPS });
    for (const [index, { kind, node, other }] of plan.entries()) {
      const mark = `mark-${agent}-${index}`;
      const read = await call("read_outline", { node_id: inPlay[node], depth: 1 });
      const isGone = REFUSAL.test(read);
      const [tool, input] = isGone
        ? ["add_node", { title: mark, body_md: mark }]
        : toolCall(kind, firstNode(read), inPlay[other], mark);
      const reply = await call(tool, input);
      const outcome = REFUSAL.test(reply) ? /\d+ (\w+)/.exec(reply)[1] : tool;
      outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
      if (REFUSAL.test(reply)) continue;
      const written = firstNode(reply);
      if (isGone) inPlay[node] = written.node_id;
      if (input.text ?? input.body_md) savedMarks.push(mark);
    }
  }
  await Promise.all(Array.from({ length: AGENTS }, (_, agent) => work(agent)));

  expect(await brokenInvariants(DATABASE_URL)).toEqual([]);
  expect(Object.keys(outcomes)).toEqual(
    expect.arrayContaining(["add_node", "move_node", "rewrite_node", "version_conflict"]),
  );
  const stored = (await everyBodyEver(DATABASE_URL, wiki.wiki_id)).join().match(/mark-\d+-\d+/g);
  expect([...new Set(stored)].sort()).toEqual(savedMarks.sort());
  if (IS_FULL_FORM) console.table(outcomes);
});

test("a revocation or sign-out on one server holds on the other's next call", async () => {
  const { servers, wiki } = await twoServers();
  const { wiki_id, token } = wiki;
  const agent = await createAgent(servers[0], wiki);
  const call = await connectAgent(servers[1], agent.token);
  const [here, there] = servers.map((server) => clientOf(server, token));
  expect(await call("read_outline", {})).toContain("Field Notes");
  await there.call(endpoints.readWiki, { wiki_id });

  await here.call(endpoints.revokeConnection, { wiki_id, connection_id: agent.id });
  await expect(call("read_outline", {})).rejects.toThrow(/401|unauthorized|invalid_token/i);
  await here.call(endpoints.signOut, {});
  await expect(there.call(endpoints.readWiki, { wiki_id })).rejects.toMatchObject({ status: 401 });
});

test("edits and visibility set on one server show on the other's public pages at once", async () => {
  const { servers, wiki } = await twoServers();
  const { wiki_id, token, rootId, slug } = wiki;
  const setVisibility = (visibility) =>
    clientOf(servers[0], token).call(endpoints.updateWiki, { wiki_id, visibility });
  async function page() {
    const reply = await fetch(`${servers[1].url}/w/${slug}`);
    return { status: reply.status, html: await reply.text() };
  }

  expect((await page()).status).toBe(404);
  await setVisibility("public");
  expect((await page()).status).toBe(200);
  await change(servers[0], wiki, [{ op: "append", node_id: rootId, text: "Herons nest here" }]);
  expect((await page()).html).toContain("Herons nest here");
  await setVisibility("team");
  expect(await page()).toEqual({ status: 404, html: expect.not.stringContaining("Herons") });
});
