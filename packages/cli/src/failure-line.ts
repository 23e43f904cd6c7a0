import { isDiskFull } from "@aiwiki/server/support/system-error";
import { DatabaseAwayError } from "@aiwiki/server/database/errors";
import { SetupError } from "@aiwiki/server/support/setup-error";
import { Interrupted } from "./stop-signal";

/** What to tell the operator, or undefined for a fault of ours, whose stack is worth showing. */
export function failureLine(error: unknown): string | undefined {
  if (error instanceof SetupError || error instanceof Interrupted) return error.message;
  if (isDiskFull(error)) return "The database's disk is full. Make room, then run this again.";
  if (error instanceof DatabaseAwayError) {
    return "The connection to the database was lost. Check that it is running, then run this again.";
  }
  if (error instanceof Error && "path" in error && "syscall" in error) {
    return `Cannot use a file (${error.message}). Check its owner and permissions.`;
  }
  return undefined;
}
