import { z } from "zod";
import { readNodeId } from "./addresses";
import { undrawnDiagramSchema } from "./drawings/model";
import { LIMITS } from "./limits";
import { bodySchema, nodeLabelSchema, nodeNameSchema, titleSchema } from "./nodes";
import { fitsInBytes, lineOfText, markdownText, storableText } from "./text";

const REF_NAME = /^[\w-]{1,64}$/;

export function isRef(id: string): boolean {
  return id.startsWith("@");
}

/** A list that is counted before its items are checked, so that an oversized one is refused at once. */
export function boundedList<Item extends z.ZodType>(
  item: Item,
  max: number,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z
    .custom<z.input<Item>[]>(
      (list) => Array.isArray(list) && list.length >= 1 && list.length <= max,
      `must be a list of 1 to ${max} items`,
    )
    .pipe(z.array(item));
}

const targetSchema = z
  .string()
  .trim()
  .overwrite((given) =>
    isRef(given) && REF_NAME.test(given.slice(1)) ? given : (readNodeId(given) ?? ""),
  )
  .min(
    1,
    "must be a node's id, its first eight characters, its address, or the @ref of an earlier add",
  );

const versionSchema = z
  .int()
  .min(0)
  .max(2 ** 31 - 1);

// The version may be left out only for an @ref, or by append; `operationSchema` checks that.
const existing = { node_id: targetSchema, expected_version: versionSchema.optional() };
const place = { after_id: targetSchema.optional(), before_id: targetSchema.optional() };

const findAndReplace = { find: markdownText.min(1, "must not be empty"), replace: bodySchema };

const editSchema = z.strictObject({ ...findAndReplace, all: z.boolean().optional() });
export type Edit = z.infer<typeof editSchema>;

/** Each operation's own fields. */
export const OPERATION_FIELDS = {
  add: {
    title: titleSchema,
    body_md: markdownText.optional(),
    parent_id: nodeNameSchema.optional(),
    ...place,
    split_headings: z.boolean().optional(),
    ref: z
      .string()
      .overwrite((name) => name.replace(/^@/, ""))
      .regex(REF_NAME, 'must be 1 to 64 letters, digits, "_" or "-"')
      .optional(),
  },
  rewrite: { ...existing, body_md: bodySchema, title: titleSchema.optional() },
  patch: { ...existing, edits: boundedList(editSchema, LIMITS.editsPerPatch) },
  append: {
    ...existing,
    node_id: nodeNameSchema,
    text: bodySchema,
    heading: lineOfText(500).optional(),
  },
  rename: { ...existing, title: titleSchema },
  move: { ...existing, parent_id: nodeNameSchema, ...place },
  delete: { ...existing, recursive: z.boolean().optional() },
  replace: { ...findAndReplace, under_id: nodeNameSchema.optional() },
  merge: { ...existing, into_id: targetSchema, drop_body: z.boolean().optional() },
  split: existing,
  restore: { ...existing, version: versionSchema },
};

const anyOperationSchema = z.discriminatedUnion("op", [
  z.strictObject({ op: z.literal("add"), ...OPERATION_FIELDS.add }),
  z.strictObject({ op: z.literal("rewrite"), ...OPERATION_FIELDS.rewrite }),
  z.strictObject({ op: z.literal("patch"), ...OPERATION_FIELDS.patch }),
  z.strictObject({ op: z.literal("append"), ...OPERATION_FIELDS.append }),
  z.strictObject({ op: z.literal("rename"), ...OPERATION_FIELDS.rename }),
  z.strictObject({ op: z.literal("move"), ...OPERATION_FIELDS.move }),
  z.strictObject({ op: z.literal("delete"), ...OPERATION_FIELDS.delete }),
  z.strictObject({ op: z.literal("replace"), ...OPERATION_FIELDS.replace }),
  z.strictObject({ op: z.literal("merge"), ...OPERATION_FIELDS.merge }),
  z.strictObject({ op: z.literal("split"), ...OPERATION_FIELDS.split }),
  z.strictObject({ op: z.literal("restore"), ...OPERATION_FIELDS.restore }),
]);
export type Operation = z.infer<typeof anyOperationSchema>;
export type OperationOf<Name extends Operation["op"]> = Extract<Operation, { op: Name }>;

