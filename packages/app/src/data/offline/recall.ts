import { CallError } from "@aiwiki/client/call-error";
import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Outline } from "@aiwiki/protocol/nodes";
import { currentAccount } from "@/data/session";
import { readStoredReply, readStoredWiki } from "./stored-replies";
import type { ReadablePage, StoredWiki } from "./stored-wiki";

interface NodeRead {
  wiki_id: string;
  node_id: string;
  cursor?: string | undefined;
}

/** Refuses a deleted node as the server would, which also takes it off any screen that shows it. */
async function storedWikiWith({ wiki_id, node_id }: NodeRead): Promise<StoredWiki> {
  const wiki = await readStoredWiki(wiki_id);
  if (wiki.isDeleted(node_id)) throw new CallError("not_found", "The page was deleted.", null);
  return wiki;
}

export async function recallPage(read: NodeRead): Promise<ReadablePage | undefined> {
  const wiki = await storedWikiWith(read);
  const own = await readStoredReply(endpoints.readPage, read);
  return read.cursor === undefined ? wiki.page(read.node_id, own) : own && wiki.pruned(own);
}

/** The whole branch as one batch, so there is none for a cursor. */
export async function recallBranch(read: NodeRead): Promise<Outline | undefined> {
  if (read.cursor !== undefined) return undefined;
  const nodes = (await storedWikiWith(read)).branch(read.node_id);
  return nodes && { nodes, next_cursor: null };
}

/** The stored wiki that has this node. */
export async function recallLocation(nodeId: string): Promise<{ wiki_id: string } | undefined> {
  for (const scope of await currentAccount().cache.scopes()) {
    if ((await readStoredWiki(scope)).knows(nodeId)) return { wiki_id: scope };
  }
  return undefined;
}
