import { expect, test } from "vitest";
import { holdLock } from "../../testing/held-lock";
import { serverForFile } from "../../testing/server-for-file";
import { startTestServer } from "../../testing/test-server";
import { createTestWiki } from "../../testing/test-wiki";
import { workbenchOf } from "../../testing/workbench";

const server = await serverForFile();

test("a server stops without waiting for a Review that it is preparing", async () => {
  const { databaseUrl } = server;
  const wiki = await createTestWiki(server);
  const token = await wiki.createToken();
  const stopping = await startTestServer({ databaseUrl, preparesReviews: true });
  const statement = "select from memberships where wiki_id = $1 for update";
  const lock = await holdLock(databaseUrl, statement, [wiki.id]);
  await workbenchOf(stopping, wiki, token).add("News");
  await lock.untilWaiting(1);
  await expect(stopping.close()).resolves.toBeUndefined();
});
