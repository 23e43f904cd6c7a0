import { shortId } from "@aiwiki/protocol/addresses";
import { LIMITS } from "@aiwiki/protocol/limits";
import type { NodeLabel, Page, Section, WikiNode } from "@aiwiki/protocol/nodes";
import { sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { nodeAt } from "../../database/node-fragments";
import { readFilesNamedIn } from "../files/file-details";
import { possibleTargets, readLinkTitles } from "../links/link-targets";
import { readHeadingLinks } from "./heading-links";
import { type SizedNode, walkOutline } from "./outline";
import { readNode } from "./read-node";
import { firstBranch, readNeighbours, wholeArticle } from "./reading-order";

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

export interface Batch extends Pick<Page, "sections" | "next_cursor"> {
  /** With the last batch, the first child that the page doesn't show whole. */
  unfinished?: NodeLabel | undefined;
}

async function readBatch(
  db: Database,
  reader: Reader,
  { id: nodeId, child_count }: WikiNode,
  cursor: string | undefined,
): Promise<Batch> {
  if (child_count === 0) return { sections: [], next_cursor: null };
  const whole = cursor === undefined && (await wholeArticle(db, reader, nodeId));
  if (whole) return { sections: await readSections(db, reader, whole, 0), next_cursor: null };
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
    unfinished: cutAfter || next_cursor ? undefined : await firstBranch(db, reader, nodeId),
  };
}

/** All that a page draws, in the app and on the public site. */
export async function assemblePage(
  db: Database,
  reader: Reader,
  node: WikiNode,
  below: Batch | Promise<Batch>,
  anchor?: string,
): Promise<Page> {
  const [{ unfinished, ...batch }, { previous, following }] = await Promise.all([
    below,
    readNeighbours(db, reader, node),
  ]);
  const bodies = [node, ...batch.sections].map(({ body_md }) => body_md);
  const link_titles = await readLinkTitles(db, reader, possibleTargets(bodies));
  const texts = { node, ...batch, link_titles };
  return {
    ...texts,
    heading_links: await readHeadingLinks(db, reader, texts, anchor),
    files: await readFilesNamedIn(db, reader, bodies),
    previous,
    next: batch.next_cursor === null ? (unfinished ?? following) : null,
  };
}

export async function readPage(
  db: Database,
  reader: Reader,
  nodeId: string,
  cursor?: string,
  anchor?: string,
): Promise<Page> {
  const node = await readNode(db, reader, nodeId);
  return assemblePage(db, reader, node, readBatch(db, reader, node, cursor), anchor);
}
