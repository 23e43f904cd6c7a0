import { SetupError } from "../support/setup-error";
import { DISK_FULL } from "../support/system-error";

/** The database can't be reached just now. A write that ends in this may or may not have been kept. */
export class DatabaseAwayError extends Error {
  constructor(cause: unknown) {
    super("The database is not reachable", { cause });
    this.name = "DatabaseAwayError";
  }
}

/** The private database's disk is too full to write to. It has the code that Postgres would give. */
export class NoRoomError extends Error {
  override readonly name = "NoRoomError";
  readonly code = DISK_FULL;
}

/** What the operator is told when a command cannot connect. */
export function explainUnreachable(cause: unknown): SetupError {
  if (cause instanceof SetupError) return cause;
  const reason = (cause instanceof Error && cause.message) || "connection refused";
  return new SetupError(
    `Can't reach the database (${reason}). Check DATABASE_URL and that Postgres is running, or unset it to use a private one.`,
  );
}
