import { isUnspaced } from "@aiwiki/protocol/matching/words";
import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { inWiki } from "../../database/node-fragments";
import { anyOf, lexeme, wikiKey } from "./lexemes";
import type { QueryWord } from "./query";
import { findRelatives } from "./vocabulary";

/** A query's word, with what the wiki holds of it. */
export interface Term extends QueryWord {
  relatives: ReadonlySet<string>;
  /** A tsquery for all that matches it. */
  query: string;
  /** The same, but for the completions of one or two letters, which say little about a node. */
  core: string;
  /** How many nodes match `core`: exact where they are few, else an estimate. */
  matches: number;
  /** BM25's inverse document frequency. */
  rarity: number;
}

export interface WeighedQuery {
  terms: Term[];
  averageLength: number;
}

/** The nodes of the index `search_nodes_sample`, and how many matches there give an estimate. */
const SAMPLE = { holds: sql`get_byte(uuid_send(node_id), 15) < 8`, oneIn: 32, enough: 10 };
const SHORTEST_TELLING_PREFIX = 3;

/** How much an occurrence counts, beside one of the word as it was typed. */
const RELATIVE = 0.7;
const COMPLETION = 0.4;
const LOOSE_COMPLETION = 0.02;

/** From 1 for the term's own word, to 0 for a word that does not match it. */
export function closeness(term: Term, word: string): number {
  if (word === term.text) return 1;
  if (term.relatives.has(word)) return RELATIVE;
  if (!term.isPrefix || !word.startsWith(term.text)) return 0;
  return term.core === term.query ? COMPLETION : LOOSE_COMPLETION;
}

/** The terms that a whole match holds, each once. */
export function requiredTerms(terms: readonly Term[]): Term[] {
  const required = terms.filter(({ isOptional }) => !isOptional);
  return [...new Map(required.map((term) => [term.text, term])).values()];
}

interface Counts {
  nodes: number;
  length: number;
  matches: number[];
}

/** The wiki's size, and how many of its nodes match each tsquery. */
export async function countMatches(
  db: Database,
  wikiId: string,
  queries: readonly string[],
): Promise<Counts> {
  const [counts] = await rowsOf(
    db,
    sql<Counts>`
      select nodes, length, array(
        select case when sample.count >= ${SAMPLE.enough} then sample.count * ${SAMPLE.oneIn} else (
          select count(*) from search_nodes where words @@ query and ${inWiki(wikiId)}
        ) end::integer
        from unnest(${queries}::tsquery[]) with ordinality given (query, place), lateral (
          select count(*) from search_nodes
          where strip(words) @@ query and ${SAMPLE.holds} and ${inWiki(wikiId)}) sample
        order by place) as matches
      from search_totals where wiki_id = ${wikiId}`,
  );
  return counts ?? { nodes: 0, length: 0, matches: [] };
}

function queriesFor(
  key: string,
  { text, isPrefix }: QueryWord,
  relatives: readonly string[],
): Pick<Term, "query" | "core"> {
  const forms = anyOf([text, ...relatives].map((form) => lexeme(key, form)));
  if (!isPrefix) return { query: forms, core: forms };
  const others = relatives.filter((form) => !form.startsWith(text));
  const query = anyOf([`${lexeme(key, text)}:*`, ...others.map((form) => lexeme(key, form))]);
  const isTelling = text.length >= SHORTEST_TELLING_PREFIX || isUnspaced(text);
  return { query, core: isTelling ? query : forms };
}

/** Finds each word's other forms in the wiki, and how rare it is there. */
export async function weighWords(
  db: Database,
  wikiId: string,
  words: readonly QueryWord[],
): Promise<WeighedQuery> {
  const inflected = words.filter(({ isStopWord }) => !isStopWord).map(({ text }) => text);
  const relativesOf = await findRelatives(db, wikiId, inflected);
  const expanded = words.map((word) => {
    const relatives = relativesOf.get(word.text) ?? [];
    return { ...word, ...queriesFor(wikiKey(wikiId), word, relatives), relatives };
  });
  const counted = [...new Set(expanded.filter((term) => !term.isOptional).map(({ core }) => core))];
  const { nodes, length, ...counts } = await countMatches(db, wikiId, counted);
  const terms = expanded.map((term) => {
    // An optional word is a stop word, and taken to be in half of the nodes.
    const matches = Math.min(nodes, counts.matches[counted.indexOf(term.core)] ?? nodes / 2);
    const rarity = Math.log(1 + (nodes - matches + 0.5) / (matches + 0.5));
    return { ...term, relatives: new Set(term.relatives), matches, rarity };
  });
  return { terms, averageLength: Math.max(1, length / Math.max(1, nodes)) };
}
