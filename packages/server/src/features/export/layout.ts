import { FILES_FOLDER, FILES_LIST } from "@aiwiki/protocol/export-format";
import { createBreather } from "../../support/breather";
import { FolderNames } from "./file-names";
import type { FileRow, NodeRow, TreeRows } from "./snapshot";

export interface PlacedNode extends Pick<NodeRow, "id" | "title" | "version" | "body_bytes"> {
  /** Of its folder, which is also that of its file without ".md". */
  path: string;
  /** Its place among its siblings, from 1. The root's is 0. */
  order: number;
}

export interface PlacedFile extends FileRow {
  path: string;
}

/** Where everything goes in an export. */
export interface Layout {
  /** In reading order. */
  nodes: PlacedNode[];
  /** A merged node's id gives its survivor. */
  nodesById: Map<string, PlacedNode>;
  filesById: Map<string, PlacedFile>;
}

// Windows allows 260 characters, with the folder that the zip is unpacked in.
const PATH_BYTES = 170;
const NAME_BYTES = 80;

async function placeNodes({ families }: TreeRows, topNames: FolderNames): Promise<PlacedNode[]> {
  const breathe = createBreather();
  const children = new Map(families.map((family) => [family.parent_id, family.children]));

  const heights = new Map<string, number>();
  function heightOf(id: string): number {
    const below = children.get(id) ?? [];
    const height =
      heights.get(id) ?? below.reduce((most, row) => Math.max(most, heightOf(row.id) + 1), 0);
    if (height > 0) heights.set(id, height);
    return height;
  }

  const placed: PlacedNode[] = [];
  async function placeChildren(parentId: string | null, folder: string): Promise<void> {
    const names = parentId === null ? topNames : new FolderNames();
    const room = PATH_BYTES - Buffer.byteLength(folder);
    for (const [index, row] of (children.get(parentId) ?? []).entries()) {
      const { id, title, version, body_bytes } = row;
      // Each level below gets an equal share of what is left.
      const share = Math.floor(room / (heightOf(id) + 1)) - 1;
      const path = folder + names.forNode(title, Math.max(1, Math.min(share, NAME_BYTES)));
      const order = parentId === null ? 0 : index + 1;
      placed.push({ id, title, version, body_bytes, path, order });
      await (children.has(id) ? placeChildren(id, `${path}/`) : breathe());
    }
  }
  await placeChildren(null, "");
  return placed;
}

export async function layOut(tree: TreeRows, files: readonly FileRow[]): Promise<Layout> {
  const nodes = await placeNodes(
    tree,
    new FolderNames(files.length > 0 ? [FILES_FOLDER, FILES_LIST] : []),
  );
  const nodesById = new Map<string, PlacedNode>();
  for (const node of nodes) nodesById.set(node.id, node);
  for (const { id, survivor } of tree.merged) {
    const target = survivor && nodesById.get(survivor.id);
    if (target) nodesById.set(id, target);
  }
  const breathe = createBreather();
  const names = new FolderNames();
  const filesById = new Map<string, PlacedFile>();
  for (const file of files) {
    const path = `${FILES_FOLDER}/${names.forFile(file.name, NAME_BYTES)}`;
    filesById.set(file.id, { ...file, path });
    await breathe();
  }
  return { nodes, nodesById, filesById };
}
