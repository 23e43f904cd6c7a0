import { titleKey, wordsOf } from "@aiwiki/protocol/matching/words";
import type { Database } from "../../database/connect";
import { type Candidates, findCandidates } from "./candidates";
import { type Count, countResults } from "./count";
import type { Place } from "./cursor";
import { wikiKey } from "./lexemes";
import { phrasesOf } from "./phrases";
import { parseQuery, type QueryWord } from "./query";
import { type Found, rank } from "./ranking";
import { readBeyond, type Search } from "./shortlist";
import { respell } from "./spelling";
import { type Term, weighWords } from "./terms";

export interface RankedPage {
  nodes: Found[];
  terms: Term[];
  /** Of all pages together. */
  count: () => Promise<Count>;
}

interface Ranking extends Omit<Candidates, "candidates"> {
  search: Search;
  ranked: Found[];
}

type Range = Pick<Search, "wikiId" | "scope" | "filters">;

function asPartial({ id }: Found): Found {
  return { id, in_title: false, is_whole: false };
}

async function rankNodes(
  db: Database,
  request: Range & Pick<Search, "titleKey" | "limit">,
  words: readonly QueryWord[],
): Promise<Ranking> {
  const { wikiId } = request;
  const asTyped = await weighWords(db, wikiId, words);
  const respelt = await respell(db, wikiId, asTyped.terms);
  const search = {
    ...request,
    ...(respelt ? await weighWords(db, wikiId, respelt) : asTyped),
    phrases: phrasesOf(wikiKey(wikiId), words, "phrase"),
    figures: phrasesOf(wikiKey(wikiId), words, "figure"),
  };
  const { candidates, ...extent } = await findCandidates(db, search);
  return { search, ranked: await rank(candidates, search), ...extent };
}

/** One page of a query's results: the closely ranked nodes, then all others by their rough score. */
export async function rankPage(
  db: Database,
  range: Range,
  query: string,
  { offset, firstLimit }: Place,
  limit: number,
  reorder: (ranked: Found[], terms: Term[]) => Promise<Found[]>,
): Promise<RankedPage> {
  const words = parseQuery(query);
  if (words.length === 0) return unrankedPage({ ids: [], total: 0 });
  const request = { ...range, titleKey: titleKey(wordsOf(query)), limit: firstLimit };
  const asQuoted = await rankNodes(db, request, words);
  const lacksPhrase = asQuoted.ranked.length === 0 && words.some(({ phrase }) => phrase !== null);
  const unquoted = words.map((word) => ({ ...word, phrase: null }));
  const { search, ranked, all, total } = lacksPhrase
    ? await rankNodes(db, request, unquoted)
    : asQuoted;
  const nodes = (await reorder(ranked, search.terms)).slice(offset, offset + limit);
  if (nodes.length < limit && total !== ranked.length) {
    const page = { offset: Math.max(0, offset - ranked.length), limit: limit - nodes.length };
    const beyond = await readBeyond(db, search, all, ranked, page);
    // Without their positions, they can't be told from the scattered matches that came before.
    nodes.push(...(ranked.at(-1)?.is_whole ? beyond : beyond.map(asPartial)));
  }
  return {
    nodes: lacksPhrase ? nodes.map(asPartial) : nodes,
    terms: search.terms,
    count: async () =>
      total === null ? countResults(db, search, all, offset === 0) : { total, isEstimate: false },
  };
}

export function unrankedPage({ ids, total }: { ids: string[]; total: number }): RankedPage {
  return {
    nodes: ids.map((id) => ({ id, in_title: false, is_whole: true })),
    terms: [],
    count: async () => ({ total, isEstimate: false }),
  };
}
