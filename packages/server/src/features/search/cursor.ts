import { LIMITS } from "@aiwiki/protocol/limits";
import { invalidCursor } from "../../support/paging";

/** Where a page of results starts. */
export interface Place {
  offset: number;
  /** The first page's limit. It decides which nodes are ranked closely, and so the whole order. */
  firstLimit: number;
}

export function placeOf(cursor: string | undefined, limit: number): Place {
  if (cursor === undefined) return { offset: 0, firstLimit: limit };
  const [, offset, firstLimit] = /^(\d{1,9})-([1-9]\d?)$/.exec(cursor) ?? [];
  if (offset === undefined || Number(firstLimit) > LIMITS.searchResults) throw invalidCursor();
  return { offset: Number(offset), firstLimit: Number(firstLimit) };
}

export function cursorAfter({ offset, firstLimit }: Place, hits: number): string {
  return `${offset + hits}-${firstLimit}`;
}
