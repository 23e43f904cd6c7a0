import { endpoints } from "@aiwiki/protocol/endpoints";
import { LIMITS } from "@aiwiki/protocol/limits";
import { databaseContents } from "@aiwiki/server/testing/database-contents";
import { emptyDatabase } from "@aiwiki/server/testing/empty-database";
import { expect, test } from "vitest";
import { serve } from "../support/aiwiki-process";
import { IS_FULL_FORM } from "../support/form";
import { change, clientOf, createOwnedWiki, OWNER } from "../support/owned-wiki";

const QUICK_MS = 1000;

const add = (fields) => ({ op: "add", title: "Note", ...fields });
const split = (body_md) => add({ body_md, split_headings: true });
const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const chain = (length) =>
  times(length, (level) =>
    add({ ref: `n${level}`, parent_id: level ? `@n${level - 1}` : undefined }),
  );

/** [the limit as its refusal names it, a change that passes it]. */
const OVERSIZED = {
  title: [/200/, [add({ title: "x".repeat(LIMITS.titleCharacters + 1) })]],
  "title of megabytes": [/200/, [add({ title: "é🌱 ".repeat(1_000_000) })]],
  body: [/102,?400/, [add({ body_md: `${"é".repeat(LIMITS.bodyBytes / 2)}x` })]],
  document: [/2,?097,?152|2 MB/, [split("x".repeat(LIMITS.documentBytes + 1))]],
  depth: [/64/, chain(LIMITS.treeDepth + 1)],
  operations: [/500/, times(LIMITS.operationsPerChange + 1, () => add())],
  "operations by the 100,000": [/500/, times(100_000, () => ({ op: "?" }))],
  "nodes added": [/5,?000/, [split("# a\n".repeat(LIMITS.nodesAddedPerChange + 1))]],
  "a million headings": [/100,?000/, times(2, () => split("# a\n".repeat(500_000)))],
  "a million table cells": [/100,?000/, [split(`a|a\n-|-\n${"a|a\n".repeat(500_000)}`)]],
  request: [/8 MB|8,?388,?608/, times(90, () => add({ body_md: "x".repeat(100_000) }))],
};

test("a change past any limit is refused quickly, names the limit and writes nothing", async () => {
  const DATABASE_URL = await emptyDatabase();
  const server = await serve({ env: { DATABASE_URL } });
  const wiki = await createOwnedWiki(server);
  // This does at once what the server would do for Review a little later.
  await clientOf(server, wiki.token).call(endpoints.readReview, { wiki_id: wiki.wiki_id });
  const before = await databaseContents(DATABASE_URL);

  const took = {};
  for (const [name, [limit, operations]] of Object.entries(OVERSIZED)) {
    const startedAt = performance.now();
    const refusal = await change(server, wiki, operations).catch((error) => error);
    took[name] = Math.round(performance.now() - startedAt);
    expect.soft(refusal.status, name).toBeOneOf([400, 413]);
    expect.soft(String(refusal.message), name).toMatch(limit);
    if (IS_FULL_FORM) expect.soft(took[name], name).toBeLessThan(QUICK_MS);
  }
  expect(await databaseContents(DATABASE_URL)).toEqual(before);
  if (IS_FULL_FORM) console.table(took);
});

test("failed sign-ins are limited by handle, on every server of the database", async () => {
  const launch = { env: { DATABASE_URL: await emptyDatabase() } };
  const servers = await Promise.all([serve(launch), serve(launch)]);
  await createOwnedWiki(servers[0]);
  const attempt = (server, handle) =>
    clientOf(server)
      .call(endpoints.signIn, { handle, password: "not-the-password" })
      .catch((error) => error.status);

  const statuses = [];
  while (statuses.length < 50 && !statuses.includes(429)) {
    statuses.push(await attempt(servers[0], OWNER.handle));
  }
  expect([statuses[0], statuses.at(-1)]).toEqual([401, 429]);
  expect(await attempt(servers[1], OWNER.handle.toUpperCase())).toBe(429);
  expect(await attempt(servers[1], "someone-else")).toBe(401);
});

test("anonymous searches are limited, and members still search", async () => {
  const server = await serve({ env: { DATABASE_URL: await emptyDatabase() } });
  const { wiki_id, slug, token } = await createOwnedWiki(server);
  const member = clientOf(server, token);
  await member.call(endpoints.updateWiki, { wiki_id, visibility: "public" });

  const statuses = [];
  while (statuses.length < 500 && !statuses.includes(429)) {
    const reply = await fetch(`${server.url}/w/${slug}/search?q=word${statuses.length}`);
    await reply.text();
    statuses.push(reply.status);
  }
  expect([statuses[0], statuses.at(-1)]).toEqual([200, 429]);
  const { results } = await member.call(endpoints.search, { wiki_id, q: "field" });
  expect(results).toHaveLength(1);
});
