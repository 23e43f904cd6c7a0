import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect, test } from "vitest";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";
import { readNearestPages } from "./nearest-pages";
import { PageLists } from "./page-lists";
import { createWikiFinder } from "./public-wiki";
import { readPublicPage } from "./reading";
import { searchPublicWiki } from "./searching";

const server = await serverForFile();

test("a wiki that was found while public gives nothing once it is private", async () => {
  const wiki = await createTestWiki(server, { visibility: "public" });
  const gone = await wiki.add("Withdrawn");
  await wiki.change({ op: "delete", node_id: gone, expected_version: 1 });
  const findWiki = createWikiFinder(server.db);
  const publication = { db: server.db, findWiki, wiki: await findWiki(wiki.wiki.slug) };
  const lists = new PageLists(server.db, 10);
  const reads = [
    () => readPublicPage(publication, wiki.rootId, {}),
    () => readPublicPage(publication, gone, {}),
    () => searchPublicWiki(publication, { query: "notes", limit: 5 }, "127.0.0.1"),
    () => readNearestPages(publication, { nodeId: gone, words: "" }, "127.0.0.1"),
    () => lists.count(publication),
    () => lists.list(publication, 0, 10),
  ];
  const statuses = () =>
    Promise.all(
      reads.map((read) =>
        read().then(
          () => 200,
          ({ status }) => status,
        ),
      ),
    );

  expect(await statuses()).toEqual([200, 410, 200, 200, 200, 200]);
  await wiki.owner.client.call(endpoints.updateWiki, { wiki_id: wiki.id, visibility: "team" });
  expect(await statuses()).toEqual([404, 404, 404, 404, 404, 404]);
  expect(await lists.countAll()).toEqual([]);
});
