import type { SearchHit } from "@aiwiki/protocol/search";
import { sql } from "kysely";
import { createBreather } from "../breather";
import { type Database, rowsOf } from "../database/connect";
import { pathTo } from "../tree/fragments";
import { bodyText } from "./body-text";
import type { Candidate } from "./ranking";
import { matchRanges, snippetOf } from "./snippet";
import type { Term } from "./terms";

interface HitRow extends Pick<SearchHit, "id" | "title" | "version" | "path"> {
  body_md: string;
  link_titles: [id: string, title: string][] | null;
}

/** The ranked nodes as results, leaving out any that were deleted since they were ranked. */
export async function readHits(
  db: Database,
  wikiId: string,
  ranked: readonly Candidate[],
  terms: readonly Term[],
  snippetLength: (rank: number) => number,
): Promise<SearchHit[]> {
  if (ranked.length === 0) return [];
  const rows = await rowsOf(
    db,
    sql<HitRow>`
      select n.id, n.title, n.version, n.body_md, ${pathTo("n.parent_id")} as path, (
        select json_agg(json_build_array(target.id, target.title))
        from links, lateral (select * from nodes where id = target_node_id offset 0) target
        where source_node_id = n.id and target.wiki_id = n.wiki_id and target.deleted_at is null
      ) as link_titles
      from unnest(${ranked.map(({ id }) => id)}::uuid[]) given (id),
        lateral (select * from nodes where id = given.id offset 0) n
      where n.wiki_id = ${wikiId} and n.deleted_at is null`,
  );
  const breathe = createBreather();
  const hits: SearchHit[] = [];
  for (const { id, in_title, is_whole } of ranked) {
    const row = rows.find((each) => each.id === id);
    if (!row) continue;
    const { body_md, link_titles, ...node } = row;
    const text = bodyText(body_md, new Map(link_titles));
    hits.push({
      ...node,
      match: in_title ? "title" : "body",
      partial: !is_whole,
      title_ranges: matchRanges(node.title, terms),
      snippet: snippetOf(text, terms, snippetLength(hits.length)),
    });
    await breathe();
  }
  return hits;
}
