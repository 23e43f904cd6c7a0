import type { SearchHit, SearchResults } from "@aiwiki/protocol/search";
import { firstCharacters } from "@aiwiki/protocol/text";
import { sql } from "kysely";
import { type Database, rowsOf } from "../database/connect";
import { wordsOf } from "./words";

export interface SearchRequest {
  query: string;
  /** The full id of a live node: only it and the nodes below it are searched. */
  underId?: string | undefined;
  limit: number;
}

type Row = Pick<SearchHit, "id" | "title" | "version" | "path" | "match"> & { body_md: string };

export async function searchWiki(
  db: Database,
  wikiId: string,
  { query, underId, limit }: SearchRequest,
): Promise<SearchResults> {
  const words = wordsOf(query);
  if (words.length === 0) return { results: [], corrections: [] };
  const inTitle = words.map((word) => `${word}:*A`).join(" & ");
  const anywhere = words.map((word) => `${word}:*`).join(" & ");
  const rows = await rowsOf(
    db,
    sql<Row>`
      select n.id, n.title, n.version, n.body_md, above.path,
        case when d.words @@ ${inTitle}::tsquery then 'title' else 'body' end as match
      from search_documents d join nodes n on n.id = d.node_id,
      lateral (
        with recursive up as (
          select id, parent_id, title, 0 as height from nodes where id = n.parent_id
          union all
          select p.id, p.parent_id, p.title, height + 1 from up join nodes p on p.id = up.parent_id)
        select coalesce(json_agg(json_build_object('id', id, 'title', title) order by height desc), '[]') as path,
          array_agg(id) as ids
        from up) above
      where d.wiki_id = ${wikiId} and d.words @@ ${anywhere}::tsquery
        and (${underId ?? null}::uuid is null or ${underId ?? null} = any(above.ids || n.id))
      order by match desc, n.id limit ${limit}`,
  );
  const results = rows.map(({ body_md, ...hit }) => ({
    ...hit,
    partial: false,
    title_ranges: [],
    snippet: { text: firstCharacters(body_md, 160), ranges: [] },
  }));
  return { results, corrections: [] };
}
