import { z } from "zod";
import { nextCursorSchema, nodeLabelSchema, pathSchema } from "./nodes";

/** In the order of a report. */
export const FINDING_KINDS = [
  "broken_links",
  "missing_files",
  "like_titles",
  "like_bodies",
  "oversized",
  "empty",
  "overcrowded",
  "untouched",
] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

const brokenLinkSchema = z.object({
  /** A node link's target is `deleted` or `unknown`. A `title` or `file` link is only text. An `attachment` is not in the wiki. */
  reason: z.enum(["deleted", "unknown", "title", "file", "attachment"]),
  /** A node's id, the whole `[[Title]]`, a file's path, or `attachment:<id>`. */
  target: z.string(),
  /** The deleted node, or the one checked node that has the title. */
  node: nodeLabelSchema.nullable(),
});
export type BrokenLink = z.infer<typeof brokenLinkSchema>;

const foundNodeSchema = nodeLabelSchema.extend({
  version: z.number(),
  locked: z.boolean(),
  updated_at: z.string(),
  path: pathSchema,
});
export type FoundNode = z.infer<typeof foundNodeSchema>;

const findingSchema = z.object({
  /** The node to mend, or the first few of those that are alike, the longest first. */
  nodes: z.array(foundNodeSchema),
  /** How many nodes are alike, or a node's bytes or children. */
  amount: z.number().optional(),
  link: brokenLinkSchema.optional(),
  /** Leads to the findings of its kind that follow it, also once it is mended. */
  cursor: z.string(),
});
export type Finding = z.infer<typeof findingSchema>;

const findingGroupSchema = z.object({
  kind: z.enum(FINDING_KINDS),
  count: z.number(),
  findings: z.array(findingSchema),
  has_more: z.boolean(),
});
export type FindingGroup = z.infer<typeof findingGroupSchema>;

export const checkReportSchema = z.object({
  node_count: z.number(),
  /** Only the kinds that have findings. */
  groups: z.array(findingGroupSchema),
  next_cursor: nextCursorSchema,
});
export type CheckReport = z.infer<typeof checkReportSchema>;
