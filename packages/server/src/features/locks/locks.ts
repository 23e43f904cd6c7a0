import type { Lock } from "@aiwiki/protocol/nodes";
import { sql } from "kysely";
import type { Database } from "../../database/connect";
import { lockedNodes } from "../../database/node-fragments";
import type { Access } from "../access/permissions";
import { withLockedWiki } from "../transactions/wiki-lock";
import { WorkingTree } from "../tree/write/working-tree";

/** A lock is no edit, so it makes no version. The write path's `requireUnlocked` enforces it. */
export function lockNode(
  db: Database,
  access: Access,
  nodeId: string,
  lock: Lock,
): Promise<{ lock: Lock; revision: number }> {
  return withLockedWiki(db, access, "lock", async (wiki) => {
    const { db: trx, wikiId, revision } = wiki;
    const { id } = await new WorkingTree(wiki).node(nodeId);
    await trx
      .updateTable("nodes")
      .set({ lock: lock === "none" ? null : lock })
      .where("wiki_id", "=", wikiId)
      .where("id", "=", id)
      .execute();
    await sql`update wikis set has_locks = exists (select from ${lockedNodes(wikiId)} held) where id = ${wikiId}`.execute(
      trx,
    );
    return { lock, revision };
  });
}
