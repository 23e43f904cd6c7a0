import { describe, expect, test } from "vitest";
import { MCP_CLIENTS } from "../../testing/mcp-clients";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";

const server = await serverForFile();
const wiki = await createTestWiki(server);
const { token } = await wiki.createToken();

const wide = await wiki.add("Wide");
const childTitles = Array.from(
  { length: 3000 },
  (_, index) => `Child number ${index} of a very wide node`,
);
await wiki.add("Children", {
  parent_id: wide,
  split_headings: true,
  body_md: childTitles
    .map(
      (title, index) =>
        `# ${title}\n\n${index % 1000 === 7 ? "long 😀 ".repeat(5000) : ""}end${index}`,
    )
    .join("\n\n"),
});
const longBody = `${"😀".repeat(15_000)}${"a line of text\n".repeat(2800)}`;
const long = await wiki.add("Long", { body_md: longBody });

async function allReplies(agent, tool, input) {
  const replies = [];
  let cursor;
  do {
    replies.push(await agent.call(tool, { ...input, cursor }));
    cursor = /More: call again with cursor "(.*?)"/.exec(replies.at(-1))?.[1];
  } while (cursor);
  expect(Math.max(...replies.map((reply) => reply.length))).toBeLessThan(24_500);
  return replies;
}

describe.each(MCP_CLIENTS)("$name", async ({ connect }) => {
  const agent = await connect(server.url, token);

  test("null stands for a default, and never clears a body", async () => {
    const node_id = await agent.add("A", {
      body_md: "kept",
      parent_id: null,
      after_id: "",
      split_headings: null,
      note: null,
    });
    await expect(
      agent.call("rewrite_node", { node_id, expected_version: 1, body_md: null }),
    ).rejects.toThrow("body_md: is required");
    await agent.call("apply_changes", {
      operations: [
        { op: "rename", node_id, expected_version: 1, title: "B", body_md: null, edits: null },
      ],
    });
    expect(await wiki.read(node_id)).toMatchObject({
      title: "B",
      body_md: "kept",
      parent_id: wiki.rootId,
    });
  });

  test("numbers, flags and lists inside strings are understood, and a body stays text", async () => {
    const node_id = await agent.add(2027, { body_md: '{"a":1}', split_headings: "false" });
    await agent.call("patch_node", {
      node_id,
      expected_version: "1",
      edits: '[{"find": "1", "replace": "[2]"}]',
    });
    await agent.call("apply_changes", {
      operations: JSON.stringify([{ op: "append", node_id, text: "null", expected_version: "2" }]),
    });
    expect(await wiki.read(node_id)).toMatchObject({ title: "2027", body_md: '{"a":[2]}\n\nnull' });
    expect(await agent.call("read_outline", { node_id, depth: "2" })).toBe(`2027 [${node_id} v3]`);
  });

  test("a misnamed field is refused with the right name", async () => {
    const named = /^400 invalid_input: .*unknown field "content" \(use "body_md"\)/;
    await expect(agent.call("add_node", { title: "A", content: "text" })).rejects.toThrow(named);
    await expect(
      agent.call("apply_changes", { operations: [{ op: "add", title: "A", content: "text" }] }),
    ).rejects.toThrow(named);
    await expect(agent.call("apply_changes", { operations: [{ op: "update" }] })).rejects.toThrow(
      /operations.0.op: must be one of: add, rewrite/,
    );
    await expect(agent.call("read_outline", { depth: 6 })).rejects.toThrow(
      "depth: must be a whole number from 0 to 5",
    );
  });

  test("the tools have plain schemas and hints, and the instructions name the wiki", async () => {
    const { tools } = await agent.client.listTools();
    expect(tools).toHaveLength(17);
    expect(JSON.stringify(tools)).not.toMatch(/\$ref|anyOf|oneOf|allOf|\$schema/);
    expect(tools.every(({ inputSchema }) => inputSchema.type === "object")).toBe(true);
    const named = (hint) =>
      tools
        .filter(({ annotations }) => annotations[hint])
        .map(({ name }) => name)
        .join(" ");
    expect(named("readOnlyHint")).toBe("read_outline read_node search read_history check_wiki");
    expect(named("destructiveHint")).toBe(
      "rewrite_node patch_node rename_node move_node delete_node replace_text merge_node split_node apply_changes",
    );
    expect(agent.client.getInstructions()).toContain('"Field Notes"');
  });

  test("a node is named by its title, uuid, short id, link or any address", async () => {
    const forms = [
      "Wide",
      wide.toUpperCase(),
      wide.slice(0, 8),
      `[[node:${wide}|x]]`,
      `${server.url}/n/${wide}`,
      `aiwiki://n/${wide}`,
      `https://x.example/w/notes/${wide}-wide`,
    ];
    for (const node_id of forms)
      expect(await agent.call("read_node", { node_id })).toMatch(/^Wide \[/);
    await expect(agent.call("read_node", { node_id: "01234567" })).rejects.toThrow(
      /^404 not_found/,
    );
  });

  test("an outline's cursors reach each of 3,000 children once", async () => {
    const replies = await allReplies(agent, "read_outline", { node_id: wide });
    expect(replies.join("\n").match(/Child number.*node/g)).toEqual(childTitles);
    expect(await agent.call("read_outline", { node_id: wide, depth: 1 })).toMatch(
      /Children \[\w{8} v1 \+3000\]$/,
    );
  });

  test("a deep read's cursors reach each descendant's text once", async () => {
    const text = (await allReplies(agent, "read_node", { node_id: wide, depth: 2 })).join("\n");
    expect(text.match(/end\d+/g)).toEqual(childTitles.map((_, index) => `end${index}`));
    expect(text.match(/😀/g)).toHaveLength(15_000);
  });

  test("a long body comes in marked pieces that join exactly", async () => {
    const replies = await allReplies(agent, "read_node", { node_id: long });
    const pieces = replies.map(
      (reply) => /partial: patch, don't rewrite.*?\n(.*)$/s.exec(reply)[1],
    );
    expect(pieces.every((piece) => piece.isWellFormed())).toBe(true);
    expect(pieces.join("")).toBe(longBody);
  });

  test("a body's cursor is refused once the body has changed", async () => {
    const node_id = await agent.add("Changing", { body_md: longBody });
    const [, cursor] = /cursor "(.*?)"/.exec(await agent.call("read_node", { node_id }));
    await agent.call("append_to_node", { node_id, text: "new" });
    await expect(agent.call("read_node", { node_id, cursor })).rejects.toThrow(
      /^409 version_conflict/,
    );
  });

  test("history pages through a node's versions, and filters by time", async () => {
    const node_id = await agent.add("Busy");
    await agent.call("apply_changes", {
      note: "why",
      operations: Array.from({ length: 70 }, () => ({ op: "append", node_id, text: "x" })),
    });
    const steps = (await allReplies(agent, "read_history", { node_id }))
      .join("\n")
      .match(/^v\d+ to.*/gm);
    expect(steps).toHaveLength(71);
    expect(steps[0]).toMatch(/^v70 to v71 rewrite \+2 -0, \S+ Claude \(agent\): why$/);
    expect(await agent.call("read_history", { since: "2000-01-01 10:00" })).toMatch(
      /^\S+ Claude \(agent\): why\n {2}rewrite Busy/,
    );
    expect(await agent.call("read_history", { since: "2999-01-01" })).toBe(
      "No changes in that time.",
    );
    for (const since of ["yesterday", "2027-02-31"]) {
      await expect(agent.call("read_history", { since })).rejects.toThrow(
        /^400 invalid_input: since/,
      );
    }
  });

  test("a cursor sent without its depth is refused, and does not pass for the end", async () => {
    const node_id = await agent.add("Book");
    await agent.add("Chapter", { parent_id: node_id, body_md: "word ".repeat(1000) });
    await agent.add("Appendix", { parent_id: node_id, body_md: longBody });
    const replies = await allReplies(agent, "read_node", { node_id, depth: 1 });
    for (const reply of replies.slice(0, 2)) {
      const [, cursor] = /cursor "(.*?)"/.exec(reply);
      await expect(agent.call("read_node", { node_id, cursor })).rejects.toThrow(
        /^400 invalid_cursor: .*same arguments/,
      );
    }
  });

  test("a revoked token is refused on the next call", async () => {
    const connection = await wiki.createToken();
    const doomed = await connect(server.url, connection.token);
    await doomed.call("read_outline", { depth: 0 });
    await fetch(`${server.url}/api/wikis/${wiki.id}/connections/${connection.id}`, {
      method: "DELETE",
      headers: { Authorization: `Bearer ${wiki.owner.token}` },
    });
    await expect(doomed.call("read_outline")).rejects.toThrow(/unauthorized/i);
  });
});
