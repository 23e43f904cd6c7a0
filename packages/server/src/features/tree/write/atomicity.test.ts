import { Client } from "pg";
import { expect, test, vi } from "vitest";
import { authenticate } from "../../access/authenticate";
import { undoChanges } from "../../history/undo/undo";
import { databaseContents } from "../../../testing/database-contents";
import { serverForFile } from "../../../testing/server-for-file";
import { expectSoundTree } from "../../../testing/stored-tree";
import { createTestWiki } from "../../../testing/test-wiki";
import { applyChange } from "./apply-change";

const server = await serverForFile();
const wiki = await createTestWiki(server);
const { access } = await authenticate(server.db, wiki.owner.token, wiki.id);

/** Has Postgres fail each statement of the write in turn, the commit included, until one run has none left. */
async function failEachStatement(write) {
  const before = await databaseContents(server.databaseUrl);
  const { query } = Client.prototype;
  for (let failing = 1; ; failing += 1) {
    let count = 0;
    const spy = vi.spyOn(Client.prototype, "query").mockImplementation(function (
      statement,
      ...rest
    ) {
      const isOurs = typeof statement === "object" && ++count === failing;
      return query.call(this, isOurs ? { text: "select 1 / 0" } : statement, ...rest);
    });
    const outcome = await write().catch((error) => error);
    spy.mockRestore();
    if (count < failing) return { statements: count, outcome };
    expect(outcome, `statement ${failing}`).toBeInstanceOf(Error);
    expect(await databaseContents(server.databaseUrl), `statement ${failing}`).toEqual(before);
  }
}

test("whichever statement of a write fails, the old state stays whole", async () => {
  const a = await wiki.add("A", { body_md: "one" });
  const b = await wiki.add("B", { body_md: "# Under\n\ntext", split_headings: true });
  const operations = [
    {
      op: "add",
      title: "New",
      ref: "new",
      after_id: a,
      body_md: `[[node:${a}]]\n\n# Part`,
      split_headings: true,
    },
    { op: "rewrite", node_id: a, expected_version: 1, body_md: "[[node:@new]] two" },
    { op: "patch", node_id: a, expected_version: 1, edits: [{ find: "two", replace: "three" }] },
    { op: "append", node_id: a, text: "four" },
    { op: "rename", node_id: a, expected_version: 1, title: "A2" },
    { op: "move", node_id: a, expected_version: 1, parent_id: b },
    { op: "delete", node_id: b, expected_version: 1, recursive: true },
    { op: "restore", node_id: b, expected_version: 1, version: 1 },
  ];
  const change = await failEachStatement(() =>
    applyChange(server.db, access, { operations, request_id: "r1" }),
  );
  expect(change.statements).toBeGreaterThan(15);
  const undo = await failEachStatement(() =>
    undoChanges(server.db, access, { change_ids: [change.outcome.change_id], request_id: "r2" }),
  );
  expect(undo.outcome.undone).toHaveLength(5);
  await expectSoundTree(server.db, wiki.id);
});
