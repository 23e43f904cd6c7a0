import { LIMITS } from "@aiwiki/protocol/limits";
import { querySchema } from "@aiwiki/protocol/search";
import { addressOf } from "../http/context";
import { searchPublicWiki } from "../../features/publishing/searching";
import { readHomeTree } from "../../features/publishing/wiki-top";
import { preparePage } from "./pages/frame";
import { SearchPage } from "./pages/search-page";
import { send } from "./replies";
import type { Visit } from "./visit";

export async function showSearch(visit: Visit): Promise<void> {
  const { wiki, setting, request, response } = visit;
  const { q } = request.query;
  const typed = typeof q === "string" ? q : "";
  const query = querySchema.safeParse(typed).data;
  const found =
    query === undefined
      ? null
      : await searchPublicWiki(visit, { query, limit: LIMITS.searchResults }, addressOf(request));
  const tree = await readHomeTree(visit);
  const page = (
    <SearchPage setting={setting} wiki={wiki} tree={tree} query={query ?? typed} found={found} />
  );
  send(request, response.status(found || typed === "" ? 200 : 400), preparePage(page));
}
