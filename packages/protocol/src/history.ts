import { z } from "zod";
import { LIMITS } from "./limits";
import { actorSchema, nextCursorSchema, nodeLabelSchema, pathSchema } from "./nodes";
import { requestIdSchema } from "./operations";

const versionOpSchema = z.enum(["create", "rewrite", "rename", "move", "delete", "restore"]);
export type VersionOp = z.infer<typeof versionOpSchema>;

/** Null for what was written before lines were counted. */
const lineCounts = {
  added_lines: z.number().nullable().default(null),
  removed_lines: z.number().nullable().default(null),
};

const undoneBySchema = z.object({
  change_id: z.string(),
  actor: actorSchema,
  created_at: z.string(),
});
export type UndoneBy = z.infer<typeof undoneBySchema>;

/** The larger operation to which a step belongs. */
export const partOfSchema = z.enum(["merge", "split", "replace"]);
export type PartOf = z.infer<typeof partOfSchema>;

const stepFacts = {
  part_of: partOfSchema.nullable().default(null),
  ...lineCounts,
  /** The undo that has taken this step back. */
  undone_by: undoneBySchema.nullable().default(null),
};

/** For an erasure, the number of places that held the text. */
const erased = z.number().nullable().default(null);

/** One step of a node's history: `op` took it from `version` to the next. A create is version 0. */
const versionSchema = z.object({
  version: z.number(),
  op: versionOpSchema,
  actor: actorSchema,
  note: z.string().nullable(),
  change_id: z.string(),
  created_at: z.string(),
  is_undo: z.boolean().default(false),
  erased,
  ...stepFacts,
});
export type Version = z.infer<typeof versionSchema>;

const nodeStateSchema = nodeLabelSchema.extend({ version: z.number(), deleted: z.boolean() });

export const versionListSchema = z.object({
  node: nodeStateSchema,
  versions: z.array(versionSchema),
  next_cursor: nextCursorSchema,
});
export type VersionList = z.infer<typeof versionListSchema>;

export const versionDetailSchema = versionSchema.extend({
  snapshot_title: z.string(),
  snapshot_body: z.string(),
  snapshot_parent_id: z.string().nullable(),
  snapshot_deleted: z.boolean(),
  /** The path to the old parent, as that parent stands today. */
  snapshot_path: pathSchema,
  /** Whether this step changed the node's parent or its place among its siblings. */
  moved: z.boolean(),
  /** The node just after this step. */
  after: z.object({ title: z.string(), body_md: z.string(), path: pathSchema }),
  current: nodeStateSchema.extend({ body_md: z.string() }),
  /** The current title of each live node that these bodies link to. */
  link_titles: z.record(z.string(), z.string()),
});
export type VersionDetail = z.infer<typeof versionDetailSchema>;

/** A step within a change. `title` and `deleted` are the node's current ones. */
export const changedNodeSchema = z.object({
  node_id: z.string(),
  title: z.string(),
  deleted: z.boolean(),
  version: z.number(),
  op: versionOpSchema,
  ...stepFacts,
});
export type ChangedNode = z.infer<typeof changedNodeSchema>;

const changeSchema = z.object({
  id: z.string(),
  run_id: z.string(),
  revision: z.number(),
  actor: actorSchema,
  note: z.string().nullable(),
  is_undo: z.boolean(),
  erased,
  ...lineCounts,
  created_at: z.string(),
  version_count: z.number(),
  /** The first of its steps; `versions_cursor` leads to the rest. */
  versions: z.array(changedNodeSchema),
  versions_cursor: nextCursorSchema,
});
export type Change = z.infer<typeof changeSchema>;

export const changeListSchema = z.object({
  changes: z.array(changeSchema),
  next_cursor: nextCursorSchema,
});
export type ChangeList = z.infer<typeof changeListSchema>;

/** One actor's changes with gaps under ten minutes, or with one `run_key`. */
const runSchema = z.object({
  id: z.string(),
  actor: actorSchema,
  started_at: z.string(),
  ended_at: z.string(),
  /** The wiki's revision after the run's latest change. */
  revision: z.number(),
  change_count: z.number(),
  version_count: z.number(),
  erased,
  ...lineCounts,
  /** The latest note among its changes. */
  note: z.string().nullable(),
  /** A few of the nodes that it touched last. */
  nodes: z.array(nodeLabelSchema),
});
export type Run = z.infer<typeof runSchema>;

