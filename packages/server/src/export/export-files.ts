import { sql } from "kysely";
import { createBreather } from "../breather";
import { type Database, rowsOf } from "../database/connect";
import { fileContent } from "./file-content";
import { type NodeRow, type PlacedNode, placeNodes } from "./file-tree";

export interface ExportedFile {
  path: string;
  content: string;
}

const FILES_PER_BATCH = 200;

/** The text that each node had at its version: its own, or the snapshot that a later edit kept. */
async function readBodies(
  db: Database,
  nodes: readonly PlacedNode[],
): Promise<Map<string, string | null>> {
  const rows = await rowsOf(
    db,
    sql<{ id: string; body: string | null }>`
      select n.id, case when n.version = wanted.version then n.body_md else (
        select snapshot_body from node_versions where node_id = n.id and version = wanted.version) end as body
      from unnest(${nodes.map(({ id }) => id)}::uuid[], ${nodes.map(({ version }) => version)}::int[])
          as wanted(id, version),
        lateral (select * from nodes where id = wanted.id offset 0) n`,
  );
  return new Map(rows.map(({ id, body }) => [id, body]));
}

/**
 * A wiki's files, in batches, as it stood at one moment. One statement fixes the tree and each
 * node's version, so no transaction stays open while a slow client downloads.
 */
export async function* exportFiles(db: Database, wikiId: string): AsyncGenerator<ExportedFile[]> {
  const nodes = await placeNodes(
    await rowsOf(
      db,
      sql<NodeRow>`select id, parent_id, title, version from nodes
        where wiki_id = ${wikiId} and deleted_at is null order by position`,
    ),
  );
  const inOrder = [...nodes.values()];
  const breathe = createBreather();
  for (let start = 0; start < inOrder.length; start += FILES_PER_BATCH) {
    const batch = inOrder.slice(start, start + FILES_PER_BATCH);
    const bodies = await readBodies(db, batch);
    const files: ExportedFile[] = [];
    for (const node of batch) {
      const body = bodies.get(node.id);
      if (typeof body !== "string") throw new Error("The wiki was deleted during its export");
      files.push({ path: `${node.path}.md`, content: fileContent(node, body, nodes) });
      await breathe();
    }
    yield files;
  }
}
