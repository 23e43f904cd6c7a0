/** The `ENOENT`-style code of a failed system call, or the SQLSTATE of a failed query. */
export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && "code" in error && typeof error.code === "string"
    ? error.code
    : undefined;
}
