import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { readNode } from "../tree/read-node";
import type { Publication } from "./public-wiki";
import { readSubpages, type Subpages, summarise } from "./subpages";
import { readTreeAround, type TreeLevel } from "./tree-around";
import { asVisitor } from "./visitor";

export interface WikiTop {
  home: NodeLabel;
  summary: string;
  subpages: Subpages;
}

/** The root and the two levels below it. */
export function readWikiTop(publication: Publication): Promise<WikiTop> {
  const { db, wiki } = publication;
  return asVisitor(publication, async (visitor) => {
    const { id, title, body_md } = await readNode(db, visitor, wiki.root_node_id);
    const [summary = ""] = await summarise(db, visitor, [body_md]);
    return { home: { id, title }, summary, subpages: await readSubpages(db, visitor, id) };
  });
}

/** The tree as the home page shows it. */
export function readHomeTree(publication: Publication): Promise<TreeLevel[]> {
  const { db, wiki } = publication;
  return asVisitor(publication, async (visitor) =>
    readTreeAround(db, visitor, await readNode(db, visitor, wiki.root_node_id)),
  );
}
