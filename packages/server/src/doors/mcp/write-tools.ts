import {
  type ChangeRequest,
  changeRequestSchema,
  checkOperation,
  type Operation,
  OPERATION_FIELDS,
} from "@aiwiki/protocol/operations";
import { z } from "zod";
import { readInput } from "../../support/read-input";
import { applyChange } from "../../features/tree/write/apply-change";
import { previewReplace } from "../../features/tree/write/replace/preview";
import { mention } from "./format";
import { defineTool, type ToolContext, type WikiTool } from "./tool";
import { countsText, writeReply } from "./write-reply";

/** No node is ever at version 0, so where the version may be left out, 0 is a blank and no check. */
function withoutBlankVersion(operation: Operation): Operation {
  const isBlank = operation.op === "append" && operation.expected_version === 0;
  return isBlank ? { ...operation, expected_version: undefined } : operation;
}

async function write({ db, access, room }: ToolContext, request: ChangeRequest): Promise<string> {
  const operations = request.operations.map(withoutBlankVersion);
  const { nodes } = await applyChange(db, access, { ...request, operations });
  return writeReply(operations, nodes, room);
}

const rulesBetweenFields = z.custom<Operation>().superRefine(checkOperation);

function writeOne(
  context: ToolContext,
  { note, request_id, ...operation }: Operation & Omit<ChangeRequest, "operations">,
): Promise<string> {
  const operations = [readInput(rulesBetweenFields, operation)];
  return write(context, { operations, note, request_id });
}

const { note, request_id } = changeRequestSchema.shape;
const { ref: _ref, ...addFields } = OPERATION_FIELDS.add;

// A retry is made safe by the version that it checks or, without one, by a request_id.
const RETRIED_BY_VERSION = {
  expected_version: OPERATION_FIELDS.rewrite.expected_version.unwrap(),
  note,
};
const RETRIED_BY_ID = { note, request_id };

export const writeTools: WikiTool[] = [
  defineTool({
    name: "add_node",
    description:
      "Add a node under parent_id (default: the root), last unless after_id or before_id names a sibling. body_md is markdown, without the title; link with [[node:ID]], [[node:ID|label]] or [[Title]]. split_headings makes a long document a subtree, one node per heading. note says why, for history. Resending the same request_id never adds twice.",
    effect: "adds",
    input: { ...addFields, ...RETRIED_BY_ID },
    reply: (context, input) => writeOne(context, { op: "add", ...input }),
  }),
  defineTool({
    name: "rewrite_node",
    description:
      "Replace a node's whole body, and optionally its title. Its children stay. Prefer patch_node for small edits. expected_version is the version you last saw.",
    effect: "changes",
    input: { ...OPERATION_FIELDS.rewrite, ...RETRIED_BY_VERSION },
    reply: (context, input) => writeOne(context, { op: "rewrite", ...input }),
  }),
  defineTool({
    name: "patch_node",
    description:
      "Edit part of a body. Each find is literal text that must occur exactly once, unless all is true; edits apply in order.",
    effect: "changes",
    input: { ...OPERATION_FIELDS.patch, ...RETRIED_BY_VERSION },
    reply: (context, input) => writeOne(context, { op: "patch", ...input }),
  }),
  defineTool({
    name: "append_to_node",
    description:
      "Add text to the end of a body, or of its section under heading, as a new paragraph or as more items of its last list. Needs no read first.",
    effect: "adds",
    input: { ...OPERATION_FIELDS.append, ...RETRIED_BY_ID },
    reply: (context, input) => writeOne(context, { op: "append", ...input }),
  }),
  defineTool({
    name: "rename_node",
    description: "Change a node's title. Links to it keep working.",
    effect: "changes",
    input: { ...OPERATION_FIELDS.rename, ...RETRIED_BY_VERSION },
    reply: (context, input) => writeOne(context, { op: "rename", ...input }),
  }),
  defineTool({
    name: "move_node",
    description:
      "Move a node with its subtree under parent_id, or reorder it there: last, unless after_id or before_id names a sibling. Links keep working.",
    effect: "changes",
    input: { ...OPERATION_FIELDS.move, ...RETRIED_BY_VERSION },
    reply: (context, input) => writeOne(context, { op: "move", ...input }),
  }),
  defineTool({
    name: "delete_node",
    description:
      "Delete a node. One with children needs recursive: true, which deletes them too. The owner can restore it.",
    effect: "changes",
    input: { ...OPERATION_FIELDS.delete, ...RETRIED_BY_VERSION },
    reply: (context, input) => writeOne(context, { op: "delete", ...input }),
  }),
  defineTool({
    name: "replace_text",
    description:
      "Replace literal, case-sensitive text in every title and body (or those under under_id), except in link targets. dry_run only counts and shows samples. Retry only with the same request_id.",
    effect: "changes",
    input: { ...OPERATION_FIELDS.replace, dry_run: z.boolean().optional(), ...RETRIED_BY_ID },
    async reply(context, { dry_run, ...input }) {
      if (!dry_run) return writeOne(context, { op: "replace", ...input });
      const { samples, ...counts } = await previewReplace(context.db, context.access, input);
      const lines = samples.map((sample) => `${mention(sample)}: ${sample.line}`);
      return [`Would replace ${countsText(counts)}`, ...lines].join("\n");
    },
  }),
  defineTool({
    name: "merge_node",
    description:
      "Merge a duplicate into into_id, which gains its children and, unless drop_body, its body. All links to it then lead there.",
    effect: "changes",
    input: { ...OPERATION_FIELDS.merge, ...RETRIED_BY_VERSION },
    reply: (context, input) => writeOne(context, { op: "merge", ...input }),
  }),
  defineTool({
    name: "split_node",
    description: "Turn the headings of an overgrown body into child nodes, in place.",
    effect: "changes",
    input: { ...OPERATION_FIELDS.split, ...RETRIED_BY_VERSION },
    reply: (context, input) => writeOne(context, { op: "split", ...input }),
  }),
  defineTool({
    name: "apply_changes",
    description:
      'Up to 500 operations in order, all or none. Each takes the fields of its own tool, except note, request_id and dry_run. expected_version is the version before this call. An add with ref: "x" can be used as "@x" (no version needed) in later ids, and as [[node:@x]] in any body.',
    effect: "changes",
    input: changeRequestSchema.shape,
    reply: write,
  }),
];
