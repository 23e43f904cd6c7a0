import { type Kysely, sql } from "kysely";

const STATEMENTS = [
  // Ranking reads a vector for each match, so vectors stay uncompressed, and inline up to a page.
  `create table search_nodes (
    wiki_id uuid not null,
    node_id uuid not null,
    length integer not null,
    title_length integer not null,
    title_key text not null,
    title_words tsvector not null,
    words tsvector not null,
    later_words tsvector[] not null,
    primary key (wiki_id, node_id)) with (toast_tuple_target = 8160)`,
  `alter table search_nodes alter words set storage external`,
  `create index search_nodes_titles on search_nodes using gin (title_words) with (fastupdate = off)`,
  // A short pending list halves the cost of a write. Emptying the default one stalls a writer.
  `create index search_nodes_words on search_nodes using gin (words)
    with (fastupdate = on, gin_pending_list_limit = 128)`,
  // One node in 32, by which common words are counted. `strip` ties a query to this index.
  `create index search_nodes_sample on search_nodes using gin (strip(words)) with (fastupdate = off)
    where get_byte(uuid_send(node_id), 15) < 8`,

  `create table search_totals (wiki_id uuid primary key, nodes integer not null, length bigint not null)`,

  `create table search_words (
    wiki_id uuid not null,
    word text collate "C" not null,
    stems text[] collate "C" not null,
    primary key (wiki_id, word))`,
  `create index search_words_stems on search_words using gin (stems) with (fastupdate = off)`,

  // The built-in dictionaries give no stem for their stop words, among them "estado".
  ...["english", "spanish", "portuguese"].map(
    (language) =>
      `create text search dictionary search_${language} (template = snowball, language = ${language})`,
  ),

  // Words arrive without accents, so those that the stemmers look for in a suffix are put back.
  // A word is not its own Spanish or Portuguese stem: that would relate "plan" to "plane".
  `create function search_stems(wiki_key text, word text) returns text[]
  language plpgsql stable parallel safe as $$
  declare
    spanish text := word;
    portuguese text := word;
  begin
    if word !~ '^[a-z]{3,30}$' then return '{}'; end if;
    if word ~ '(ion|ia[sn]?|iamos|io|ao|oes|[ai]vel|[ae]ncias?)$' then
      spanish := regexp_replace(word, 'cion$', 'ción');
      spanish := regexp_replace(spanish, 'i(a[sn]?|amos)$', 'í\\1');
      spanish := regexp_replace(spanish, 'io$', 'ió');
      portuguese := regexp_replace(word, 'c(ao|oes)$', 'ção');
      portuguese := regexp_replace(portuguese, 'a(vel)$', 'á\\1');
      portuguese := regexp_replace(portuguese, 'i(vel)$', 'í\\1');
      portuguese := regexp_replace(portuguese, 'encias?$', 'ência');
      portuguese := regexp_replace(portuguese, 'ancias?$', 'ância');
    end if;
    return array_remove(array[
      wiki_key || 'e' || (ts_lexize('search_english', word))[1],
      wiki_key || 's' || nullif((ts_lexize('search_spanish', spanish))[1], word),
      wiki_key || 'p' || nullif((ts_lexize('search_portuguese', portuguese))[1], word)], null);
  end $$`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
