import type { NodeLabel } from "@aiwiki/protocol/nodes";
import type { SearchHit } from "@aiwiki/protocol/search";

/** A place among a parent's children, with the fields that ask a move for it. */
export interface Place {
  key: string;
  /** The sibling that it follows, for a place between two. */
  after?: NodeLabel;
  fields: { after_id?: string; before_id?: string };
  /** Whether the node is there now. */
  current: boolean;
}

/** The places open to a node: the end, which is the usual one, then the others in order. */
export function placesAmong(children: readonly NodeLabel[], nodeId: string): Place[] {
  const others = children.filter(({ id }) => id !== nodeId);
  const now = children.findIndex(({ id }) => id === nodeId);
  const last = { key: "last", fields: {}, current: now === others.length };
  if (!others[0]) return [last];
  return [
    last,
    { key: "first", fields: { before_id: others[0].id }, current: now === 0 },
    ...others.slice(0, -1).map((after, index) => ({
      key: after.id,
      after,
      fields: { after_id: after.id },
      current: now === index + 1,
    })),
  ];
}

export function isOutside(hit: Pick<SearchHit, "id" | "path">, nodeId: string): boolean {
  return hit.id !== nodeId && hit.path.every(({ id }) => id !== nodeId);
}
