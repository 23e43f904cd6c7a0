import { type RawBuilder, sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { inWiki } from "../../database/node-fragments";
import { type Filters, passes } from "./filters";
import { allOf, anyOf, lexeme, wikiKey } from "./lexemes";
import { holdsPhrases, inOrder, type Phrase } from "./phrases";
import {
  BM25,
  type Candidate,
  type Found,
  IN_ORDER_WEIGHT,
  partialIfScattered,
  PASSAGE_SHARE,
} from "./ranking";
import { bestInScope, type Scope } from "./scope";
import { requiredTerms, type Term, type WeighedQuery } from "./terms";

/** A query, ready to be put to the index. */
export interface Search extends WeighedQuery {
  wikiId: string;
  phrases: Phrase[];
  /** A node that has their words in another order is only a partial match. */
  figures: Phrase[];
  titleKey: string;
  scope: Scope;
  filters: Filters;
  limit: number;
}

/** What a node must hold. */
export interface Criteria {
  /** A tsquery. */
  query: string;
  phrases: Phrase[];
}

// Each count of terms makes a statement of its own to prepare.
const MAX_SCORED_TERMS = 10;
// What ts_rank gives for one occurrence with weight B.
const ONE_IN_BODY = (0.75 * 6) / Math.PI ** 2;

/** How many nodes beyond the limit get a closer look. */
export const RUNNERS_UP = 25;

/**
 * About how often a node holds a term. For n occurrences of a lexeme, ts_rank gives 1 + 1/4 + … +
 * 1/n², averaged over the tsquery's lexemes; a power of that stands in for n.
 */
function roughCount(key: string, { text, core }: Term): RawBuilder<number> {
  function rankOf(query: string): RawBuilder<number> {
    const scale = query.split("|").length / ONE_IN_BODY;
    return sql`(ts_rank('{0,0,0.75,1}', words, ${query}::tsquery) * ${scale}::float8)`;
  }
  return sql`0.6 * ${rankOf(core)} + 0.4 * ${rankOf(lexeme(key, text))} ^ 5`;
}

/** BM25, as nearly as Postgres computes it quickly. */
function roughScore({ wikiId, terms, figures, averageLength }: Search): RawBuilder<number> {
  const { k1 } = BM25;
  // Length bears only on the whole node's share of the final score.
  const b = BM25.b * (1 - PASSAGE_SHARE);
  const damping = sql`(${k1 * (1 - b)}::float8 + ${(k1 * b) / averageLength}::float8 * length)`;
  const scores = requiredTerms(terms)
    .filter(({ matches }) => matches > 0)
    .sort((one, other) => other.rarity - one.rarity)
    .slice(0, MAX_SCORED_TERMS)
    .map((term) => {
      const count = roughCount(wikiKey(wikiId), term);
      return sql`${term.rarity * (k1 + 1)}::float8 * (1 - ${damping} / (${count} + ${damping}))`;
    });
  const bonus = IN_ORDER_WEIGHT * terms.reduce((total, { rarity }) => total + rarity, 0);
  const orders = [inOrder(wikiKey(wikiId), terms)];
  if (figures.length > 0) orders.push(allOf(figures.map((figure) => figure.inOrder)));
  const asTyped = orders.map(
    (order) => sql`(words @@ ${order}::tsquery)::integer * ${bonus}::float8`,
  );
  return sql`${sql.join([...asTyped, ...scores], sql` + `)}`;
}

export function wholeMatch({ terms, phrases, figures }: Search): Criteria {
  const query = allOf(requiredTerms(terms).map(({ broad }) => broad));
  return { query, phrases: [...phrases, ...figures] };
}

// What follows are conditions on a row of `search_nodes`.

function holds({ query, phrases }: Criteria, vector = sql`words`): RawBuilder<boolean> {
  const indexed = allOf([query, ...phrases.map(({ words }) => words)]);
  return sql`(${vector} @@ ${indexed}::tsquery and ${holdsPhrases(phrases)})`;
}

function isEligible({ wikiId, filters }: Search): RawBuilder<boolean> {
  return sql`${inWiki(wikiId)} and ${passes(wikiId, filters)}`;
}

/** `vector` picks the index. The scope is not checked. */
export function meets(
  search: Search,
  criteria: Criteria,
  vector?: RawBuilder<unknown>,
): RawBuilder<boolean> {
  return sql`${holds(criteria, vector)} and ${isEligible(search)}`;
}

function isWhole(search: Search): RawBuilder<boolean> {
  return holds(wholeMatch(search));
}

function isInTitle({ terms, phrases, figures }: Search): RawBuilder<boolean> {
  const words = requiredTerms(terms).map(({ query }) => query);
  const orders = [...phrases, ...figures].map((phrase) => phrase.inOrder);
  return sql`(title_words @@ ${allOf([...words, ...orders])}::tsquery)`;
}

/** Reads where the query's words are in the best `matches`: rows of `place`, `node_id` and `rough`. */
function shortlist<Extra>(
  db: Database,
  search: Search,
  matches: RawBuilder<Extra>,
): Promise<(Candidate & Extra)[]> {
  const { wikiId, terms, scope, limit } = search;
  const key = wikiKey(wikiId);
  const forms = terms.flatMap(({ text, relatives, compounds }) => [
    text,
    ...relatives,
    ...compounds,
  ]);
  const prefixes = terms.filter(({ isPrefix }) => isPrefix).map(({ text }) => key + text);
  const sought = sql`${forms.map((form) => key + form)}::text[] || array(
    select word from (select unnest(tsvector_to_array(words)) as word) every
    where cardinality(${prefixes}::text[]) > 0 and word ^@ any(${prefixes}::text[]))`;
  return rowsOf(
    db,
    sql<Candidate & Extra>`
      select node_id as id, best.*, length, title_length,
        title_key = ${search.titleKey} as is_exact, ${holdsPhrases(search.figures)} as has_figures,
        ${isInTitle(search)} as in_title, ${isWhole(search)} as is_whole,
        ts_filter(setweight(words, 'C', ${sought}), '{C}')::text as positions
      from (${bestInScope(wikiId, scope, matches, limit + RUNNERS_UP)}) best,
      lateral (
        select length, title_length, title_key, title_words, words, later_words from search_nodes
        where ctid = best.place and ${inWiki(wikiId)} offset 0) found`,
  );
}

/** The best nodes whose title holds the whole query: the exact title, whole words, short titles. */
export function shortlistTitles(db: Database, search: Search): Promise<Candidate[]> {
  const key = wikiKey(search.wikiId);
  const asTyped = allOf(requiredTerms(search.terms).map(({ text }) => lexeme(key, text)));
  const score = sql`(title_key = ${search.titleKey})::integer * 2 + (title_words @@ ${asTyped}::tsquery)::integer
    + 1 / (1 + title_length::float8)`;
  const matches = sql`
    select ctid as place, node_id, ${score} as rough from search_nodes
    where ${isInTitle(search)} and ${isEligible(search)}`;
  return shortlist(db, search, matches);
}

/** The best matches, and how many in the whole wiki match none of the tsqueries in `counted`. */
export async function shortlistBodies(
  db: Database,
  search: Search,
  criteria: Criteria,
  counted: readonly string[],
): Promise<{ best: Candidate[]; uncounted: number }> {
  const isCounted = sql`words @@ ${counted.length > 0 ? anyOf(counted) : null}::tsquery`;
  const matches = sql<{ uncounted: number }>`
    select place, node_id, rough, count(*) filter (where is_counted is not true) over () as uncounted from (
      select ctid as place, node_id, ${roughScore(search)} as rough, ${isCounted} as is_counted
      from search_nodes where ${meets(search, criteria)} offset 0) scored`;
  const found = await shortlist(db, search, matches);
  return {
    best: found.map((candidate) => partialIfScattered(candidate, search.terms)),
    uncounted: found[0]?.uncounted ?? 0,
  };
}

/** Sets the groups of results apart by more than any rough score. */
const GROUP_GAP = sql.lit(10_000);

/** A page of the matches that no shortlist held: by group, and within each by rough score. */
export function readBeyond(
  db: Database,
  search: Search,
  criteria: Criteria,
  shortlisted: readonly Found[],
  { offset, limit }: { offset: number; limit: number },
): Promise<Found[]> {
  const matches = sql`
    select *, (in_title::integer + is_whole::integer) * ${GROUP_GAP} + score as rough from (
      select node_id, ${isInTitle(search)} as in_title, ${isWhole(search)} as is_whole, ${roughScore(search)} as score
      from search_nodes
      where ${meets(search, criteria)} and node_id <> all(${shortlisted.map(({ id }) => id)}::uuid[]) offset 0) scored`;
  return rowsOf(
    db,
    sql<Found>`
      select node_id as id, in_title, is_whole
      from (${bestInScope(search.wikiId, search.scope, matches, offset + limit)}) best
      order by rough desc, node_id offset ${offset}`,
  );
}
