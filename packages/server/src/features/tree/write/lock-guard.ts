import { WikiError } from "@aiwiki/protocol/errors";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { type RawBuilder, sql } from "kysely";
import { rowsOf } from "../../../database/connect";
import { lockedNodes, nodeAt } from "../../../database/node-fragments";
import type { LockedWiki } from "../../transactions/wiki-lock";
import { nameOf } from "../refusals";
import type { Step } from "./step";

/** The nodes that the steps change, their new parents, and all above those. */
function touchedAndAbove(wikiId: string, steps: readonly Step[]): RawBuilder<unknown> {
  const ids = steps.flatMap(({ id, place }) => (place?.parent_id ? [id, place.parent_id] : [id]));
  return sql`above (id) as (
    select unnest(${ids}::uuid[])
    union select n.parent_id from above, ${nodeAt(wikiId, "above.id")} n)`;
}

/** Each live locked node, paired with each of its ancestors. */
function carriers(wikiId: string, isNeeded: boolean): RawBuilder<unknown> {
  return sql`carriers as (
    select id, title, parent_id as carrier_id from ${lockedNodes(wikiId)} held where deleted_at is null and ${isNeeded}
    union all
    select carriers.id, carriers.title, n.parent_id from carriers, ${nodeAt(wikiId, "carriers.carrier_id")} n)`;
}

/**
 * Refuses steps that would alter, move or delete a guarded node, or give a guarded subtree a child.
 * They are judged on the stored tree: no step that is allowed changes what is guarded.
 */
export async function requireUnlocked(
  { db, wikiId }: Pick<LockedWiki, "db" | "wikiId">,
  steps: readonly Step[],
): Promise<void> {
  const changed = steps.map(({ id }) => id);
  const moved = steps.filter(({ op, place }) => place && op !== "create").map(({ id }) => id);
  const [locked] = await rowsOf(
    db,
    sql<NodeLabel & { how: string }>`
    with recursive ${touchedAndAbove(wikiId, steps)}, ${carriers(wikiId, moved.length > 0)}
    select n.id, n.title, case n.lock when 'subtree' then ', with all below it' else '' end as how
    from above, ${nodeAt(wikiId, "above.id")} n
    where n.lock = 'subtree' or (n.lock = 'node' and n.id = any(${changed}::uuid[]))
    union all
    select id, title, ', and this would move it along' from carriers where carrier_id = any(${moved}::uuid[])
    limit 1`,
  );
  if (!locked) return;
  throw new WikiError(
    "node_locked",
    `${nameOf(locked)} is locked against agents${locked.how}. Leave it as it is, and tell the user what you would have changed.`,
    { node_id: locked.id },
  );
}
