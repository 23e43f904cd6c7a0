#!/usr/bin/env node
import { fileURLToPath } from "node:url";
import { Command } from "commander";
import { VERSION } from "@aiwiki/server/support/version";
import { description } from "../../../package.json";
import { backupCommand } from "./commands/backup";
import { exportCommand } from "./commands/export";
import { importCommand } from "./commands/import";
import { resetPasswordCommand } from "./commands/reset-password";
import { restoreCommand } from "./commands/restore";
import { serveCommand } from "./commands/serve";
import { failureLine } from "./failure-line";
import { Interrupted } from "./stop-signal";

// This file and its bundle lie equally deep, in a checkout and in the installed package.
const WEB_DIR = fileURLToPath(new URL("../../app/dist", import.meta.url));

// Service files and `.env` templates often leave a setting blank, which means "use the default".
for (const [name, value] of Object.entries(process.env)) {
  if (value?.trim() === "") delete process.env[name];
}

const program = new Command("aiwiki").description(description).version(VERSION);
program.addCommand(serveCommand(WEB_DIR));
program.addCommand(importCommand());
program.addCommand(exportCommand());
program.addCommand(backupCommand());
program.addCommand(restoreCommand());
program.addCommand(resetPasswordCommand());

try {
  await program.parseAsync();
} catch (error) {
  const line = failureLine(error);
  if (line === undefined) throw error;
  program.error(`error: ${line}`, { exitCode: error instanceof Interrupted ? error.exitCode : 1 });
}
