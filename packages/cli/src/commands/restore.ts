import { existsSync } from "node:fs";
import { restoreBackup } from "@aiwiki/server/database/backup/restore-backup";
import { SetupError } from "@aiwiki/server/support/setup-error";
import type { Command } from "commander";
import { databaseCommand, withDatabase, type DatabaseOptions } from "../database-options";

export function restoreCommand(): Command {
  return databaseCommand("restore")
    .description("Load a backup into a new data folder or an empty database")
    .argument("<file>", "a file made by aiwiki backup")
    .action(async (file: string, options: DatabaseOptions) => {
      if (!existsSync(file)) throw new SetupError(`There is no file ${file}. Check the path.`);
      const restored = await withDatabase(options, (url, stop) => restoreBackup(url, file, stop));
      console.log(`Restored the backup made at ${restored.createdAt}.`);
      if (restored.skippedTables.length > 0) {
        console.log(`Left out tables that are not aiwiki's: ${restored.skippedTables.join(", ")}`);
      }
    });
}
