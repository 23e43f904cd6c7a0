import { LIMITS } from "@aiwiki/protocol/limits";
import { querySchema } from "@aiwiki/protocol/search";
import { countAttempt, type RateLimit } from "../accounts/rate-limit";
import { searchWiki } from "../search/search";
import { preparePage } from "./pages/frame";
import { SearchPage } from "./pages/search-page";
import { send } from "./replies";
import { requireStillPublic, type Visit } from "./visit";

export const PUBLIC_SEARCHES: RateLimit = { what: "public searches", attempts: 60, seconds: 60 };

export async function showSearch(visit: Visit): Promise<void> {
  const { db, wiki, setting, request, response } = visit;
  const { q } = request.query;
  const typed = typeof q === "string" ? q : "";
  const query = querySchema.safeParse(typed).data;
  let found = null;
  if (query !== undefined) {
    await countAttempt(db, PUBLIC_SEARCHES, request.ip ?? "");
    found = await searchWiki(db, wiki.id, { query, limit: LIMITS.searchResults });
    await requireStillPublic(visit);
  }
  const page = <SearchPage setting={setting} wiki={wiki} query={query ?? typed} found={found} />;
  send(request, response.status(found || typed === "" ? 200 : 400), preparePage(page));
}
