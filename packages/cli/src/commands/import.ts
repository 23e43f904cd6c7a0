import { SetupError } from "@aiwiki/server/support/setup-error";
import type { Command } from "commander";
import { ImportError } from "../import/import-error";
import { importMarkdown, type ImportStep } from "../import/import-markdown";
import type { FileNotice } from "../import/source";
import { counted, createStatusLine } from "../status-line";
import { wikiCommand, type WikiOptions, withWiki } from "../wiki-options";

const STEP_NAMES: Record<ImportStep, string> = {
  reading: "Reading files",
  splitting: "Splitting files at headings",
  attaching: "Attaching pictures and files",
  adding: "Adding nodes",
  linking: "Linking nodes",
};

/** A file's name may hold a terminal's control codes. */
function describe({ path, reason }: FileNotice): string {
  return `${path}: ${reason}`.replace(/\p{Cc}/gu, "\uFFFD");
}

export function importCommand(): Command {
  return wikiCommand("import")
    .description("Add markdown to a wiki, with the pictures and files that it names")
    .argument("<source>", "a folder, a zip or one markdown file")
    .option("--under <node>", "the id or address of the node to import under (default: the root)")
    .action((source: string, options: WikiOptions & { under?: string }) =>
      withWiki(options, async (client, wiki) => {
        const status = createStatusLine();
        const { files, nodes, links, attachments, skipped, warnings } = await importMarkdown({
          client,
          wikiId: wiki.id,
          source,
          under: options.under,
          onProgress: (step, done, total) => status.show(`${STEP_NAMES[step]}: ${done}/${total}`),
          onSkip(file) {
            status.clear();
            console.log(`Skipped ${describe(file)}`);
          },
        })
          .catch((error: unknown) => {
            throw error instanceof ImportError ? new SetupError(error.message) : error;
          })
          .finally(status.clear);
        for (const warning of warnings) console.log(`Note on ${describe(warning)}`);
        console.log(
          `Imported ${counted(files, "file")} into ${wiki.slug}: ${counted(nodes, "node")} added, ${counted(links, "link")}, ${counted(attachments, "attachment")}, ${skipped.length} skipped.`,
        );
        console.log("To take it back, the wiki's owner can undo this run in Recent changes.");
      }),
    );
}
