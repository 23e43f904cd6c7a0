import type { NodeDiff, TextDiff } from "@aiwiki/protocol/history";
import { readNetDiff } from "../../features/history/net-diff";
import { withTextDiffs } from "../../features/history/text-diffs";
import { readState } from "../../features/history/versions";
import { versionNotFound } from "../../features/tree/refusals";
import { invalidCursor, numberCursor } from "../../support/paging";
import { diffText, lineCounts, withDiff } from "./diff-lines";
import { goOn, listReply, mention, nodeLine, shortTitle } from "./format";
import { pieceEnd, sizeOf } from "./reply-size";
import type { ToolContext } from "./tool";

export const NO_CHANGES = "No changes in that time.";
/** Holds both sides of an edited line, of which the first alone would read as a deletion. */
const LEAST_DIFF_ROOM = 500;
const CREDITS_SHOWN = 3;

function effectOf({ effect, merged_into, hunks, old_title }: NodeDiff): string {
  if (merged_into) return `merged into ${mention(merged_into)}`;
  return effect === "changed" && hunks.length === 0 && old_title === null ? "same text" : effect;
}

function headingOf(node: NodeDiff): string {
  const { parent, hunks } = node;
  const counts = lineCounts({
    added_lines: hunks.reduce((sum, { added }) => sum + added.length, 0),
    removed_lines: hunks.reduce((sum, { removed }) => sum + removed.length, 0),
  });
  const what = `${effectOf(node)}${counts}${node.moved ? ", moved" : ""}`;
  const where = parent ? ` in ${shortTitle(parent.title)}` : "";
  const who = node.actors
    .slice(0, CREDITS_SHOWN)
    .map(({ name, kind }) => `${name} (${kind})`)
    .join(", ");
  const why = node.notes.slice(0, CREDITS_SHOWN).map(shortTitle).join("; ");
  return `${nodeLine(node)}${where}: ${what}, ${node.changed_at.slice(0, 10)} ${who}${why && `: ${why}`}`;
}

/** One node's whole diff, in pieces. The cursor holds only while the diff ends at the same version. */
function wholeDiff(
  heading: string,
  diff: TextDiff & { version: number },
  cursor: string | undefined,
  room: number,
): string {
  const prefix = `v${diff.version}.`;
  if (cursor?.startsWith(prefix) === false) throw invalidCursor();
  const text = diffText(diff) || "No line changed.";
  const start = numberCursor(cursor?.slice(prefix.length), 0);
  if (start >= text.length) throw invalidCursor();
  const end = pieceEnd(text, start, room - sizeOf(heading));
  return [heading, ...(end < text.length ? [goOn(prefix + end)] : []), text.slice(start, end)].join(
    "\n",
  );
}

/** The most room that any one diff may take, so that short ones are whole and all nodes are named. */
function fairShare(nodes: readonly NodeDiff[], room: number): number {
  const sizes = nodes.map((node) => sizeOf(diffText(node))).sort((a, b) => a - b);
  let left = nodes.reduce(
    (rest, node) => rest - sizeOf(`${headingOf(node)}\n… lines cut: 10000\n`),
    room,
  );
  for (const [index, size] of sizes.entries()) {
    const share = left / (sizes.length - index);
    if (size > share) return Math.max(share, LEAST_DIFF_ROOM);
    left -= size;
  }
  return room;
}

export async function netDiffReply(
  { db, access, room }: ToolContext,
  since: string,
  nodeId: string | undefined,
  cursor: string | undefined,
): Promise<string> {
  if (nodeId !== undefined) {
    const [node] = (await readNetDiff(db, access, { since, node_id: nodeId })).nodes;
    return node ? wholeDiff(headingOf(node), node, cursor, room) : NO_CHANGES;
  }
  const { total, nodes, next_cursor } = await readNetDiff(db, access, { since, cursor });
  if (total === 0) return NO_CHANGES;
  const heading = `Nodes changed: ${total}, new ones last. Where lines are cut, add node_id for all.`;
  const listRoom = room - sizeOf(heading);
  const share = fairShare(nodes, listRoom);
  const list = listReply(
    nodes,
    (node) => withDiff(headingOf(node), node, share),
    (node) => node.cursor,
    {
      hasMore: next_cursor !== null,
      room: listRoom,
    },
  );
  return `${heading}\n${list}`;
}

/** The lines of the step that made this version. */
export async function stepDiffReply(
  { db, access, room }: ToolContext,
  nodeId: string,
  version: number,
  cursor: string | undefined,
): Promise<string> {
  const node = await readState(db, access, nodeId);
  const range = { id: node.id, from_version: version - 1, version };
  const [diff] = version > node.version ? [] : await withTextDiffs(db, access, [range]);
  if (!diff) throw versionNotFound(node, version);
  return wholeDiff(`${nodeLine(diff)} against v${version - 1}`, diff, cursor, room);
}
