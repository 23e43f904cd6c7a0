import { WikiError } from "@aiwiki/protocol/errors";
import type { SearchResults } from "@aiwiki/protocol/search";
import { permittedWikiId, type Reader } from "../access/permissions";
import type { Database } from "../../database/connect";
import { cursorAfter, type Place, placeOf } from "./cursor";
import type { Filters } from "./filters";
import { type Hit, readHits } from "./hits";
import { listNodes } from "./listing";
import type { TextReader } from "./period-texts";
import { rankPage, unrankedPage } from "./ranked-page";
import { findScope } from "./scope";
import { correctionsIn } from "./spelling";

export interface SearchRequest {
  query?: string | undefined;
  /** The full id of a live node: only it and the nodes below it are searched. */
  underId?: string | undefined;
  since?: string | undefined;
  until?: string | undefined;
  openTasks?: boolean | undefined;
  cursor?: string | undefined;
  limit: number;
  /** In characters. */
  snippetLength?: number;
}

/** The results, with what it takes to show fewer of them or shorter snippets. */
export interface Findings extends SearchResults {
  results: Hit[];
  place: Place;
}

const SNIPPET_LENGTH = 160;

function filtersOf({ query, since, until, openTasks = false }: SearchRequest): Filters {
  if (since && until && Date.parse(since) > Date.parse(until)) {
    throw new WikiError("invalid_input", "until: must not be before since.", { field: "until" });
  }
  const period =
    since || until ? { since: since ?? "-infinity", until: until ?? "infinity" } : null;
  if (query === undefined && period === null && !openTasks) {
    throw new WikiError("invalid_input", "Give a query, or one of since, until and open_tasks.");
  }
  return { period, openTasks };
}

/** The one search behind MCP, the API and the public pages. */
export async function searchWiki(
  db: Database,
  reader: Reader,
  request: SearchRequest,
  readTexts?: TextReader,
): Promise<Findings> {
  const { query, limit, snippetLength = SNIPPET_LENGTH } = request;
  const filters = filtersOf(request);
  const wikiId = permittedWikiId(reader, filters.period ? "read_history" : "read");
  const place = placeOf(request.cursor, limit);
  const range = { wikiId, filters, scope: await findScope(db, wikiId, request.underId) };
  const { nodes, terms, count } =
    query === undefined
      ? unrankedPage(await listNodes(db, range, place.offset, limit))
      : await rankPage(db, range, query, place, limit);
  const [{ total, isEstimate }, results] = await Promise.all([
    count(),
    readHits(db, reader, nodes, { ...filters, terms, snippetLength }, readTexts),
  ]);
  const hasMore = nodes.length === limit && place.offset + limit < total;
  return {
    results,
    corrections: correctionsIn(terms, results),
    total,
    total_is_estimate: isEstimate,
    next_cursor: hasMore ? cursorAfter(place, limit) : null,
    place,
  };
}

export function resultsOf({ results, place: _place, ...page }: Findings): SearchResults {
  return { ...page, results: results.map(({ excerpt: _excerpt, ...hit }) => hit) };
}
