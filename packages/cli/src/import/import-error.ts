/** A reason why an import cannot start or go on, worded for the person who ran it. */
export class ImportError extends Error {
  override readonly name = "ImportError";
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
