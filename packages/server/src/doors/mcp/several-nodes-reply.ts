import { shortId } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import { readFileId } from "@aiwiki/protocol/files";
import { findFiles } from "../../features/files/file-details";
import { readByName } from "../../features/tree/names";
import { readNode } from "../../features/tree/read-node";
import { fileLine, nodeLine } from "./format";
import { changedLine, linkLines, mergedLines } from "./node-header";
import { sizeOf } from "./reply-size";
import type { ToolContext } from "./tool";

/** Keeps room to name each node whose body is left out. */
const ROOM_PER_NAME = 120;

/** The node whole, and the line that stands for it where that doesn't fit. One that can't be read says why. */
async function formsOf(
  context: ToolContext,
  given: string,
): Promise<[whole: string, brief: string]> {
  const { db, access, room } = context;
  const [file] = await findFiles(db, access, [readFileId(given) ?? ""]);
  if (file) {
    const advice = "is a file: read it by itself, as node_id.";
    return [`=== ${fileLine(file)} ${advice}`, `=== ${file.id} ${advice}`];
  }
  try {
    return await readByName(db, access, { node_id: given }, async ({ node_id }) => {
      const node = await readNode(db, access, node_id);
      const heading = `=== ${nodeLine(node, node.child_count)}`;
      const whole = [
        node.parent_id === null ? heading : `${heading} under ${shortId(node.parent_id)}`,
        ...mergedLines(node_id, node),
        changedLine(node),
        ...(await linkLines(context, node.body_md, room / 10)),
        node.body_md ? `Body:\n${node.body_md}` : "Body: (empty)",
      ];
      return [whole.join("\n"), `${heading} doesn't fit: read it in another call.`];
    });
  } catch (error) {
    if (!(error instanceof WikiError) || error.status >= 500) throw error;
    const refusal = `=== ${error.status} ${error.code}: `;
    return [refusal + error.message, refusal + given];
  }
}

export async function severalNodesReply(
  context: ToolContext,
  names: readonly string[],
): Promise<string> {
  const parts: string[] = [];
  let room = context.room - names.length * ROOM_PER_NAME;
  for (const given of new Set(names)) {
    const [whole, brief] = await formsOf(context, given);
    const part = sizeOf(whole) <= room + ROOM_PER_NAME ? whole : brief;
    room += ROOM_PER_NAME - sizeOf(part);
    parts.push(part);
  }
  return parts.join("\n\n");
}
