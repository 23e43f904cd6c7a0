import { closingNote, FILES_LIST, type FilesList } from "@aiwiki/protocol/export-format";
import type { Database } from "../../database/connect";
import { createBreather } from "../../support/breather";
import { writeZip, type ZipEntry } from "../../support/zip-writer";
import { readChunks } from "../files/chunks";
import { readPages } from "./export-pages";
import { layOut, type PlacedFile } from "./layout";
import { type Exporter, takeSnapshot } from "./snapshot";

export interface ExportZip {
  name: string;
  bytes: AsyncGenerator<Uint8Array>;
}

function listOf(files: readonly PlacedFile[]): string {
  const list: FilesList = {
    format: "aiwiki-files",
    files: files.map(({ path, name }) => ({ path, name })),
  };
  return `${JSON.stringify(list, null, 2)}\n`;
}

/** A wiki as it stands now: a markdown file for each node, and every file, used or not. */
export async function exportZip(db: Database, exporter: Exporter): Promise<ExportZip> {
  const { tree, files: stored, wikiId, slug, confirm } = await takeSnapshot(db, exporter);
  const layout = await layOut(tree, stored);
  const files = [...layout.filesById.values()];

  async function* entries(): AsyncGenerator<ZipEntry> {
    const breathe = createBreather();
    for await (const pages of readPages(db, { wikiId, confirm }, layout)) {
      for (const page of pages) {
        yield page;
        await breathe();
      }
    }
    for (const { path, content_id, size } of files) {
      yield { path, content: readChunks(db, wikiId, content_id, { start: 0, end: size }) };
      await confirm();
    }
    if (files.length > 0) yield { path: FILES_LIST, content: listOf(files) };
  }

  const counts = { pages: layout.nodes.length, files: files.length };
  return { name: `${slug}.zip`, bytes: writeZip(entries(), closingNote(counts)) };
}
