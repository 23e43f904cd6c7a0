import { existsSync } from "node:fs";
import { writeBackup } from "@aiwiki/server/database/backup/write-backup";
import { SetupError } from "@aiwiki/server/support/setup-error";
import type { Command } from "commander";
import {
  databaseCommand,
  requireExistingDatabase,
  withDatabase,
  type DatabaseOptions,
} from "../database-options";

interface BackupOptions extends DatabaseOptions {
  force?: boolean;
}

export function backupCommand(): Command {
  return databaseCommand("backup")
    .description("Save every wiki, its history and all accounts to a file")
    .argument("<file>", "the file to write")
    .option("--force", "replace the file if it exists")
    .action(async (file: string, options: BackupOptions) => {
      if (existsSync(file) && !options.force) {
        throw new SetupError(`${file} already exists. Choose another name, or add --force.`);
      }
      requireExistingDatabase(options);
      await withDatabase(options, (url, stop) => writeBackup(url, file, stop));
      console.log(`Saved ${file}. It holds private wikis and password hashes, so keep it safe.`);
    });
}
