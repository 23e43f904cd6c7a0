import { shortId } from "@aiwiki/protocol/addresses";
import {
  type ChangeRequest,
  changeRequestSchema,
  type Operation,
  OPERATION_FIELDS,
  operationSchema,
  type Outcome,
} from "@aiwiki/protocol/operations";
import type { z } from "zod";
import { readInput } from "../read-input";
import { applyChange } from "../tree/write/apply-change";
import { nodeLine, REPLY_CHARACTERS } from "./format";
import { defineTool, type ToolContext, type WikiTool } from "./tool";

const DONE = {
  add: "added",
  rewrite: "rewritten",
  patch: "patched",
  append: "appended to",
  rename: "renamed",
  move: "moved",
  delete: "deleted",
  restore: "restored",
};
const MISSING_LINKS_SHOWN = 10;

function describeOutcome(operation: Operation, outcome: Outcome): string {
  if (!outcome.changed) return `${nodeLine(outcome)} unchanged`;
  const { descendants, same_title_id, shortened_from_version, missing_links = [] } = outcome;
  const missing =
    missing_links.slice(0, MISSING_LINKS_SHOWN).join(", ") +
    (missing_links.length > MISSING_LINKS_SHOWN ? ", …" : "");
  return [
    `${nodeLine(outcome)} ${DONE[operation.op]}${descendants ? ` with ${descendants} below` : ""}`,
    same_title_id && `Same title as its sibling [${shortId(same_title_id)}]`,
    shortened_from_version && `Over half dropped; old text: v${shortened_from_version}`,
    missing && `Missing link targets: ${missing}`,
  ]
    .filter(Boolean)
    .join(". ");
}

/** No node is ever at version 0, so where the version may be left out, 0 is a blank and no check. */
function withoutBlankVersion(operation: Operation): Operation {
  const isBlank = operation.op === "append" && operation.expected_version === 0;
  return isBlank ? { ...operation, expected_version: undefined } : operation;
}

async function write({ db, access }: ToolContext, request: ChangeRequest): Promise<string> {
  const operations = request.operations.map(withoutBlankVersion);
  const { nodes } = await applyChange(db, access, { ...request, operations });
  function lines(outcomes: readonly Outcome[]): string {
    return request.operations
      .flatMap((operation, index) =>
        outcomes[index] ? [describeOutcome(operation, outcomes[index])] : [],
      )
      .join("\n");
  }
  const reply = lines(nodes);
  // The caller knows the titles; the ids and versions are what it can't do without.
  return reply.length <= REPLY_CHARACTERS
    ? reply
    : lines(nodes.map((node) => ({ ...node, title: "" })));
}

const { note, request_id } = changeRequestSchema.shape;
const expected_version = OPERATION_FIELDS.rewrite.expected_version.unwrap();
const { ref: _ref, ...addFields } = OPERATION_FIELDS.add;

function operationTool(
  op: Operation["op"],
  name: string,
  fields: z.ZodRawShape,
  description: string,
): WikiTool {
  const onlyAdds = op === "add" || op === "append";
  return defineTool({
    name,
    description,
    effect: onlyAdds ? "adds" : "changes",
    // Without a version to check, only a request_id makes a retry safe.
    input: onlyAdds ? { ...fields, note, request_id } : { ...fields, expected_version, note },
    reply(context, { note: why, request_id: requestId, ...rest }: Record<string, unknown>) {
      const operations = [readInput(operationSchema, { op, ...rest })];
      return write(context, {
        operations,
        note: note.parse(why),
        request_id: request_id.parse(requestId),
      });
    },
  });
}

export const writeTools: WikiTool[] = [
  operationTool(
    "add",
    "add_node",
    addFields,
    "Add a node under parent_id (default: the root), last unless after_id or before_id names a sibling. body_md is markdown, without the title; link with [[node:ID]] or [[node:ID|label]]. split_headings makes a long document a subtree, one node per heading. note says why, for history. Resending the same request_id never adds twice.",
  ),
  operationTool(
    "rewrite",
    "rewrite_node",
    OPERATION_FIELDS.rewrite,
    "Replace a node's whole body, and optionally its title. Its children stay. Prefer patch_node for small edits. expected_version is the version you last saw.",
  ),
  operationTool(
    "patch",
    "patch_node",
    OPERATION_FIELDS.patch,
    "Edit part of a body. Each find is literal text that must occur exactly once; edits apply in order.",
  ),
  operationTool(
    "append",
    "append_to_node",
    OPERATION_FIELDS.append,
    "Add text to the end of a body, as a new paragraph or as more items of its last list. Needs no read first.",
  ),
  operationTool(
    "rename",
    "rename_node",
    OPERATION_FIELDS.rename,
    "Change a node's title. Links to it keep working.",
  ),
  operationTool(
    "move",
    "move_node",
    OPERATION_FIELDS.move,
    "Move a node with its subtree under parent_id, or reorder it there: last, unless after_id or before_id names a sibling. Links keep working.",
  ),
  operationTool(
    "delete",
    "delete_node",
    OPERATION_FIELDS.delete,
    "Delete a node. One with children needs recursive: true, which deletes them too. The owner can restore it.",
  ),
  defineTool({
    name: "apply_changes",
    description:
      'Up to 500 operations in order, all or none. Each takes the fields of its own tool, except note and request_id. expected_version is the version before this call. An add with ref: "x" can be used as "@x" (no version needed) in later ids, and as [[node:@x]] in any body.',
    effect: "changes",
    input: changeRequestSchema.shape,
    reply: write,
  }),
];
