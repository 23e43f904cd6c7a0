/** A program ended with a status other than 0. The message is what it printed as an error. */
export class ProgramError extends Error {
  readonly status: number | null;

  constructor(status: number | null, printed: string) {
    super(printed.trim());
    this.status = status;
  }
}

// SQLSTATEs.
export const DISK_FULL = "53100";
export const READ_ONLY = "25006";

/** The `ENOENT`-style code of a failed system call, or the SQLSTATE of a failed query. */
export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && "code" in error && typeof error.code === "string"
    ? error.code
    : undefined;
}

/** Rethrows all but "no such file or process", which `ps` reports by its exit status alone. */
export function unlessGone(error: unknown): undefined {
  if (![undefined, "ENOENT", "ENOTDIR", "ESRCH"].includes(errorCode(error))) throw error;
}

/** As a system call, Postgres or one of its programs reports it. */
export function isDiskFull(error: unknown): boolean {
  const code = errorCode(error);
  if (code) return ["ENOSPC", "EDQUOT", DISK_FULL].includes(code);
  return error instanceof ProgramError && error.message.includes("No space left on device");
}
