import { type RawBuilder, sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { inWiki } from "../../database/node-fragments";
import { allOf, lexeme, wikiKey } from "./lexemes";
import { holdsPhrases, inOrder, type Phrase } from "./phrases";
import { BM25, type Candidate, IN_ORDER_WEIGHT } from "./ranking";
import { bestInScope, type Scope } from "./scope";
import { requiredTerms, type Term, type WeighedQuery } from "./terms";

/** A query, ready to be put to the index. */
export interface Search extends WeighedQuery {
  wikiId: string;
  phrases: Phrase[];
  titleKey: string;
  scope: Scope;
  limit: number;
}

// Each count of terms makes a statement of its own to prepare.
const MAX_SCORED_TERMS = 10;
// What ts_rank gives for one occurrence with weight B.
const ONE_IN_BODY = (0.75 * 6) / Math.PI ** 2;

/** How many nodes beyond the limit get a closer look. */
const RUNNERS_UP = 35;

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
function roughScore({ wikiId, terms, averageLength }: Search): RawBuilder<number> {
  const { k1, b } = BM25;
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
  const asTyped = sql`(words @@ ${inOrder(wikiKey(wikiId), terms)}::tsquery)::integer * ${bonus}::float8`;
  return sql`${sql.join([asTyped, ...scores], sql` + `)}`;
}

function wholeQuery({ terms }: Search): string {
  return allOf(requiredTerms(terms).map(({ query }) => query));
}

function titleQuery(search: Search): string {
  return allOf([wholeQuery(search), ...search.phrases.map((phrase) => phrase.inOrder)]);
}

/** Scores every match in Postgres, and reads the best ones' positions of the query's words. */
function shortlist(
  db: Database,
  search: Search,
  condition: RawBuilder<boolean>,
  score: RawBuilder<number>,
): Promise<Candidate[]> {
  const { wikiId, terms, scope, limit } = search;
  const key = wikiKey(wikiId);
  const matches = sql`
    select ctid as place, node_id, ${score} as rough from search_nodes
    where ${condition} and ${inWiki(wikiId)}`;
  const forms = terms.flatMap(({ text, relatives }) => [text, ...relatives]);
  const prefixes = terms.filter(({ isPrefix }) => isPrefix).map(({ text }) => key + text);
  const sought = sql`${forms.map((form) => key + form)}::text[] || array(
    select word from unnest(tsvector_to_array(words)) word
    where cardinality(${prefixes}::text[]) > 0 and word ^@ any(${prefixes}::text[]))`;
  return rowsOf(
    db,
    sql<Candidate>`
      select node_id as id, rough, length, title_length,
        title_key = ${search.titleKey} as is_exact,
        title_words @@ ${titleQuery(search)}::tsquery as in_title,
        words @@ ${wholeQuery(search)}::tsquery as is_whole,
        ts_filter(setweight(words, 'C', ${sought}), '{C}')::text as positions
      from (${bestInScope(wikiId, scope, matches, limit + RUNNERS_UP)}) best,
      lateral (
        select length, title_length, title_key, title_words, words from search_nodes
        where ctid = best.place and ${inWiki(wikiId)} offset 0) found`,
  );
}

/** The best nodes whose title holds the whole query: the exact title, whole words, short titles. */
export function shortlistTitles(db: Database, search: Search): Promise<Candidate[]> {
  const key = wikiKey(search.wikiId);
  const asTyped = allOf(requiredTerms(search.terms).map(({ text }) => lexeme(key, text)));
  return shortlist(
    db,
    search,
    sql`title_words @@ ${titleQuery(search)}::tsquery`,
    sql`(title_key = ${search.titleKey})::integer * 2 + (title_words @@ ${asTyped}::tsquery)::integer
      + 1 / (1 + title_length::float8)`,
  );
}

/** The best nodes that match a tsquery, by default the whole query, and hold its phrases. */
export function shortlistBodies(
  db: Database,
  search: Search,
  query = wholeQuery(search),
): Promise<Candidate[]> {
  const indexed = allOf([query, ...search.phrases.map(({ words }) => words)]);
  const condition = sql<boolean>`words @@ ${indexed}::tsquery and ${holdsPhrases(search.phrases)}`;
  return shortlist(db, search, condition, roughScore(search));
}
