import { byteLength } from "@aiwiki/protocol/text";
import { createBreather } from "../../support/breather";
import { createFolderNamer } from "./file-names";

export interface NodeRow {
  id: string;
  parent_id: string | null;
  title: string;
  version: number;
}

export interface PlacedNode extends NodeRow {
  /** Of its folder, which is also that of its file without ".md". */
  path: string;
  /** Its place among its siblings, from 1. The root's is 0. */
  order: number;
}

// Windows allows 260 characters, with the folder that the zip is unpacked in.
const PATH_BYTES = 170;
const NAME_BYTES = 80;

/** Gives each node its path, in reading order. `rows` has siblings in their order. */
export async function placeNodes(rows: readonly NodeRow[]): Promise<Map<string, PlacedNode>> {
  const breathe = createBreather();
  const children = new Map<string | null, NodeRow[]>();
  for (const row of rows) {
    const siblings = children.get(row.parent_id);
    if (siblings) siblings.push(row);
    else children.set(row.parent_id, [row]);
  }

  const heights = new Map<string, number>();
  function heightOf(id: string): number {
    const below = children.get(id) ?? [];
    const height =
      heights.get(id) ?? below.reduce((most, row) => Math.max(most, heightOf(row.id) + 1), 0);
    if (height > 0) heights.set(id, height);
    return height;
  }

  const placed = new Map<string, PlacedNode>();
  async function placeChildren(parentId: string | null, folder: string): Promise<void> {
    const nameFor = createFolderNamer();
    const room = PATH_BYTES - byteLength(folder);
    for (const [index, row] of (children.get(parentId) ?? []).entries()) {
      // Each level below gets an equal share of what is left.
      const share = Math.floor(room / (heightOf(row.id) + 1)) - 1;
      const path = folder + nameFor(row.title, Math.max(1, Math.min(share, NAME_BYTES)));
      placed.set(row.id, { ...row, path, order: parentId === null ? 0 : index + 1 });
      await (children.has(row.id) ? placeChildren(row.id, `${path}/`) : breathe());
    }
  }
  await placeChildren(null, "");
  return placed;
}
