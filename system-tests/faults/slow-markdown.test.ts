import { randomUUID } from "node:crypto";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { LIMITS } from "@aiwiki/protocol/limits";
import { emptyDatabase } from "@aiwiki/server/testing/empty-database";
import { expect, test } from "vitest";
import { serve } from "../support/aiwiki-process";
import { IS_FULL_FORM } from "../support/form";
import { change, clientOf, createOwnedWiki } from "../support/owned-wiki";

const LONGEST_WAIT_MS = 1000;

const fill = (unit, bytes = LIMITS.bodyBytes - 100) => unit.repeat(Math.floor(bytes / unit.length));
const links = (length) => Array.from({ length }, () => `[[node:${randomUUID()}]]`).join("\n\n");

const BODIES = {
  "open brackets": fill("["),
  "nested brackets": `${fill("[", 50_000)}a${fill("]", 50_000)}`,
  "nested images": `${fill("![", 40_000)}a${fill("](b)", 60_000)}`,
  "unclosed links": fill("[a](<"),
  "unclosed node links": fill("[[node:"),
  "unclosed comments": fill("a <!--"),
  "nested quotes": fill("> "),
  "nested lists": fill("- "),
  "unmatched emphasis": fill("*a _b "),
  "bare addresses": fill("www.a.co a@b.co "),
  "one long word": fill("aB1"),
  spaces: `a${fill(" ")}b`,
  "a sparse table": `${fill("|a", 10_000)}\n${fill("|-", 10_000)}\n${fill("|\n", 80_000)}`,
  "a long reference used often": `[a]: /${fill("x", 50_000)}\n\n${fill("[a] ", 50_000)}`,
};
const DOCUMENTS = {
  "5,000 links": links(5000),
  "2 MB of brackets": fill("[", LIMITS.documentBytes),
  "the most paragraphs allowed": "a\n\n".repeat(LIMITS.documentBlocks),
};

/** The longest that another request waited while the job ran. */
async function longestWaitDuring(job, otherRequest) {
  const finished = job.then(
    () => true,
    () => true,
  );
  let longest = 0;
  do {
    const startedAt = performance.now();
    await otherRequest();
    longest = Math.max(longest, performance.now() - startedAt);
  } while (!(await Promise.race([finished, Promise.resolve(false)])));
  await job;
  return Math.round(longest);
}

test("markdown built to be slow is stored, searched and published while others are answered", async () => {
  const server = await serve({ env: { DATABASE_URL: await emptyDatabase() } });
  const wiki = await createOwnedWiki(server);
  const { wiki_id } = wiki;
  const client = clientOf(server, wiki.token);
  await client.call(endpoints.updateWiki, { wiki_id, visibility: "public" });

  async function writeAndRead(title, body_md) {
    const split_headings = title in DOCUMENTS;
    const { nodes } = await change(server, wiki, [{ op: "add", title, body_md, split_headings }]);
    const node_id = nodes[0].id;
    const { node } = await client.call(endpoints.readPage, { wiki_id, node_id });
    expect(split_headings || node.body_md === body_md, title).toBe(true);
    const { results } = await client.call(endpoints.search, { wiki_id, q: title });
    expect(results.map((result) => result.id)).toContain(node_id);
    const published = await fetch(`${server.url}/w/${wiki.slug}/${node_id}`);
    expect(await published.text(), title).toContain(title);
  }

  const waits = {};
  for (const [title, body] of Object.entries({ ...BODIES, ...DOCUMENTS })) {
    const otherRequest = () => client.call(endpoints.readWiki, { wiki_id });
    waits[title] = await longestWaitDuring(writeAndRead(title, body), otherRequest);
    if (IS_FULL_FORM) expect.soft(waits[title], title).toBeLessThan(LONGEST_WAIT_MS);
  }
  if (IS_FULL_FORM) console.table(waits);
});
