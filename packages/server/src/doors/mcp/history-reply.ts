import { WikiError } from "@aiwiki/protocol/errors";
import type { Change, TextDiff, Version } from "@aiwiki/protocol/history";
import { numberCursor } from "../../support/paging";
import { listChanges } from "../../features/history/feed";
import { withTextDiffs } from "../../features/history/text-diffs";
import { listVersions, readState, readVersion } from "../../features/history/versions";
import { lineCounts, withDiff } from "./diff-lines";
import { netDiffReply, NO_CHANGES, stepDiffReply } from "./diff-reply";
import { bodyPiece, listReply, minuteOf, nodeLine, pathLines, shortTitle } from "./format";
import { fitting, sizeOf } from "./reply-size";
import type { ToolContext } from "./tool";

interface HistoryRequest {
  node_id?: string | undefined;
  version?: number | undefined;
  since?: string | undefined;
  diff?: boolean | undefined;
  cursor?: string | undefined;
}

interface StepId {
  node_id: string;
  version: number;
}

/** With diffs, a reply has about this many steps, which share its room. */
const DIFFED_STEPS = 20;

async function diffsOf(
  { db, access }: ToolContext,
  steps: readonly StepId[],
): Promise<Map<StepId, TextDiff>> {
  const ranges = steps.map((step) => ({
    step,
    id: step.node_id,
    from_version: step.version,
    version: step.version + 1,
  }));
  return new Map((await withTextDiffs(db, access, ranges)).map((diff) => [diff.step, diff]));
}

function deedOf({ op, part_of }: Pick<Version, "op" | "part_of">): string {
  return part_of ? `${op} (${part_of})` : op;
}

function byline({
  created_at,
  actor,
  note,
}: Pick<Version, "created_at" | "actor" | "note">): string {
  return `${minuteOf(created_at)} ${actor.name} (${actor.kind})${note ? `: ${note}` : ""}`;
}

function changeLines(change: Change, diffs: Map<StepId, TextDiff>, room: number): string {
  const steps = fitting(
    change.versions.map((step) => {
      const node = { id: step.node_id, title: shortTitle(step.title), version: step.version + 1 };
      const line = `  ${deedOf(step)} ${nodeLine(node)}${lineCounts(step)}`;
      return withDiff(line, diffs.get(step), room / DIFFED_STEPS);
    }),
    room / 2,
  );
  const hidden = change.version_count - steps.length;
  return [
    byline(change) + (change.is_undo ? ": undo" : ""),
    ...steps,
    ...(hidden > 0 ? [`  and ${hidden} more`] : []),
  ].join("\n");
}

async function snapshotReply(
  { db, access, room }: ToolContext,
  nodeId: string,
  version: number,
  cursor: string | undefined,
): Promise<string> {
  function withBody(header: string, body: string): string {
    const piece = bodyPiece(body, numberCursor(cursor, 0), room - sizeOf(header), String);
    return `${header}\n${piece.text}`;
  }
  const node = await readState(db, access, nodeId);
  if (version === node.version) {
    const heading = `${nodeLine(node)}, the current version${node.deleted ? " (deleted)" : ""}`;
    return withBody(heading, node.body_md);
  }
  const detail = await readVersion(db, access, nodeId, version);
  const header = [
    `${nodeLine({ id: detail.current.id, title: detail.snapshot_title, version })}, an old version; now v${detail.current.version}`,
    ...pathLines(detail.snapshot_path, room / 4),
    `Then came: ${deedOf(detail)}, ${byline(detail)}`,
  ];
  return withBody(header.join("\n"), detail.snapshot_body);
}

async function changesReply(
  context: ToolContext,
  { since, cursor, diff }: HistoryRequest,
): Promise<string> {
  const { db, access, room } = context;
  const { changes, next_cursor } = await listChanges(db, access, { since, cursor });
  const shown: Change[] = [];
  const diffed: StepId[] = [];
  for (const change of changes) {
    if (diffed.length >= DIFFED_STEPS) break;
    shown.push(change);
    if (diff) diffed.push(...change.versions);
  }
  const diffs = await diffsOf(context, diffed);
  const list = listReply(
    shown,
    (change) => changeLines(change, diffs, room),
    ({ revision }) => revision,
    { hasMore: next_cursor !== null || shown.length < changes.length, room },
  );
  return list || NO_CHANGES;
}

async function versionsReply(
  context: ToolContext,
  nodeId: string,
  { since, cursor, diff }: HistoryRequest,
): Promise<string> {
  const { db, access, room } = context;
  const { node, versions, next_cursor } = await listVersions(db, access, nodeId, { since, cursor });
  const shown = versions
    .slice(0, diff ? DIFFED_STEPS : undefined)
    .map((step) => ({ ...step, node_id: node.id }));
  const diffs = await diffsOf(context, diff ? shown : []);
  const heading = `${nodeLine(node)}${node.deleted ? " (deleted)" : ""}`;
  const steps = listReply(
    shown,
    (step) => {
      const line = `v${step.version} to v${step.version + 1} ${deedOf(step)}${lineCounts(step)}, ${byline(step)}`;
      return withDiff(line, diffs.get(step), room / DIFFED_STEPS);
    },
    (step) => step.version,
    {
      hasMore: next_cursor !== null || shown.length < versions.length,
      room: room - sizeOf(heading),
    },
  );
  return `${heading}\n${steps || NO_CHANGES}`;
}

export async function historyReply(context: ToolContext, request: HistoryRequest): Promise<string> {
  const { node_id, version, since, diff, cursor } = request;
  if (version !== undefined) {
    if (node_id === undefined)
      throw new WikiError("invalid_input", "version: needs the node_id whose version it is.");
    return (diff ? stepDiffReply : snapshotReply)(context, node_id, version, cursor);
  }
  if (diff && since !== undefined) return netDiffReply(context, since, node_id, cursor);
  return node_id === undefined
    ? changesReply(context, request)
    : versionsReply(context, node_id, request);
}
