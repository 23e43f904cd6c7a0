import { titleKey, wordsOf } from "@aiwiki/protocol/matching/words";
import type { SearchResults } from "@aiwiki/protocol/search";
import { permittedWikiId, type Reader } from "../access/permissions";
import type { Database } from "../../database/connect";
import { findCandidates } from "./candidates";
import { readHits } from "./hits";
import { wikiKey } from "./lexemes";
import { phrasesOf } from "./phrases";
import { parseQuery, type QueryWord } from "./query";
import { type Candidate, rank } from "./ranking";
import { findScope } from "./scope";
import type { Search } from "./shortlist";
import { respell, withAccents } from "./spelling";
import { type Term, weighWords } from "./terms";

export interface SearchRequest {
  query: string;
  /** The full id of a live node: only it and the nodes below it are searched. */
  underId?: string | undefined;
  limit: number;
  /** In characters. */
  snippetLength?: number;
}

interface Ranking {
  ranked: Candidate[];
  terms: Term[];
  corrections: SearchResults["corrections"];
}

const SNIPPET_LENGTH = 160;

async function rankNodes(
  db: Database,
  request: Pick<Search, "wikiId" | "titleKey" | "scope" | "limit">,
  words: readonly QueryWord[],
): Promise<Ranking> {
  const { wikiId } = request;
  const asTyped = await weighWords(db, wikiId, words);
  const respelt = await respell(db, wikiId, asTyped.terms);
  const query = respelt ? await weighWords(db, wikiId, respelt.words) : asTyped;
  const phrases = phrasesOf(wikiKey(wikiId), words);
  const candidates = await findCandidates(db, { ...request, ...query, phrases });
  return {
    ranked: (await rank(candidates, query)).slice(0, request.limit),
    terms: query.terms,
    corrections: respelt?.corrections ?? [],
  };
}

/** The one search behind MCP, the API and the public pages. */
export async function searchWiki(
  db: Database,
  reader: Reader,
  { query, underId, limit, snippetLength = SNIPPET_LENGTH }: SearchRequest,
): Promise<SearchResults> {
  const wikiId = permittedWikiId(reader, "read");
  const words = parseQuery(query);
  if (words.length === 0) return { results: [], corrections: [] };
  const scope = await findScope(db, wikiId, underId);
  const request = { wikiId, titleKey: titleKey(wordsOf(query)), scope, limit };
  let ranking = await rankNodes(db, request, words);
  if (ranking.ranked.length === 0 && words.some(({ phrase }) => phrase !== null)) {
    const unquoted = words.map((word) => ({ ...word, phrase: null }));
    ranking = await rankNodes(db, request, unquoted);
    ranking.ranked = ranking.ranked.map((node) => ({ ...node, in_title: false, is_whole: false }));
  }
  const results = await readHits(db, reader, ranking.ranked, ranking.terms, snippetLength);
  const corrections = results.length > 0 ? ranking.corrections : [];
  return {
    results,
    corrections: corrections.map(({ from, to }) => ({ from, to: withAccents(to, results) })),
  };
}