/** The rules that span an operation's fields. */
export function checkOperation(operation: Operation, context: z.RefinementCtx): void {
  function refuse(field: string, message: string): void {
    context.addIssue({ code: "custom", path: [field], message });
  }
  if ("after_id" in operation && operation.after_id && operation.before_id) {
    refuse("before_id", "cannot be given together with after_id");
  }
  if (operation.op === "add") {
    const body = operation.body_md ?? "";
    if (!fitsInBytes(body, operation.split_headings ? LIMITS.documentBytes : LIMITS.bodyBytes)) {
      refuse(
        "body_md",
        `must be at most ${LIMITS.bodyBytes} bytes of UTF-8, or ${LIMITS.documentBytes} with split_headings`,
      );
    }
    return;
  }
  if (operation.op === "append" || operation.op === "replace") return;
  if (!isRef(operation.node_id) && operation.expected_version === undefined) {
    refuse("expected_version", "is required: the version at which you last saw the node");
  }
}

export const operationSchema = anyOperationSchema.superRefine(checkOperation);

export const requestIdSchema = lineOfText(200);

const noteSchema = storableText
  .overwrite((note) => note.replace(/\s+/g, " "))
  .trim()
  .max(LIMITS.noteCharacters, `must be at most ${LIMITS.noteCharacters} characters`);

export const changeRequestSchema = z.strictObject({
  operations: boundedList(operationSchema, LIMITS.operationsPerChange),
  note: noteSchema.optional(),
  request_id: requestIdSchema.optional(),
});

/** Over HTTP, one actor's changes with the same `run_key` make a run that no other change joins. */
export const httpChangeRequestSchema = changeRequestSchema.extend({
  run_key: lineOfText(200).optional(),
  /** Keeps links by title as the text that they are. */
  verbatim: z.boolean().optional(),
});
export type ChangeRequest = z.infer<typeof httpChangeRequestSchema>;

const replaceCountsSchema = z.object({
  nodes: z.number(),
  matches: z.number(),
  /** Further matches, which stay as they are. */
  in_link_targets: z.number(),
});
export type ReplaceCounts = z.infer<typeof replaceCountsSchema>;

export const replacePreviewSchema = replaceCountsSchema.extend({
  /** A few of the lines, as they would read. */
  samples: z.array(nodeLabelSchema.extend({ line: z.string() })),
});
export type ReplacePreview = z.infer<typeof replacePreviewSchema>;

const outcomeSchema = z.object({
  /** For a merge the node that stays, and for a replace the top of the subtree. */
  id: z.string(),
  /** The node's version after the whole change. */
  version: z.number(),
  title: z.string(),
  /** False where the operation left the node as it was, and so made no version. */
  changed: z.boolean(),
  /** How many nodes below it were added, deleted or restored with it, or how many children a merge moved. */
  descendants: z.number().optional(),
  /** An older sibling of an added node that has the same title. */
  same_title_id: z.string().optional(),
  /** The version that holds the old text, after a rewrite that dropped over half of it. */
  shortened_from_version: z.number().optional(),
  /** Link targets in the written text that are deleted, unknown or in another wiki. */
  missing_links: z.array(z.string()).optional(),
  /** Files that the written text draws or links, and that the wiki does not have. */
  missing_files: z.array(z.string()).optional(),
  /** The links by title or bare id that it wrote. Those that match one node became node links. */
  named_links: z
    .array(z.object({ name: z.string(), matches: z.enum(["none", "one", "several"]) }))
    .optional(),
  /** Links from live nodes that lead nowhere after a delete. */
  broken_links: z.number().optional(),
  replaced: replaceCountsSchema.optional(),
  /** The children that a split made. */
  sections: z.array(nodeLabelSchema).optional(),
  /** The kinds of credential that the written text seems to hold. */
  credentials: z.array(z.string()).optional(),
  /** The diagrams that it wrote and that are shown as code. */
  undrawn_diagrams: z.array(undrawnDiagramSchema).optional(),
});
export type Outcome = z.infer<typeof outcomeSchema>;

export const changeResultSchema = z.object({
  /** Null where no operation changed anything. */
  change_id: z.string().nullable(),
  revision: z.number(),
  /** One per operation. */
  nodes: z.array(outcomeSchema),
});
export type ChangeResult = z.infer<typeof changeResultSchema>;
