import { shortId } from "@aiwiki/protocol/addresses";
import { LIMITS } from "@aiwiki/protocol/limits";
import type { Page, Section } from "@aiwiki/protocol/nodes";
import { sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { nodeAt } from "../../database/node-fragments";
import { possibleTargets, readLinkTitles } from "../links/link-targets";
import { type SizedNode, walkOutline } from "./outline";
import { readNode } from "./read-node";

// A subtree this small reads straight through as one article.
const ARTICLE_NODES = 60;
const PAGE_BYTES = LIMITS.bodyBytes;
const SECTIONS_PER_BATCH = 30;
const LINKED_CHILDREN = 30;

/** The first nodes whose bodies together fit in `bytes`, and at least one. */
export function takeBytes(nodes: readonly SizedNode[], bytes: number): SizedNode[] {
  let total = 0;
  return nodes.filter((node, index) => (total += node.body_bytes) <= bytes || index === 0);
}

/** Adds their text to outline nodes. Title and version are read again, to be those of that text. */
export async function readSections(
  db: Database,
  reader: Reader,
  nodes: readonly SizedNode[],
  linkedChildren: number,
): Promise<Section[]> {
  const wikiId = permittedWikiId(reader, "read");
  if (nodes.length === 0) return [];
  const rows = await rowsOf(
    db,
    sql<Pick<Section, "id" | "title" | "version" | "body_md" | "children">>`
    select n.id, n.title, n.version, n.body_md, (select coalesce(json_agg(child), '[]') from (
      select id, title from nodes where wiki_id = ${wikiId} and parent_id = n.id and deleted_at is null
      order by position limit ${linkedChildren}) child) as children
    from unnest(${nodes.map(({ id }) => id)}::uuid[]) as wanted (id), ${nodeAt(wikiId, "wanted.id")} n`,
  );
  const byId = new Map(rows.map((row) => [row.id, row]));
  return nodes.flatMap(({ id, parent_id, depth, child_count, lock, locked }) => {
    const row = byId.get(id);
    return row ? [{ ...row, parent_id, depth, child_count, lock, locked }] : [];
  });
}

async function readBatch(
  db: Database,
  reader: Reader,
  nodeId: string,
  cursor: string | undefined,
): Promise<Pick<Page, "sections" | "next_cursor">> {
  if (cursor === undefined) {
    const whole = await walkOutline(db, reader, {
      nodeId,
      depth: LIMITS.treeDepth,
      limit: ARTICLE_NODES - 1,
    });
    const bytes = whole.below.reduce(
      (total, node) => total + node.body_bytes,
      whole.top.body_bytes,
    );
    if (whole.next_cursor === null && bytes <= PAGE_BYTES) {
      return { sections: await readSections(db, reader, whole.below, 0), next_cursor: null };
    }
  }
  const { below, next_cursor } = await walkOutline(db, reader, {
    nodeId,
    depth: 1,
    limit: SECTIONS_PER_BATCH,
    cursor,
  });
  const batch = takeBytes(below, PAGE_BYTES);
  const cutAfter = batch.length < below.length ? batch.at(-1) : undefined;
  return {
    sections: await readSections(db, reader, batch, LINKED_CHILDREN),
    next_cursor: cutAfter ? shortId(cutAfter.id) : next_cursor,
  };
}

/** All that a page draws, in the app and on the public site. */
export async function readPage(
  db: Database,
  reader: Reader,
  nodeId: string,
  cursor?: string,
): Promise<Page> {
  const node = await readNode(db, reader, nodeId);
  const batch =
    node.child_count === 0
      ? { sections: [], next_cursor: null }
      : await readBatch(db, reader, node.id, cursor);
  const targets = possibleTargets([node, ...batch.sections].map(({ body_md }) => body_md));
  return { node, ...batch, link_titles: await readLinkTitles(db, reader, targets) };
}
