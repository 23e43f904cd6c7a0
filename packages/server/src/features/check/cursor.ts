import { FINDING_KINDS, type FindingKind } from "@aiwiki/protocol/check";
import { invalidCursor } from "../../support/paging";
import type { Flaw } from "./survey";

/** A place in the order of one kind. Unlike an offset, it holds while earlier findings are mended. */
export type Place = Pick<Flaw, "weight" | "key">;

export function worstFirst(one: Place, other: Place): number {
  return other.weight - one.weight || Number(one.key > other.key) - Number(one.key < other.key);
}

export function writeCursor(kind: FindingKind, { weight, key }: Place): string {
  return `${kind}.${weight}.${key}`;
}

/** A kind's name alone is the start of its list. */
export function readCursor(cursor: string): { kind: FindingKind; after: Place | undefined } {
  const [, name, weight, key] = /^(\w+)(?:\.(-?\d{1,15})\.([\da-f]+))?$/.exec(cursor) ?? [];
  const kind = FINDING_KINDS.find((known) => known === name);
  if (kind === undefined) throw invalidCursor();
  return { kind, after: key === undefined ? undefined : { weight: Number(weight), key } };
}
