import { endpoints } from "@aiwiki/protocol/endpoints";
import type { WikiNode } from "@aiwiki/protocol/nodes";
import { clearQueries, listQueries, saveQuery } from "../../features/accounts/recent-queries";
import { drawBodies, withDrawings } from "../../features/drawings/draw-bodies";
import { locatePublicPage } from "../../features/publishing/locate-page";
import { flagUnchecked } from "../../features/review/unchecked";
import { resultsOf } from "../../features/search/search";
import { searchTree } from "../../features/tree/search-tree";
import { readLinkTitles } from "../../features/links/link-targets";
import { listBacklinks } from "../../features/tree/links";
import { locateNode } from "../../features/tree/locate-node";
import { readByName } from "../../features/tree/names";
import { walkOutline } from "../../features/tree/outline";
import { readPage } from "../../features/tree/page";
import { readNode } from "../../features/tree/read-node";
import { applyChange } from "../../features/tree/write/apply-change";
import { previewReplace } from "../../features/tree/write/replace/preview";
import { callerRoute, openRoute, type Route, wikiRoute } from "./route";

export const nodeRoutes: Route[] = [
  callerRoute(endpoints.locateNode, async ({ db, caller, input }) => ({
    wiki_id: await locateNode(db, caller, input.node_id),
  })),
  openRoute(endpoints.locatePublicPage, async ({ db, input }) => ({
    path: await locatePublicPage(db, input.node_id),
  })),
  wikiRoute(endpoints.readNode, ({ db, access, input }) => readNode(db, access, input.node_id)),
  wikiRoute(endpoints.readNodes, async ({ db, access, input }) => {
    const nodes: WikiNode[] = [];
    for (const given of input.node_ids)
      nodes.push(
        await readByName(db, access, { node_id: given }, ({ node_id }) =>
          readNode(db, access, node_id),
        ),
      );
    return { nodes };
  }),
  wikiRoute(
    endpoints.readOutline,
    async ({ db, access, input: { node_id, depth, limit, cursor } }) => {
      const { top, below, next_cursor } = await walkOutline(db, access, {
        nodeId: node_id,
        depth,
        limit,
        cursor,
      });
      const nodes = cursor === undefined ? [top, ...below] : below;
      await flagUnchecked(db, access, nodes);
      return { nodes: nodes.map(({ body_bytes: _bytes, ...node }) => node), next_cursor };
    },
  ),
  wikiRoute(endpoints.readPage, async ({ db, access, input }) => {
    const page = await readPage(db, access, input.node_id, input.cursor, input.anchor);
    await flagUnchecked(db, access, [page.node, ...page.sections]);
    return withDrawings(access, page);
  }),
  wikiRoute(endpoints.listBacklinks, ({ db, access, input }) =>
    listBacklinks(db, access, input.node_id, input.cursor),
  ),
  wikiRoute(endpoints.readLinkTitles, async ({ db, access, input }) => ({
    link_titles: await readLinkTitles(db, access, input.ids),
  })),
  wikiRoute(endpoints.readDrawings, async ({ access, input }) => ({
    drawings: await drawBodies(access, [input.body_md]),
  })),
  wikiRoute(endpoints.applyChange, ({ db, access, input: { wiki_id: _wikiId, ...change } }) =>
    applyChange(db, access, change),
  ),
  wikiRoute(endpoints.previewReplace, ({ db, access, input }) => previewReplace(db, access, input)),

  wikiRoute(endpoints.search, async ({ db, access, input: { q, under_id, open_tasks, ...rest } }) =>
    resultsOf(
      await searchTree(db, access, { ...rest, query: q, underId: under_id, openTasks: open_tasks }),
    ),
  ),
  wikiRoute(endpoints.listQueries, ({ db, access }) => listQueries(db, access)),
  wikiRoute(endpoints.saveQuery, async ({ db, access, input }) => {
    await saveQuery(db, access, input.text);
    return {};
  }),
  wikiRoute(endpoints.clearQueries, async ({ db, access }) => {
    await clearQueries(db, access);
    return {};
  }),
];
