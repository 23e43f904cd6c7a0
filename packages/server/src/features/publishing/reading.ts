import type { Page, WikiNode } from "@aiwiki/protocol/nodes";
import { sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { childrenOf, nodeAt } from "../../database/node-fragments";
import { ALL_AT_ONCE, withDrawings } from "../drawings/draw-bodies";
import { type FileRequest, type OpenFile, openFile } from "../files/open-file";
import { listBacklinks } from "../tree/links";
import { assemblePage, type Batch, readSections } from "../tree/page";
import { readNode } from "../tree/read-node";
import { type ArticleSize, wholeArticle } from "../tree/reading-order";
import type { Publication } from "./public-wiki";
import { readSubpages, type Subpages } from "./subpages";
import { readTreeAround, type TreeLevel } from "./tree-around";
import { asVisitor } from "./visitor";

/** Where a page's long lists go on. */
export interface Continuation {
  /** The cursor of its subpages. */
  after?: string | undefined;
  /** The cursor of its backlinks. */
  links?: string | undefined;
}

/** A small subtree comes whole, as `sections`. A large one has none, and lists its `subpages`. */
export interface PublicPage extends Page {
  subpages: Subpages | null;
  tree: TreeLevel[];
  /** When the node or any of its sections last changed, or one was deleted. */
  changedAt: string;
}

/** A home page stands for the whole wiki, and shows it all only while there is next to nothing. */
const HOME_ARTICLE: ArticleSize = { nodes: 10, bytes: 10_000 };

async function readBelow(
  db: Database,
  visitor: Reader,
  node: WikiNode,
  after: string | undefined,
): Promise<[Batch, Subpages | null]> {
  const nothing = { sections: [], next_cursor: null };
  if (after === undefined) {
    if (node.child_count === 0) return [nothing, null];
    const most = node.parent_id === null ? HOME_ARTICLE : undefined;
    const whole = await wholeArticle(db, visitor, node.id, most);
    if (whole) return [{ ...nothing, sections: await readSections(db, visitor, whole, 0) }, null];
  }
  const subpages = await readSubpages(db, visitor, node.id, after);
  return [{ ...nothing, unfinished: subpages.entries[0] }, subpages];
}

async function readLastChange(
  db: Database,
  visitor: Reader,
  { node, sections }: Pick<Page, "node" | "sections">,
): Promise<string> {
  const wikiId = permittedWikiId(visitor, "read");
  const [row] = await rowsOf(
    db,
    sql<{ at: string | null }>`
    select max(greatest(n.updated_at, (select max(child.deleted_at) from ${childrenOf(wikiId, "n.id")} child))) as at
    from unnest(${[node, ...sections].map(({ id }) => id)}::uuid[]) as shown (id), ${nodeAt(wikiId, "shown.id")} n`,
  );
  return row?.at ?? node.updated_at;
}

async function readOwnNode(
  db: Database,
  visitor: Reader,
  nodeId: string,
  { after, links }: Continuation,
): Promise<WikiNode> {
  const node = await readNode(db, visitor, nodeId);
  if (after !== undefined) return { ...node, body_md: "" };
  if (links === undefined) return node;
  const { backlinks, next_cursor } = await listBacklinks(db, visitor, node.id, links);
  return { ...node, backlinks, backlinks_cursor: next_cursor };
}

export function readPublicPage(
  publication: Publication,
  nodeId: string,
  from: Continuation,
): Promise<PublicPage> {
  const { db } = publication;
  return asVisitor(publication, async (visitor) => {
    const node = await readOwnNode(db, visitor, nodeId, from);
    const [batch, subpages] = await readBelow(db, visitor, node, from.after);
    const [page, tree, changedAt] = await Promise.all([
      assemblePage(db, visitor, node, batch),
      readTreeAround(db, visitor, node),
      readLastChange(db, visitor, { node, ...batch }),
    ]);
    return { ...page, subpages, tree, changedAt };
  });
}

export function drawPublicPage(publication: Publication, page: PublicPage): Promise<PublicPage> {
  return asVisitor(publication, (visitor) => withDrawings(visitor, page, ALL_AT_ONCE));
}

export function openPublicFile(publication: Publication, request: FileRequest): Promise<OpenFile> {
  return asVisitor(publication, (visitor) => openFile(publication.db, visitor, request));
}
