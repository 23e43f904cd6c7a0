import { findAttachments, possibleAttachments } from "@aiwiki/protocol/markdown/attachments";
import type { Block } from "@aiwiki/protocol/presentation/model";
import { allParts } from "@aiwiki/protocol/presentation/parts";
import { presentBody } from "@aiwiki/protocol/presentation/present";
import { type RawBuilder, sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { inWiki } from "../../database/node-fragments";
import { defineJob } from "../../support/workers/jobs";

/** By id. */
export type FileNames = ReadonlyMap<string, string>;

export interface UsingNode {
  id: string;
  /** The ids of the files that its body draws or links. */
  files: readonly string[];
}

/** Read from what is drawn, so that no file counts as used, and so as public, unless a reader sees it. */
export function filesShownIn(blocks: readonly Block[]): string[] {
  const ids = allParts(blocks).flatMap((part) => {
    if (part.kind === "image") return part.fileId ?? [];
    return part.kind === "link" && part.destination.kind === "file" ? part.destination.id : [];
  });
  return [...new Set(ids)];
}

function mayNameFiles(body: string): boolean {
  return body.includes("attachment:");
}

function parsingCost(body: string): number {
  return mayNameFiles(body) ? body.length : 0;
}

export const findFilesJob = defineJob(
  "find files",
  (body: string): string[] =>
    mayNameFiles(body)
      ? filesShownIn(presentBody(body, { level: 1, origin: "", audience: "public" }))
      : [],
  parsingCost,
);

/** With their places in the source. */
export const findAttachmentsJob = defineJob("place files", findAttachments, parsingCost);

/** The names of the files that these texts may show. One that is not among them is missing. */
export async function readFileNames(
  db: Database,
  wikiId: string,
  texts: readonly string[],
): Promise<FileNames> {
  const ids = [...new Set(texts.flatMap(possibleAttachments))];
  if (ids.length === 0) return new Map();
  const rows = await rowsOf(
    db,
    sql<{ id: string; name: string }>`
    select f.* from unnest(${ids}::text[]) as wanted (id),
      lateral (select id, name from files where wiki_id = ${wikiId} and id = wanted.id offset 0) f`,
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
}

export async function missingFilesIn(
  db: Database,
  wikiId: string,
  text: string,
): Promise<string[]> {
  const names = await readFileNames(db, wikiId, [text]);
  const isMissing = (id: string): boolean => !names.has(id);
  // Only a parse tells a missing file from an example in code.
  return possibleAttachments(text).some(isMissing)
    ? (await findFilesJob(text)).filter(isMissing)
    : [];
}

/** Parts of a `with` that make these the nodes' only uses, and leave alone those that stay. */
export function replaceFileUses(wikiId: string, nodes: readonly UsingNode[]): RawBuilder<unknown> {
  return sql`
    file_use as (
      select * from unnest(${nodes.flatMap(({ id, files }) => files.map(() => id))}::uuid[],
        ${nodes.flatMap(({ files }) => files)}::text[]) as pair (node_id, file_id)),
    unused as (
      delete from file_uses where ${inWiki(wikiId)} and ctid = any(array(
        select old.ctid from unnest(${nodes.map(({ id }) => id)}::uuid[]) as source (id), lateral (
          select ctid, node_id, file_id from file_uses
          where wiki_id = ${wikiId} and node_id = source.id order by file_id offset 0) old
        where (node_id, file_id) not in (select * from file_use)))),
    used as (insert into file_uses select ${wikiId}, * from file_use on conflict do nothing)`;
}
