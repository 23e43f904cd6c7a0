import { querySchema } from "@aiwiki/protocol/search";
import { addressOf } from "../http/context";
import { searchPublicWiki } from "../../features/publishing/reading";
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
    query === undefined ? null : await searchPublicWiki(visit, query, addressOf(request));
  const page = <SearchPage setting={setting} wiki={wiki} query={query ?? typed} found={found} />;
  send(request, response.status(found || typed === "" ? 200 : 400), preparePage(page));
}
