import { isUnspaced } from "@aiwiki/protocol/matching/words";
import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { inWiki } from "../../database/node-fragments";
import { wikiKey } from "./lexemes";
import { otherNumbersOf } from "./plurals";

const MAX_RELATIVES = 40;

/**
 * Whether a wiki's vocabulary keeps the word. It holds every such word that was ever written
 * there, deleted or not, so nothing from it is shown before the index confirms it.
 */
export function isVocabulary(word: string): boolean {
  return /^[a-z]{3,30}$/.test(word) || (/^[\p{L}\p{M}]{3,30}$/u.test(word) && !isUnspaced(word));
}

/** For each word, the others in the wiki that are its plural or singular, or share a stem with it. */
export async function findRelatives(
  db: Database,
  wikiId: string,
  words: readonly string[],
): Promise<Map<string, string[]>> {
  const sought = [...new Set(words)].filter(isVocabulary);
  if (sought.length === 0) return new Map();
  const numbers = sought.map((word) => otherNumbersOf(word).join(" "));
  const rows = await rowsOf(
    db,
    sql<{ sought: string; relatives: string[] }>`
      select sought, array(
        select number from string_to_table(numbers, ' ') number
        where exists (select from search_words where wiki_id = ${wikiId} and word = number offset 0)
        union (
          select word from search_words
          where stems && search_stems(${wikiKey(wikiId)}, sought) and word <> sought and ${inWiki(wikiId)}
          order by length(word), word limit ${MAX_RELATIVES})) as relatives
      from unnest(${sought}::text[], ${numbers}::text[]) given (sought, numbers)`,
  );
  return new Map(rows.map((row) => [row.sought, row.relatives]));
}

/** Forgets the words that no live node holds any more. Hold the wiki's lock. */
export async function dropUnusedWords(db: Database, wikiId: string): Promise<void> {
  await sql`
    delete from search_words where ${inWiki(wikiId)} and ctid = any(array(
      select (select ctid from search_words where wiki_id = ${wikiId} and word = unused.word) from (
        select word from search_words where wiki_id = ${wikiId}
        except
        select substr(unnest(tsvector_to_array(words)), ${sql.lit(wikiKey(wikiId).length + 1)})
        from search_nodes where wiki_id = ${wikiId}) unused))`.execute(db);
}
