import { rangesOf } from "@aiwiki/protocol/matching/matches";
import type { SearchHit } from "@aiwiki/protocol/search";
import { sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import { createBreather } from "../../support/breather";
import { type Database, rowsOf } from "../../database/connect";
import { nodeAt, pathTo } from "../../database/node-fragments";
import { readFileNames } from "../links/file-uses";
import { possibleTargets, readLinkTitles } from "../links/link-targets";
import type { Excerpt } from "./excerpt";
import { hitTextJob, type View } from "./hit-text";
import { marksIn } from "./marks";
import { readWritings, type TextReader } from "./period-texts";
import type { Found } from "./ranking";
import { snippetOf } from "./snippet";

export type Hit = SearchHit & { excerpt: Excerpt };

type HitRow = Pick<SearchHit, "id" | "title" | "version" | "updated_at" | "path"> & {
  body_md: string;
};

/** The nodes as results, leaving out any that were deleted since they were found. */
export async function readHits(
  db: Database,
  reader: Reader,
  nodes: readonly Found[],
  view: View,
  readTexts: TextReader | undefined,
): Promise<Hit[]> {
  const wikiId = permittedWikiId(reader, "read");
  if (nodes.length === 0) return [];
  const ids = nodes.map(({ id }) => id);
  const rows = await rowsOf(
    db,
    sql<HitRow>`
      select n.id, n.title, n.version, n.updated_at, n.body_md, ${pathTo(wikiId, "n.parent_id")} as path
      from unnest(${ids}::uuid[]) given (id), ${nodeAt(wikiId, "given.id")} n
      where n.deleted_at is null`,
  );
  const bodies = rows.map(({ body_md }) => body_md);
  const fileNames = await readFileNames(db, wikiId, bodies);
  const targets = possibleTargets(bodies);
  const linkTitles = new Map(Object.entries(await readLinkTitles(db, reader, targets)));
  const writings =
    view.period && readTexts && (await readWritings(db, wikiId, ids, view.period, readTexts));
  const breathe = createBreather();
  const hits: Hit[] = [];
  for (const { id, in_title, is_whole } of nodes) {
    const row = rows.find((each) => each.id === id);
    if (!row) continue;
    const { body_md: body, ...node } = row;
    const writing = writings?.get(id);
    const title_ranges = rangesOf(marksIn(node.title, view.terms));
    const titleMatches = title_ranges.length > 0;
    const text = await hitTextJob({ body, linkTitles, fileNames, titleMatches, writing }, view);
    hits.push({
      ...node,
      ...text,
      ...(writing && { written_at: writing.at }),
      match: in_title ? "title" : "body",
      partial: !is_whole,
      title_ranges,
      snippet: snippetOf(text.excerpt, view.snippetLength),
    });
    await breathe();
  }
  return hits;
}
