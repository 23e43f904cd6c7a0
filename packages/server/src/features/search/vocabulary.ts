import { isUnspaced } from "@aiwiki/protocol/matching/words";
import { type RawBuilder, sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { inWiki } from "../../database/node-fragments";
import { otherTensesOf } from "./irregular-verbs";
import { wikiKey } from "./lexemes";
import { otherNumbersOf } from "./plurals";

const MAX_RELATIVES = 40;

/** A word's kin in one wiki. */
export interface Kin {
  /** Its plural or singular, its other tenses, and the words that share a stem with it. */
  relatives: string[];
  /** Longer words that end or start with it. */
  compounds: string[];
}

/**
 * Whether a wiki's vocabulary keeps the word. It holds every such word that was ever written
 * there, deleted or not, so nothing from it is shown before the index confirms it.
 */
export function isVocabulary(word: string): boolean {
  return /^[a-z]{3,30}$/.test(word) || (/^[\p{L}\p{M}]{3,30}$/u.test(word) && !isUnspaced(word));
}

/**
 * The compounds of the column `sought`, whose other forms are in `forms`. Short words are inside many
 * others by chance, so they need more beside them: "sub|folder" and "kranken|haus", but not "sup|port".
 */
function compounds(wikiId: string): RawBuilder<string[]> {
  const lastLetter = sql`chr(1114111)`;
  return sql`array(
    select word from string_to_table(sought || ' ' || forms, ' ') form, lateral (
      select word from search_words
      where length(form) >= 4 and wiki_id = ${wikiId} and length(word) >= 8
        and reverse(word) between reverse(form) and reverse(form) || ${lastLetter}
        and length(word) - length(form) >= case when least(length(form), length(sought)) > 4 then 3 else 6 end
      order by reverse(word) limit ${MAX_RELATIVES}) endings
    union all (
      select word from search_words
      where length(sought) >= 6 and wiki_id = ${wikiId}
        and word between sought and sought || ${lastLetter} and length(word) - length(sought) >= 5
      order by word limit ${MAX_RELATIVES}))`;
}

export async function findKin(
  db: Database,
  wikiId: string,
  words: readonly string[],
): Promise<Map<string, Kin>> {
  const sought = [...new Set(words)].filter(
    (word) => isVocabulary(word) || otherTensesOf(word).length > 0,
  );
  if (sought.length === 0) return new Map();
  const forms = sought.map((word) => [...otherNumbersOf(word), ...otherTensesOf(word)].join(" "));
  const rows = await rowsOf(
    db,
    sql<Kin & { sought: string }>`
      select sought, ${compounds(wikiId)} as compounds, array(
        select form from string_to_table(forms, ' ') form
        where exists (select from search_words where wiki_id = ${wikiId} and word = form offset 0)
        union (
          select word from search_words
          where stems && search_stems(${wikiKey(wikiId)}, sought) and word <> sought and ${inWiki(wikiId)}
          order by length(word), word limit ${MAX_RELATIVES})) as relatives
      from unnest(${sought}::text[], ${forms}::text[]) given (sought, forms)`,
  );
  return new Map(rows.map((row) => [row.sought, row]));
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
