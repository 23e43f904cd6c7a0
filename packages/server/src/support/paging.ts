import { WikiError } from "@aiwiki/protocol/errors";

export function invalidCursor(): WikiError {
  return new WikiError(
    "invalid_cursor",
    "That cursor doesn't fit this list, or the list has changed. Send it with the same arguments as before, or start again without it.",
    { field: "cursor" },
  );
}

/** Reads a cursor that is a whole number. */
export function numberCursor(cursor: string | undefined, start: number): number {
  if (cursor === undefined) return start;
  if (!/^\d{1,15}$/.test(cursor)) throw invalidCursor();
  return Number(cursor);
}

/** Cuts rows that were fetched one past `size`, so that a cursor is given only where more follow. */
export function cutPage<Row>(
  rows: Row[],
  size: number,
  cursorAfter: (last: Row) => string | number,
): [page: Row[], nextCursor: string | null] {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return [rows.slice(0, size), last === undefined ? null : String(cursorAfter(last))];
}
