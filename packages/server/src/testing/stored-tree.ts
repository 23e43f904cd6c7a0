import { isUuid } from "@aiwiki/protocol/addresses";
import { markdownParser } from "@aiwiki/protocol/markdown/parser";
import { expect } from "vitest";
import type { Database } from "../database/connect";
import type { Tables } from "../database/tables";

export type StoredNode = Tables["nodes"];

/** Every node of a wiki, deleted ones included, with siblings in order. */
export function storedNodes(db: Database, wikiId: string): Promise<StoredNode[]> {
  return db
    .selectFrom("nodes")
    .selectAll()
    .where("wiki_id", "=", wikiId)
    .orderBy("position")
    .execute();
}

/** The live tree as indented lines, to compare whole. */
export function drawTree(
  nodes: readonly StoredNode[],
  label = (node: StoredNode): string => node.title,
): string[] {
  function draw(parentId: string | null, indent: string): string[] {
    return nodes
      .filter((node) => node.parent_id === parentId && node.deleted_with === null)
      .flatMap((node) => [indent + label(node), ...draw(node.id, `${indent}  `)]);
  }
  return draw(null, "");
}

function parsedLinks({ id, body_md }: StoredNode): string[] {
  const tokens = markdownParser.parse(body_md, {}).flatMap(({ children }) => children ?? []);
  return tokens
    .filter(({ type, info }) => type === "node_link" && isUuid(info))
    .map(({ info }) => `${id} ${info}`);
}

/** Asserts all that must hold of any wiki at any time. */
export async function expectSoundTree(db: Database, wikiId: string): Promise<StoredNode[]> {
  const nodes = await storedNodes(db, wikiId);
  const byId = new Map(nodes.map((node) => [node.id, node]));
  expect(
    nodes.filter((node) => node.parent_id === null).map((root) => root.deleted_at),
    "one live root",
  ).toEqual([null]);
  expect(
    new Set(nodes.map((node) => `${node.parent_id} ${node.position}`)).size,
    "distinct positions",
  ).toBe(nodes.length);

  const faults: string[] = [];
  for (const node of nodes) {
    const path = new Set([node]);
    let above = byId.get(node.parent_id ?? "");
    for (; above && !path.has(above); above = byId.get(above.parent_id ?? "")) path.add(above);
    if (above || [...path].at(-1)?.parent_id !== null)
      faults.push(`${node.title} does not reach the root`);
    const parent = byId.get(node.parent_id ?? "");
    if (!node.deleted_at && parent?.deleted_at)
      faults.push(`${node.title} is live under a deleted node`);
    if (!node.deleted_at !== !node.deleted_with) faults.push(`${node.title} is half deleted`);
    if (![null, node.id, parent?.deleted_with].includes(node.deleted_with))
      faults.push(`${node.title} is in no deleted subtree`);
  }
  expect(faults).toEqual([]);

  const versions = await db
    .selectFrom("node_versions")
    .select(["node_id", "version"])
    .where("wiki_id", "=", wikiId)
    .execute();
  const expected = nodes.flatMap(({ id, version }) =>
    Array.from({ length: version }, (_, earlier) => `${id} ${earlier}`),
  );
  expect(
    versions.map((row) => `${row.node_id} ${row.version}`).sort(),
    "versions without gaps",
  ).toEqual(expected.sort());

  const links = await db.selectFrom("links").selectAll().where("wiki_id", "=", wikiId).execute();
  expect(
    links.map((link) => `${link.source_node_id} ${link.target_node_id}`).sort(),
    "links",
  ).toEqual([...new Set(nodes.flatMap(parsedLinks))].sort());
  return nodes;
}
