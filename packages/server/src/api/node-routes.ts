import { isUuid } from "@aiwiki/protocol/addresses";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { WikiError } from "@aiwiki/protocol/errors";
import { authenticate } from "../access/authenticate";
import { clearQueries, listQueries, saveQuery } from "../accounts/recent-queries";
import { bearerToken } from "../http/context";
import { searchWiki } from "../search/search";
import { readLinkTitles } from "../links/link-targets";
import { listBacklinks } from "../tree/links";
import { walkOutline } from "../tree/outline";
import { readPage } from "../tree/page";
import { readNode, resolveNodeId, wikiOfNode } from "../tree/read-node";
import { applyChange } from "../tree/write/apply-change";
import { callerRoute, type Route, wikiRoute } from "./route";

export const nodeRoutes: Route[] = [
  callerRoute(endpoints.locateNode, async ({ db, input, request }) => {
    const wikiId = isUuid(input.node_id) ? await wikiOfNode(db, input.node_id) : undefined;
    const access = wikiId && (await authenticate(db, bearerToken(request), wikiId)).access;
    if (!access) throw new WikiError("not_found", "None of your wikis has this node.");
    return { wiki_id: access.wiki.id };
  }),
  wikiRoute(endpoints.readNode, "read", ({ db, wikiId, input }) =>
    readNode(db, wikiId, input.node_id),
  ),
  wikiRoute(
    endpoints.readOutline,
    "read",
    async ({ db, wikiId, input: { node_id, depth, limit, cursor } }) => {
      const { top, below, next_cursor } = await walkOutline(db, wikiId, {
        nodeId: node_id,
        depth,
        limit,
        cursor,
      });
      const nodes = cursor === undefined ? [top, ...below] : below;
      return { nodes: nodes.map(({ body_bytes: _bytes, ...node }) => node), next_cursor };
    },
  ),
  wikiRoute(endpoints.readPage, "read", ({ db, wikiId, input }) =>
    readPage(db, wikiId, input.node_id, input.cursor),
  ),
  wikiRoute(endpoints.listBacklinks, "read", ({ db, wikiId, input }) =>
    listBacklinks(db, wikiId, input.node_id, input.cursor),
  ),
  wikiRoute(endpoints.readLinkTitles, "read", async ({ db, wikiId, input }) => ({
    link_titles: await readLinkTitles(db, wikiId, input.ids),
  })),
  wikiRoute(
    endpoints.applyChange,
    "write",
    ({ db, access, input: { wiki_id: _wikiId, ...change } }) => applyChange(db, access, change),
  ),

  wikiRoute(endpoints.search, "read", async ({ db, wikiId, input: { q, under_id, limit } }) =>
    searchWiki(db, wikiId, {
      query: q,
      underId: under_id && (await resolveNodeId(db, wikiId, under_id)),
      limit,
    }),
  ),
  wikiRoute(endpoints.listQueries, "keep_queries", ({ db, access }) => listQueries(db, access)),
  wikiRoute(endpoints.saveQuery, "keep_queries", async ({ db, access, input }) => {
    await saveQuery(db, access, input.text);
    return {};
  }),
  wikiRoute(endpoints.clearQueries, "keep_queries", async ({ db, access }) => {
    await clearQueries(db, access);
    return {};
  }),
];
