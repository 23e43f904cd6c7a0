import { setImmediate } from "node:timers/promises";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import { wikiNotFound } from "../access/authenticate";
import { createBreather } from "../../support/breather";
import { type Database, rowsOf } from "../../database/connect";
import { survivorOf } from "../../database/merge-fragments";
import { readTexts } from "../tree/versions/read-texts";
import { fileContent } from "./file-content";
import { type NodeRow, type PlacedNode, placeNodes } from "./file-tree";

export interface ExportedFile {
  path: string;
  content: string;
}

const FILES_PER_BATCH = 200;

/**
 * A wiki's files, in batches, as it stood at one moment. One statement fixes the tree and each
 * node's version, so no transaction stays open while a slow client downloads.
 */
export async function* exportFiles(db: Database, reader: Reader): AsyncGenerator<ExportedFile[]> {
  const wikiId = permittedWikiId(reader, "export");
  const rows = await rowsOf(
    db,
    sql<NodeRow & { deleted: boolean; survivor: NodeLabel | null }>`
    select id, parent_id, title, version, deleted_at is not null as deleted, ${survivorOf(wikiId, "n.merged_into")} as survivor
    from nodes n where wiki_id = ${wikiId} and (deleted_at is null or merged_into is not null) order by position`,
  );
  const nodes = await placeNodes(rows.filter(({ deleted }) => !deleted));
  // Only a wiki that has been deleted lacks a root, or a version that it had.
  if (nodes.size === 0) throw wikiNotFound();
  const inOrder = [...nodes.values()];
  for (const { id, survivor } of rows) {
    const target = survivor && nodes.get(survivor.id);
    if (target) nodes.set(id, target);
  }
  const breathe = createBreather();
  const batchAt = (start: number): PlacedNode[] => inOrder.slice(start, start + FILES_PER_BATCH);
  let reading = readTexts(db, wikiId, batchAt(0));
  for (let start = 0; start < inOrder.length; start += FILES_PER_BATCH) {
    const texts = await reading;
    // Postgres reads the next batch meanwhile. A download that is cancelled never awaits it.
    reading = readTexts(db, wikiId, batchAt(start + FILES_PER_BATCH));
    reading.catch(() => {});
    await setImmediate();
    const files: ExportedFile[] = [];
    for (const [index, node] of batchAt(start).entries()) {
      const body = texts[index]?.body_md;
      if (body === undefined) throw wikiNotFound();
      files.push({ path: `${node.path}.md`, content: await fileContent(node, body, nodes) });
      await breathe();
    }
    yield files;
  }
}