export const runListSchema = z.object({ runs: z.array(runSchema), next_cursor: nextCursorSchema });
export type RunList = z.infer<typeof runListSchema>;

/** Neighbouring lines that changed. `line` is where they are in the later text, from 1. */
const changedLinesSchema = z.object({
  line: z.number(),
  removed: z.array(z.string()),
  added: z.array(z.string()),
});
export type ChangedLines = z.infer<typeof changedLinesSchema>;

const textDiffSchema = z.object({
  title: z.string(),
  /** Null unless it was renamed. */
  old_title: z.string().nullable(),
  hunks: z.array(changedLinesSchema),
});
export type TextDiff = z.infer<typeof textDiffSchema>;

/** What all the steps from `from_version` to `version` did to a node. */
const nodeDiffSchema = textDiffSchema.extend({
  id: z.string(),
  from_version: z.number(),
  version: z.number(),
  effect: z.enum(["added", "changed", "deleted", "restored"]),
  /** For a node that a merge deleted. */
  merged_into: nodeLabelSchema.nullable(),
  moved: z.boolean(),
  parent: nodeLabelSchema.nullable(),
  changed_at: z.string(),
  actors: z.array(actorSchema),
  notes: z.array(z.string()),
  /** Leads to the nodes after it. */
  cursor: z.string(),
});
export type NodeDiff = z.infer<typeof nodeDiffSchema>;

export const netDiffSchema = z.object({
  total: z.number(),
  nodes: z.array(nodeDiffSchema),
  next_cursor: nextCursorSchema,
});
export type NetDiff = z.infer<typeof netDiffSchema>;

/** The top of a deleted subtree. Restoring `version - 1` at `version` brings it back. */
const deletedNodeSchema = nodeLabelSchema.extend({
  version: z.number(),
  deleted_at: z.string(),
  deleted_by: actorSchema,
  descendants: z.number(),
  path: pathSchema,
  /** While this holds, it comes back under the root and not at `path`. */
  parent_deleted: z.boolean().default(false),
  merged_into: nodeLabelSchema.nullable().default(null),
});
export type DeletedNode = z.infer<typeof deletedNodeSchema>;

export const deletedListSchema = z.object({
  nodes: z.array(deletedNodeSchema),
  next_cursor: nextCursorSchema,
});
export type DeletedList = z.infer<typeof deletedListSchema>;

// A longer list holds something else, and is refused before each item is checked.
const MOST_IDS_IN_A_REQUEST = Math.floor(LIMITS.requestBytes / 36);

export const undoRequestSchema = z.strictObject({
  change_ids: z.array(z.guid().toLowerCase()).min(1).max(MOST_IDS_IN_A_REQUEST).optional(),
  run_id: z.guid().optional(),
  dry_run: z.boolean().optional(),
  /** A dry run's revision. The undo is refused if it would now do anything else. */
  revision: z.int().min(0).optional(),
  request_id: requestIdSchema.optional(),
});
export type UndoRequest = z.infer<typeof undoRequestSchema>;

const skipReasonSchema = z.enum([
  "changed_since",
  "already_undone",
  "holds_kept_nodes",
  "would_cycle",
  "shares_text",
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

const partialReasonSchema = z.enum([
  ...skipReasonSchema.exclude(["already_undone"]).options,
  "parent_deleted",
]);
export type PartialReason = z.infer<typeof partialReasonSchema>;

const reportedNodeSchema = nodeLabelSchema.extend({
  /** Where text could not be merged: the version from before the edits that stay. */
  conflict_version: z.number().optional(),
});

const undoneNodeSchema = reportedNodeSchema.extend({
  effect: z.enum(["reverted", "deleted", "revived"]),
  /** Why the node is not wholly as it was before the changes. */
  partly: partialReasonSchema.optional(),
});

export const undoResultSchema = z.object({
  /** Null for a dry run, and where every node was skipped. */
  change_id: z.string().nullable(),
  revision: z.number(),
  undone: z.array(undoneNodeSchema),
  skipped: z.array(reportedNodeSchema.extend({ reason: skipReasonSchema })),
});
export type UndoResult = z.infer<typeof undoResultSchema>;
