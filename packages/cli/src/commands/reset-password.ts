import { text } from "node:stream/consumers";
import { WikiError } from "@aiwiki/protocol/errors";
import { resetPassword } from "@aiwiki/server/features/accounts/passwords";
import { connectDatabase } from "@aiwiki/server/database/connect";
import { migrate } from "@aiwiki/server/database/migrate";
import { SetupError } from "@aiwiki/server/support/setup-error";
import { isCancel, password as askHidden } from "@clack/prompts";
import type { Command } from "commander";
import {
  databaseCommand,
  requireExistingDatabase,
  withDatabase,
  type DatabaseOptions,
} from "../database-options";

export function resetPasswordCommand(): Command {
  return databaseCommand("reset-password")
    .description("Give an account a new password, typed or piped in")
    .argument("<handle>", "the account's handle")
    .action(async (handle: string, options: DatabaseOptions) => {
      requireExistingDatabase(options);
      const password = await readPassword();
      await withDatabase(options, (url, stop) => reset(url, handle, password, stop));
      console.log(`${handle} has a new password, and is signed out everywhere.`);
    });
}

async function reset(
  databaseUrl: string,
  handle: string,
  password: string,
  stop: AbortSignal,
): Promise<void> {
  const db = connectDatabase(databaseUrl);
  try {
    await migrate(db);
    stop.throwIfAborted();
    await resetPassword(db, handle, password);
  } catch (error) {
    throw error instanceof WikiError ? new SetupError(error.message) : error;
  } finally {
    await db.destroy();
  }
}

/** Never an argument, which would stay in the shell's history. */
async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n$/, "");
  const password = await ask("New password");
  if ((await ask("The same again")) === password) return password;
  throw new SetupError("The two passwords differ. Nothing was changed.");
}

async function ask(message: string): Promise<string> {
  const answer = await askHidden({ message });
  if (isCancel(answer)) throw new SetupError("Cancelled. Nothing was changed.");
  return answer;
}
