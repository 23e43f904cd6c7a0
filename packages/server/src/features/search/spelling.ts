import { highlightsOf } from "@aiwiki/protocol/matching/hits";
import type { SearchHit, SearchResults } from "@aiwiki/protocol/search";
import { foldText } from "@aiwiki/protocol/text";
import editDistance from "damerau-levenshtein";
import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { lexeme, wikiKey } from "./lexemes";
import { isSentence, type QueryWord } from "./query";
import { isStopWordAnywhere } from "./stop-words";
import { countMatches, type Term } from "./terms";
import { isVocabulary } from "./vocabulary";

const SHORTEST_CORRECTED = 4;
const SHORTEST_WITH_TWO_SLIPS = 8;
/** A shorter word is one slip from many others, and is more often just missing from the wiki. */
const SHORTEST_SURELY_MISSPELT = 6;
const MAX_CORRECTED_WORDS = 4;
const MAX_CANDIDATES = 30;
const ALPHABET = "abcdefghijklmnopqrstuvwxyz";

/** What one slip in the first two letters could have been meant as. */
function earlySlips(word: string): string[] {
  const letters = Array.from(word);
  const alphabet = [...new Set(ALPHABET + word)];
  return [0, 1].flatMap((at) => {
    const [first = "", second = ""] = letters.slice(at);
    const head = letters.slice(0, at).join("");
    const tail = letters.slice(at + 2).join("");
    const middles = alphabet.flatMap((letter) => [letter + second, letter + first + second]);
    return [second, second + first, ...middles].map((middle) => head + middle + tail);
  });
}

/** The nearest word that a live node holds; of several as near, the most used. */
async function nearestWord(db: Database, wikiId: string, word: string): Promise<string | null> {
  const slips = word.length < SHORTEST_WITH_TWO_SLIPS ? 1 : 2;
  const start = Array.from(word).slice(0, 2).join("");
  const similar = await rowsOf(
    db,
    sql<{ word: string }>`
      select word from search_words
      where wiki_id = ${wikiId} and word between ${start} and ${`${start}\u{10FFFF}`}
        and abs(length(word) - length(${word})) <= ${slips}
        and length(translate(word, ${word}, '')) <= ${slips}
      union
      select meant from unnest(${earlySlips(word)}::text[]) meant
      where exists (select from search_words where wiki_id = ${wikiId} and word = meant offset 0)`,
  );
  const near = similar
    .filter((row) => !isStopWordAnywhere(row.word))
    .map((row) => ({ word: row.word, distance: editDistance(word, row.word).steps }))
    .filter(({ distance }) => distance <= slips)
    .sort((a, b) => a.distance - b.distance || a.word.localeCompare(b.word))
    .slice(0, MAX_CANDIDATES);
  if (near.length === 0) return null;
  const queries = near.map((candidate) => lexeme(wikiKey(wikiId), candidate.word));
  const { matches } = await countMatches(db, wikiId, queries);
  const [best] = near
    .map((candidate, index) => ({ ...candidate, matches: matches[index] ?? 0 }))
    .filter((candidate) => candidate.matches > 0)
    .sort((a, b) => a.distance - b.distance || b.matches - a.matches);
  return best?.word ?? null;
}

/**
 * Replaces the words that no node holds: an identifier by its parts, another by its nearest
 * spelling. Null where that changes nothing.
 */
export async function respell(
  db: Database,
  wikiId: string,
  terms: readonly Term[],
): Promise<QueryWord[] | null> {
  const unknown = terms.filter(({ matches, phrase }) => matches === 0 && phrase === null);
  const misspelt = unknown
    .filter(({ text, parts }) => parts.length === 0 && text.length >= SHORTEST_CORRECTED)
    .filter(({ text, isStopWord }) => !isStopWord && isVocabulary(text))
    .slice(0, MAX_CORRECTED_WORDS);
  const corrections = new Map<string, string>();
  for (const { text } of misspelt) {
    const nearest = await nearestWord(db, wikiId, text);
    if (nearest !== null) corrections.set(text, nearest);
  }
  if (corrections.size === 0 && unknown.every(({ parts }) => parts.length === 0)) return null;
  const isQuestionWithLeads =
    isSentence(terms) && terms.some(({ isStopWord, matches }) => !isStopWord && matches > 0);
  return terms.flatMap((term): QueryWord[] => {
    if (!unknown.includes(term)) return [term];
    const correction = corrections.get(term.text);
    if (correction) {
      const isOptional = isQuestionWithLeads && term.text.length < SHORTEST_SURELY_MISSPELT;
      return [{ ...term, text: correction, isPrefix: false, isGuess: true, isOptional }];
    }
    if (term.parts.length === 0) return [term];
    const last = term.parts.length - 1;
    return term.parts.map((text, at) => ({
      ...term,
      text,
      isPrefix: term.isPrefix && at === last,
    }));
  });
}

/** The corrections that bear on these hits, with the accents that they have there. */
export function correctionsIn(
  terms: readonly Term[],
  hits: readonly SearchHit[],
): SearchResults["corrections"] {
  const guesses = new Map(
    terms.filter(({ isGuess }) => isGuess).map((term) => [term.written, term]),
  );
  return [...guesses].flatMap(([from, { text, isOptional }]) => {
    const shown = hits.flatMap(highlightsOf).find((each) => foldText(each) === text);
    if (hits.length === 0 || (isOptional && shown === undefined)) return [];
    return [{ from, to: (shown ?? text).normalize("NFC").toLowerCase() }];
  });
}
