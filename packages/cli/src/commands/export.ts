import { existsSync } from "node:fs";
import { SetupError } from "@aiwiki/server/support/setup-error";
import { writeWholeFile } from "@aiwiki/server/support/whole-file";
import type { Command } from "commander";
import { downloadExport } from "../download-export";
import { counted, createStatusLine } from "../status-line";
import { stopSignal } from "../stop-signal";
import { wikiCommand, type WikiOptions, withWiki } from "../wiki-options";

export function exportCommand(): Command {
  return wikiCommand("export")
    .description("Save a wiki as a zip of markdown, with its pictures and files")
    .argument("<file.zip>", "the file to write")
    .option("--force", "replace the file if it exists")
    .action(async (file: string, options: WikiOptions & { force?: boolean }) => {
      if (existsSync(file) && !options.force) {
        throw new SetupError(`${file} already exists. Choose another name, or add --force.`);
      }
      await withWiki(options, async (client, wiki) => {
        const status = createStatusLine();
        const signal = stopSignal();
        const { pages, files } = await writeWholeFile(file, 0o666, (output) =>
          downloadExport(client, wiki.id, output, {
            signal,
            onBytesReceived: (bytes) => status.show(`Downloading: ${(bytes / 1e6).toFixed(1)} MB`),
          }),
        ).finally(status.clear);
        const attached = files > 0 ? ` and ${counted(files, "attachment")}` : "";
        console.log(
          `Saved ${counted(pages, "markdown file")}${attached} from ${wiki.slug} in ${file}.`,
        );
      });
    });
}
