import { wikiNotFound } from "../access/authenticate";
import { createBreather } from "../../support/breather";
import type { Database } from "../../database/connect";
import { readTexts } from "../tree/versions/read-texts";
import { fileContent } from "./file-content";
import { layOut, type Layout, type PlacedNode } from "./layout";
import { type Exporter, type Snapshot, takeSnapshot } from "./snapshot";

/** A node's markdown file. */
export interface ExportedPage {
  path: string;
  content: string;
}

// From a hundred like objects alive at once, V8 may take all later ones for long-lived, and keep them.
const BATCH_NODES = 80;
const BATCH_BYTES = 256 * 1024;

function* inBatches(nodes: readonly PlacedNode[]): Generator<PlacedNode[]> {
  let batch: PlacedNode[] = [];
  let bytes = 0;
  for (const node of nodes) {
    batch.push(node);
    bytes += node.body_bytes;
    if (batch.length < BATCH_NODES && bytes < BATCH_BYTES) continue;
    yield batch;
    [batch, bytes] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

export async function* readPages(
  db: Database,
  { wikiId, confirm }: Pick<Snapshot, "wikiId" | "confirm">,
  layout: Layout,
): AsyncGenerator<ExportedPage[]> {
  const breathe = createBreather();
  for (const batch of inBatches(layout.nodes)) {
    const texts = await readTexts(db, wikiId, batch);
    await confirm();
    const pages: ExportedPage[] = [];
    for (const [index, node] of batch.entries()) {
      const body = texts[index]?.body_md;
      // Only a wiki that has been deleted lacks a version that it had.
      if (body === undefined) throw wikiNotFound();
      pages.push({ path: `${node.path}.md`, content: await fileContent(node, body, layout) });
      await breathe();
    }
    yield pages;
  }
}

/** A wiki's markdown alone, in batches, as it stands now. The addresses of its files stay as written. */
export async function exportPages(
  db: Database,
  exporter: Exporter,
): Promise<AsyncGenerator<ExportedPage[]>> {
  const { tree, wikiId, confirm } = await takeSnapshot(db, exporter);
  return readPages(db, { wikiId, confirm }, await layOut(tree, []));
}
