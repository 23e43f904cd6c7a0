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
import type { Found } from "./ranking";
import { findScope } from "./scope";
import { correctionsIn } from "./spelling";
import type { Term } from "./terms";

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
/** Telling when a match was written takes three texts of its node. */
const MOST_DATED = 100;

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
  const hitsOf = (found: readonly Found[], terms: Term[]): Promise<Hit[]> =>
    readHits(db, reader, found, { ...filters, terms, snippetLength }, readTexts);
  /** Old pages on the subject, which the period touched elsewhere, would bury what it noted on it. */
  async function notedFirst(ranked: Found[], terms: Term[]): Promise<Found[]> {
    if (!filters.period) return ranked;
    const hits = await hitsOf(ranked.slice(0, MOST_DATED), terms);
    const noted = new Set(hits.filter((hit) => !hit.outside_period).map(({ id }) => id));
    const rankOf = ({ id, is_whole }: Found): number =>
      (is_whole ? 0 : 2) + (noted.has(id) ? 0 : 1);
    return ranked.toSorted((one, other) => rankOf(one) - rankOf(other));
  }
  const { nodes, terms, count } =
    query === undefined
      ? unrankedPage(await listNodes(db, range, place.offset, limit))
      : await rankPage(db, range, query, place, limit, notedFirst);
  const [{ total, isEstimate }, results] = await Promise.all([count(), hitsOf(nodes, terms)]);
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
