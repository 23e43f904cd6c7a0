import { isUnspaced } from "@aiwiki/protocol/matching/words";
import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { inWiki } from "../../database/node-fragments";
import { anyOf, lexeme, wikiKey } from "./lexemes";
import type { QueryWord } from "./query";
import { findKin, type Kin } from "./vocabulary";

/** A query's word, with what the wiki holds of it. */
export interface Term extends QueryWord {
  relatives: ReadonlySet<string>;
  compounds: ReadonlySet<string>;
  /** A tsquery for all that matches it. */
  broad: string;
  /** The same, but for its compounds, unless the wiki holds it only in those. */
  query: string;
  /** The same again, but for the completions of one or two letters, which say little about a node. */
  core: string;
  /** How many nodes match `core`: exact where they are few, else an estimate. */
  matches: number;
  rarity: number;
}

export interface WeighedQuery {
  terms: Term[];
  averageLength: number;
}

/** The nodes of the index `search_nodes_sample`, and how many matches there give an estimate. */
export const SAMPLE = { holds: sql`get_byte(uuid_send(node_id), 15) < 8`, oneIn: 32, enough: 10 };
const SHORTEST_TELLING_PREFIX = 3;

/** How much an occurrence counts, beside one of the word as it was typed. */
const RELATIVE = 0.7;
const COMPLETION = 0.4;
const COMPOUND = 0.2;
const LOOSE_COMPLETION = 0.02;

/** From 1 for the term's own word, to 0 for a word that does not match it. */
export function closeness(term: Term, word: string): number {
  if (word === term.text) return 1;
  if (term.relatives.has(word)) return RELATIVE;
  if (!term.isPrefix || !word.startsWith(term.text))
    return word.length > term.text.length && term.compounds.has(word) ? COMPOUND : 0;
  return term.core === term.query ? COMPLETION : LOOSE_COMPLETION;
}

/** Whether an occurrence of this closeness is only a part of a compound. */
export function isInCompound(value: number): boolean {
  return value === COMPOUND;
}

/** BM25's inverse document frequency, of a word that is in `matches` of `all` texts. */
export function rarityOf(matches: number, all: number): number {
  return Math.log(1 + (all - matches + 0.5) / (matches + 0.5));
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
  { relatives, compounds }: Kin,
): Pick<Term, "broad" | "query" | "core"> {
  function withForms(forms: readonly string[], asPrefix: boolean): string {
    const others = forms.filter((form) => !asPrefix || !form.startsWith(text));
    return anyOf([
      lexeme(key, text) + (asPrefix ? ":*" : ""),
      ...others.map((form) => lexeme(key, form)),
    ]);
  }
  const isTelling = text.length >= SHORTEST_TELLING_PREFIX || isUnspaced(text);
  return {
    broad: withForms([...relatives, ...compounds], isPrefix),
    query: withForms(relatives, isPrefix),
    core: withForms(relatives, isPrefix && isTelling),
  };
}

type Unweighed = Omit<Term, "matches" | "rarity">;

async function weigh(
  db: Database,
  wikiId: string,
  words: readonly Unweighed[],
): Promise<WeighedQuery> {
  const counted = [...new Set(words.filter((term) => !term.isOptional).map(({ core }) => core))];
  const { nodes, length, ...counts } = await countMatches(db, wikiId, counted);
  const terms = words.map((term) => {
    // An optional word counts as a stop word does, which is taken to be in half of the nodes.
    const matches = Math.min(nodes, counts.matches[counted.indexOf(term.core)] ?? nodes / 2);
    return { ...term, matches, rarity: rarityOf(matches, nodes) };
  });
  return { terms, averageLength: Math.max(1, length / Math.max(1, nodes)) };
}

function isOnlyInCompounds({ matches, compounds }: Term): boolean {
  return matches === 0 && compounds.size > 0;
}

/** Finds each word's other forms in the wiki, and how rare it is there. */
export async function weighWords(
  db: Database,
  wikiId: string,
  words: readonly QueryWord[],
): Promise<WeighedQuery> {
  const inflected = words.filter(({ isStopWord }) => !isStopWord).map(({ text }) => text);
  const kinOf = await findKin(db, wikiId, inflected);
  const expanded = words.map((word) => {
    const kin = kinOf.get(word.text) ?? { relatives: [], compounds: [] };
    const forms = { relatives: new Set(kin.relatives), compounds: new Set(kin.compounds) };
    return { ...word, ...forms, ...queriesFor(wikiKey(wikiId), word, kin) };
  });
  const weighed = await weigh(db, wikiId, expanded);
  if (!weighed.terms.some(isOnlyInCompounds)) return weighed;
  const widened = weighed.terms.map((term) =>
    isOnlyInCompounds(term) ? { ...term, query: term.broad, core: term.broad } : term,
  );
  return weigh(db, wikiId, widened);
}
