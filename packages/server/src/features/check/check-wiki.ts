import {
  type CheckReport,
  FINDING_KINDS,
  type FindingGroup,
  type FindingKind,
  type FoundNode,
} from "@aiwiki/protocol/check";
import { sql } from "kysely";
import pLimit from "p-limit";
import { type Database, rowsOf } from "../../database/connect";
import { isInLockedSubtree, nodeAt, pathTo } from "../../database/node-fragments";
import { type Access, permittedWikiId } from "../access/permissions";
import { callerHungUp } from "../transactions/write-queue";
import { resolveNodeId } from "../tree/read-node";
import { readCursor, writeCursor } from "./cursor";
import { findFlawsJob, type FlawGroup } from "./find-flaws";
import { readSurvey } from "./read-survey";

interface CheckRequest {
  under_id?: string | undefined;
  cursor?: string | undefined;
  /** The most findings of each kind. */
  limit: number;
}

const DAY_MS = 86_400_000;
const NEED_BODIES = new Set<FindingKind>([
  "broken_links",
  "missing_files",
  "like_titles",
  "like_bodies",
]);

/** A check holds a row for each node, so only so many run at once. */
const inTurn = pLimit(2);

/** Versions are those that were checked, so mending a node that has changed since is a conflict. */
async function describe(
  db: Database,
  wikiId: string,
  groups: readonly FlawGroup[],
): Promise<FindingGroup[]> {
  const found = [...new Set(groups.flatMap(({ flaws }) => flaws.flatMap(({ nodes }) => nodes)))];
  const rows = await rowsOf(
    db,
    sql<FoundNode>`
    select n.id, n.title, found.version, n.updated_at, ${pathTo(wikiId, "n.parent_id")} as path,
      n.lock is not null or ${isInLockedSubtree(wikiId, "n.parent_id")} as locked
    from unnest(${found.map(({ id }) => id)}::uuid[], ${found.map(({ version }) => version)}::int[]) as found (id, version),
      ${nodeAt(wikiId, "found.id")} n`,
  );
  const byId = new Map(rows.map((node) => [node.id, node]));
  return groups.map(({ flaws, ...group }) => ({
    ...group,
    findings: flaws.map((flaw) => ({
      nodes: flaw.nodes.flatMap(({ id }) => byId.get(id) ?? []),
      amount: flaw.amount,
      link: flaw.link,
      cursor: writeCursor(group.kind, flaw),
    })),
  }));
}

/** Works from the nodes and links as they stand. Nothing is stored for it, so it costs writes nothing. */
export async function checkWiki(
  db: Database,
  access: Access,
  { under_id, cursor, limit }: CheckRequest,
): Promise<CheckReport> {
  const wikiId = permittedWikiId(access, "check");
  const from = cursor === undefined ? undefined : readCursor(cursor);
  const kinds = from ? [from.kind] : FINDING_KINDS;
  const underId = under_id && (await resolveNodeId(db, access, under_id));
  const readsBodies = kinds.some((kind) => NEED_BODIES.has(kind));
  const found = await inTurn(async () => {
    if (access.hungUp?.aborted) throw callerHungUp();
    return findFlawsJob(await readSurvey(db, { wikiId, underId }, readsBodies), {
      topId: underId ?? access.wiki.root_node_id,
      today: Math.floor(Date.now() / DAY_MS),
      kinds,
      after: from?.after,
      limit,
    });
  });
  const groups = await describe(db, wikiId, found.groups);
  const last = from && groups[0]?.has_more ? groups[0].findings.at(-1) : undefined;
  return { node_count: found.nodeCount, groups, next_cursor: last?.cursor ?? null };
}
