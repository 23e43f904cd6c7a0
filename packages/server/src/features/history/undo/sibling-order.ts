import { POSITION_GAP } from "../../tree/write/positions";

export interface SiblingRow {
  id: string;
  parent_id: string;
  position: number;
}

/** A node among its siblings or, with no id, the head that closes their ring. */
class Entry {
  readonly id: string | null;
  parentId: string;
  /** Null once it has been placed anew. */
  position: number | null;
  previous: Entry = this;
  next: Entry = this;

  constructor(id: string | null, parentId: string, position: number | null) {
    this.id = id;
    this.parentId = parentId;
    this.position = position;
  }
}

function link(entry: Entry, after: Entry): void {
  entry.previous = after;
  entry.next = after.next;
  after.next.previous = entry;
  after.next = entry;
}

/** The children of several parents as linked rings, in which a node is moved in constant time. */
export class SiblingOrder {
  readonly #heads = new Map<string, Entry>();
  readonly #entries = new Map<string, Entry>();

  constructor(rows: readonly SiblingRow[]) {
    for (const { id, parent_id: parentId, position } of rows) {
      const entry = new Entry(id, parentId, position);
      this.#entries.set(id, entry);
      link(entry, this.#head(parentId).previous);
    }
  }

  /** The sibling just before a node, or null for the first. */
  followed(id: string): string | null {
    return this.#entries.get(id)?.previous.id ?? null;
  }

  parentOf(id: string): string | undefined {
    return this.#entries.get(id)?.parentId;
  }

  /** Puts a node after a sibling: first for null, and last where that sibling has gone elsewhere. */
  place(id: string, parentId: string, followedId: string | null | undefined): void {
    const entry = this.#entries.get(id);
    if (!entry) return;
    entry.previous.next = entry.next;
    entry.next.previous = entry.previous;
    const head = this.#head(parentId);
    const followed = followedId === null ? head : this.#entries.get(followedId ?? "");
    entry.parentId = parentId;
    entry.position = null;
    link(entry, followed?.parentId === parentId ? followed : head.previous);
  }

  /** New positions for the placed nodes, and for any later sibling that they push along. */
  positions(): Map<string, number> {
    const changed = new Map<string, number>();
    for (const head of this.#heads.values()) {
      let last = (head.next.position ?? 0) - POSITION_GAP;
      for (let entry = head.next; entry.id !== null; entry = entry.next) {
        if (entry.position !== null && entry.position > last) last = entry.position;
        else {
          const room = Math.floor(((entry.next.position ?? last) - last) / 2);
          last += room > 0 ? room : POSITION_GAP;
          changed.set(entry.id, last);
        }
      }
    }
    return changed;
  }

  #head(parentId: string): Entry {
    const head = this.#heads.get(parentId) ?? new Entry(null, parentId, null);
    this.#heads.set(parentId, head);
    return head;
  }
}
