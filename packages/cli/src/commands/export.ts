import { existsSync } from "node:fs";
import { pipeline } from "node:stream/promises";
import { exportZip } from "@aiwiki/client/export-zip";
import { SetupError } from "@aiwiki/server/support/setup-error";
import { writeWholeFile } from "@aiwiki/server/support/whole-file";
import type { Command } from "commander";
import { counted, createStatusLine } from "../status-line";
import { stopSignal } from "../stop-signal";
import { wikiCommand, type WikiOptions, withWiki } from "../wiki-options";

export function exportCommand(): Command {
  return wikiCommand("export")
    .description("Save a wiki as a zip of markdown files")
    .argument("<file.zip>", "the file to write")
    .option("--force", "replace the file if it exists")
    .action(async (file: string, options: WikiOptions & { force?: boolean }) => {
      if (existsSync(file) && !options.force) {
        throw new SetupError(`${file} already exists. Choose another name, or add --force.`);
      }
      await withWiki(options, async (client, wiki) => {
        const status = createStatusLine();
        const { bytes, fileCount } = await exportZip(client, wiki.id, {
          onProgress: (progress) =>
            status.show(
              progress.step === "downloading"
                ? `Downloading: ${(progress.bytes / 1e6).toFixed(1)} MB`
                : `Zipping ${counted(progress.files, "file")}: ${progress.percent}%`,
            ),
        }).finally(status.clear);
        // Until here there was nothing to tidy up, and from here the end is a moment away.
        stopSignal();
        await writeWholeFile(file, 0o666, (output) => pipeline([bytes], output));
        console.log(`Saved ${counted(fileCount, "markdown file")} from ${wiki.slug} in ${file}.`);
      });
    });
}
