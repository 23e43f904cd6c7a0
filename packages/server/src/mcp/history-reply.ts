import { WikiError } from "@aiwiki/protocol/errors";
import type { Change, Version } from "@aiwiki/protocol/history";
import { numberCursor } from "../paging";
import { listChanges } from "../history/feed";
import { listVersions, readState, readVersion } from "../history/versions";
import {
  goOn,
  listReply,
  mention,
  nodeLine,
  pieceEnd,
  REPLY_CHARACTERS,
  shortTitle,
} from "./format";
import type { ToolContext } from "./tool";

interface HistoryRequest {
  node_id?: string | undefined;
  version?: number | undefined;
  since?: string | undefined;
  cursor?: string | undefined;
}

function byline({
  created_at,
  actor,
  note,
}: Pick<Version, "created_at" | "actor" | "note">): string {
  return `${created_at.slice(0, 16)}Z ${actor.name} (${actor.kind})${note ? `: ${note}` : ""}`;
}

function changeLines(change: Change): string {
  const hidden = change.version_count - change.versions.length;
  return [
    byline(change) + (change.is_undo ? ": undo" : ""),
    ...change.versions.map(
      ({ op, node_id, title, version }) =>
        `  ${op} ${nodeLine({ id: node_id, title: shortTitle(title), version: version + 1 })}`,
    ),
    ...(hidden > 0 ? [`  and ${hidden} more`] : []),
  ].join("\n");
}

function bodyLines(body: string, cursor: string | undefined): string[] {
  const start = numberCursor(cursor, 0);
  const end = pieceEnd(body, start, REPLY_CHARACTERS);
  return [
    start === 0 && end === body.length
      ? "Body:"
      : `Body, characters ${start} to ${end} of ${body.length} (partial: patch, don't rewrite). ${end < body.length ? goOn(String(end)) : ""}`,
    body.slice(start, end),
  ];
}

async function snapshotReply(
  { db, access }: ToolContext,
  nodeId: string,
  version: number,
  cursor: string | undefined,
): Promise<string> {
  const node = await readState(db, access.wiki.id, nodeId);
  if (version === node.version) {
    const heading = `${nodeLine(node)}, the current version${node.deleted ? " (deleted)" : ""}`;
    return [heading, ...bodyLines(node.body_md, cursor)].join("\n");
  }
  const detail = await readVersion(db, access.wiki.id, nodeId, version);
  return [
    `${nodeLine({ id: detail.current.id, title: detail.snapshot_title, version })}, an old version; now v${detail.current.version}`,
    ...(detail.snapshot_path.length > 0
      ? [`Path: ${detail.snapshot_path.map(mention).join(" > ")}`]
      : []),
    `Then came: ${detail.op}, ${byline(detail)}`,
    ...bodyLines(detail.snapshot_body, cursor),
  ].join("\n");
}

export async function historyReply(
  context: ToolContext,
  { node_id, version, since, cursor }: HistoryRequest,
): Promise<string> {
  const { db, access } = context;
  if (node_id === undefined) {
    if (version !== undefined)
      throw new WikiError("invalid_input", "version: needs the node_id whose version it is.");
    const { changes, next_cursor } = await listChanges(db, access.wiki.id, { since, cursor });
    return (
      listReply(changes, changeLines, ({ revision }) => revision, next_cursor !== null) ||
      "No changes in that time."
    );
  }
  if (version !== undefined) return snapshotReply(context, node_id, version, cursor);
  const { node, versions, next_cursor } = await listVersions(db, access.wiki.id, node_id, {
    since,
    cursor,
  });
  const steps = listReply(
    versions,
    (step) => `v${step.version} to v${step.version + 1} ${step.op}, ${byline(step)}`,
    (step) => step.version,
    next_cursor !== null,
  );
  return `${nodeLine(node)}${node.deleted ? " (deleted)" : ""}\n${steps || "No changes in that time."}`;
}
