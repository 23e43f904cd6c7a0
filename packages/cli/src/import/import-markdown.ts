import { basename, resolve } from "node:path";
import { CallError, isUnanswered } from "@aiwiki/client/call-error";
import type { WikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { createChangeSender } from "./change-sender";
import { createFileSender } from "./file-sender";
import { ImportError } from "./import-error";
import { linksOf, planImport } from "./plan";
import { type FileNotice, readSource } from "./source";
import { isFile } from "./tree";
import { Upload, type UploadStep } from "./upload";

export type ImportStep = "reading" | "splitting" | UploadStep;

export interface ImportOptions {
  client: WikiClient;
  wikiId: string;
  /** A folder, a zip or one markdown file. */
  source: string;
  /** The id or address of the node to import under. The default is the root. */
  under?: string | undefined;
  onProgress?: (step: ImportStep, done: number, total: number) => void;
  /** Called for each file that is left out. Only those that the server refuses come after a write. */
  onSkip?: (file: FileNotice) => void;
}

export interface ImportReport {
  files: number;
  nodes: number;
  links: number;
  attachments: number;
  skipped: FileNotice[];
  warnings: FileNotice[];
}

/** Imports markdown through the API, as a run of its own. */
export async function importMarkdown(options: ImportOptions): Promise<ImportReport> {
  const { client, wikiId, source, under, onProgress, onSkip } = options;
  const wiki = await client.call(endpoints.readWiki, { wiki_id: wikiId });
  if (wiki.role === "viewer") {
    throw new ImportError("This token can only read. Import needs a read-write token.");
  }
  const target = await client.call(endpoints.readNode, {
    wiki_id: wikiId,
    node_id: under ?? wiki.root_node_id,
  });

  const read = await readSource(source, (done, total) => onProgress?.("reading", done, total));
  const plan = planImport(read, (done, total) => onProgress?.("splitting", done, total));
  for (const file of plan.skipped) onSkip?.(file);
  if (plan.pages.length === 0) throw new ImportError(`${source} has no markdown to import.`);

  const note = `Import ${basename(resolve(source))}`;
  const upload = new Upload(
    createChangeSender(client, wikiId, note),
    createFileSender(client, wikiId),
    target,
  );
  try {
    await upload.run(plan, (step, done, total) => onProgress?.(step, done, total));
  } catch (error) {
    if (!(error instanceof CallError)) throw error;
    if (upload.added > 0) {
      throw new ImportError(
        `The import stopped after adding ${upload.added} nodes: ${error.message} Undo it in Recent changes before you run it again.`,
      );
    }
    if (!isUnanswered(error)) throw error;
    throw new ImportError(
      `The import stopped, and may have added its first nodes: ${error.message} If Recent changes shows it, undo it before you run it again.`,
    );
  }
  for (const file of upload.skipped) onSkip?.(file);
  return {
    files: plan.pages.filter(({ document }) => document).length,
    nodes: upload.added,
    links: linksOf(plan.pages).filter((link) => !isFile(link.target)).length,
    attachments: upload.attached,
    skipped: [...plan.skipped, ...upload.skipped],
    warnings: [...plan.warnings, ...upload.warnings],
  };
}
