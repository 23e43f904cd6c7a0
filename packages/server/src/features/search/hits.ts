import { rangesOf } from "@aiwiki/protocol/matching/matches";
import type { SearchHit } from "@aiwiki/protocol/search";
import { sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import { createBreather } from "../../support/breather";
import { type Database, rowsOf } from "../../database/connect";
import { nodeAt, pathTo } from "../../database/node-fragments";
import { possibleTargets, readLinkTitles } from "../links/link-targets";
import { defineJob } from "../../support/workers/jobs";
import { bodyText } from "./body-text";
import { marksIn } from "./marks";
import type { Candidate } from "./ranking";
import { snippetOf } from "./snippet";
import type { Term } from "./terms";

type HitRow = Pick<SearchHit, "id" | "title" | "version" | "path"> & { body_md: string };

const snippetJob = defineJob(
  "cut a snippet",
  (body: string, linkTitles: ReadonlyMap<string, string>, terms: readonly Term[], length: number) =>
    snippetOf(bodyText(body, linkTitles), terms, length),
  (body) => body.length,
  { isForReader: true },
);

/** The ranked nodes as results, leaving out any that were deleted since they were ranked. */
export async function readHits(
  db: Database,
  reader: Reader,
  ranked: readonly Candidate[],
  terms: readonly Term[],
  snippetLength: number,
): Promise<SearchHit[]> {
  const wikiId = permittedWikiId(reader, "read");
  if (ranked.length === 0) return [];
  const rows = await rowsOf(
    db,
    sql<HitRow>`
      select n.id, n.title, n.version, n.body_md, ${pathTo(wikiId, "n.parent_id")} as path
      from unnest(${ranked.map(({ id }) => id)}::uuid[]) given (id), ${nodeAt(wikiId, "given.id")} n
      where n.deleted_at is null`,
  );
  const targets = possibleTargets(rows.map(({ body_md }) => body_md));
  const linkTitles = new Map(Object.entries(await readLinkTitles(db, reader, targets)));
  const breathe = createBreather();
  const hits: SearchHit[] = [];
  for (const { id, in_title, is_whole } of ranked) {
    const row = rows.find((each) => each.id === id);
    if (!row) continue;
    const { body_md, ...node } = row;
    hits.push({
      ...node,
      match: in_title ? "title" : "body",
      partial: !is_whole,
      title_ranges: rangesOf(marksIn(node.title, terms)),
      snippet: await snippetJob(body_md, linkTitles, terms, snippetLength),
    });
    await breathe();
  }
  return hits;
}
