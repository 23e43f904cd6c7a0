import { FINDING_KINDS } from "@aiwiki/protocol/check";
import fc from "fast-check";
import { countTokens } from "gpt-tokenizer/encoding/o200k_base";
import { expect, test } from "vitest";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";
import { checkReply } from "./check-reply";
import { mostTokens } from "./most-tokens";

const server = await serverForFile();

test("all 51 links to a deleted node are found within three calls, and can be mended from the reply", async () => {
  const wiki = await createTestWiki(server);
  const agent = await wiki.connectAgent();
  const hub = await wiki.add("Hub");
  const link = `[[node:${hub}]]`;
  await wiki.change(
    ...Array.from({ length: 51 }, (_, at) => ({
      op: "add",
      title: `Weekly meeting ${at}`,
      body_md: link,
    })),
  );
  await agent.call("delete_node", { node_id: hub, expected_version: 1 });

  const replies = [await agent.call("check_wiki")];
  expect(replies[0]).toContain(
    `Broken links: 51 (patch_node)\nTo deleted Hub [${hub.slice(0, 8)}], in:\n  Weekly`,
  );
  for (const reply of replies) {
    const cursor = /cursor "(broken_links.*)"/.exec(reply)?.[1];
    if (cursor) replies.push(await agent.call("check_wiki", { cursor }));
  }
  expect(replies.length).toBeLessThanOrEqual(3);
  const operations = [...replies.join("\n").matchAll(/meeting \d+ \[(\w+) v(\d+)\]/g)].map(
    ([, node_id, expected_version]) => ({
      op: "patch",
      node_id,
      expected_version,
      edits: [{ find: link, replace: "Hub" }],
    }),
  );
  expect(operations).toHaveLength(51);
  await agent.call("apply_changes", { operations });
  expect(await agent.call("check_wiki", { cursor: "broken_links" })).toBe("No more of this kind.");
});

test("no text takes more tokens than its bound", () => {
  const letters = [..."abcdefghijklmnopqrstuvwxyz"];
  const triples = [" ", ...letters].flatMap((a) =>
    letters.flatMap((b) => letters.map((c) => a + b + c)),
  );
  expect(triples.filter((text) => countTokens(text) > mostTokens(text))).toEqual([]);
  const costly = fc.string({ unit: fc.constantFrom(..."qzxjvafQZ079 []\n.é𒀱"), size: "medium" });
  fc.assert(
    fc.property(
      fc.oneof(costly, fc.string({ unit: "binary" })),
      (text) => countTokens(text) <= mostTokens(text),
    ),
    { numRuns: 3000, seed: 1 },
  );
});

test.each(["a", "𒀱".repeat(200), "q1Z".repeat(66), "ꙮ ".repeat(100), "An ordinary title"])(
  "the fullest report is within 1,000 tokens and names every kind, case %#",
  (title) => {
    const node = {
      id: "a1b2c3d4",
      title,
      version: 2 ** 31,
      locked: true,
      updated_at: "2020-01-01",
      path: [],
    };
    const groups = FINDING_KINDS.map((kind) => ({
      kind,
      count: 9_999_999,
      has_more: true,
      findings: Array.from({ length: 100 }, (_, at) => ({
        nodes: kind.startsWith("like") ? [node, node, node, node] : [node],
        amount: 99_999,
        link:
          kind === "broken_links"
            ? { reason: "title", target: `[[${at}${title}]]`, node }
            : undefined,
        cursor: `${kind}.-99999.a1b2c3d4`,
      })),
    }));
    for (const shown of [groups, ...groups.map((group) => [group])]) {
      const reply = checkReply({ node_count: 9_999_999, groups: shown });
      expect(countTokens(reply)).toBeLessThanOrEqual(1000);
      expect(reply.match(/^More: cursor/gm)).toHaveLength(shown.length);
      expect(reply).toContain("[a1b2c3d4 v");
    }
  },
);
