import { WikiError } from "@aiwiki/protocol/errors";
import type { Change, Version } from "@aiwiki/protocol/history";
import { numberCursor } from "../../support/paging";
import { listChanges } from "../../features/history/feed";
import { listVersions, readState, readVersion } from "../../features/history/versions";
import { bodyPiece, listReply, nodeLine, pathLines, shortTitle } from "./format";
import { fitting, sizeOf } from "./reply-size";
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

function changeLines(change: Change, room: number): string {
  const steps = fitting(
    change.versions.map(
      ({ op, node_id, title, version }) =>
        `  ${op} ${nodeLine({ id: node_id, title: shortTitle(title), version: version + 1 })}`,
    ),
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
    `Then came: ${detail.op}, ${byline(detail)}`,
  ];
  return withBody(header.join("\n"), detail.snapshot_body);
}

export async function historyReply(
  context: ToolContext,
  { node_id, version, since, cursor }: HistoryRequest,
): Promise<string> {
  const { db, access, room } = context;
  if (node_id === undefined) {
    if (version !== undefined)
      throw new WikiError("invalid_input", "version: needs the node_id whose version it is.");
    const { changes, next_cursor } = await listChanges(db, access, { since, cursor });
    return (
      listReply(
        changes,
        (change) => changeLines(change, room),
        ({ revision }) => revision,
        { hasMore: next_cursor !== null, room },
      ) || "No changes in that time."
    );
  }
  if (version !== undefined) return snapshotReply(context, node_id, version, cursor);
  const { node, versions, next_cursor } = await listVersions(db, access, node_id, {
    since,
    cursor,
  });
  const heading = `${nodeLine(node)}${node.deleted ? " (deleted)" : ""}`;
  const steps = listReply(
    versions,
    (step) => `v${step.version} to v${step.version + 1} ${step.op}, ${byline(step)}`,
    (step) => step.version,
    { hasMore: next_cursor !== null, room: room - sizeOf(heading) },
  );
  return `${heading}\n${steps || "No changes in that time."}`;
}
