import { z } from "zod";
import { partOfSchema } from "./history";
import { LIMITS } from "./limits";
import { actorSchema, nextCursorSchema, nodeIdSchema, nodeLabelSchema, pathSchema } from "./nodes";
import { boundedList, requestIdSchema } from "./operations";

/** In the order in which Review lists them. */
export const REVIEW_KINDS = ["deleted", "changed", "moved", "extended", "added"] as const;
export type ReviewKind = (typeof REVIEW_KINDS)[number];

const authorshipSchema = z.object({
  actor: actorSchema,
  note: z.string().nullable(),
  change_id: z.string(),
  part_of: partOfSchema.nullable(),
  created_at: z.string(),
});
export type Authorship = z.infer<typeof authorshipSchema>;

const hunkSchema = authorshipSchema.extend({
  field: z.enum(["title", "body"]),
  /** `hides` is an addition that takes text out of the reader's sight, as a comment around it does. */
  effect: z.enum(["alters", "hides", "adds"]),
  /** Lines, each with its line end: as the member knew them, and as they stand from `line` on. */
  before: z.string(),
  after: z.string(),
  line: z.number(),
  above: z.string(),
  below: z.string(),
  /** Where several edits made it, the first. The fields above are those of the latest. */
  first: authorshipSchema.nullable(),
  /** Whether the member has edited these lines too. */
  has_own_edits: z.boolean(),
});
export type Hunk = z.infer<typeof hunkSchema>;

const credentialSchema = z.object({ kind: z.string(), text: z.string() });
export type Credential = z.infer<typeof credentialSchema>;

const reviewPageSchema = nodeLabelSchema.extend({
  path: pathSchema,
  version: z.number(),
  kind: z.enum(REVIEW_KINDS),
  added_lines: z.number(),
  removed_lines: z.number(),
  actors: z.array(actorSchema),
  hunks: z.array(hunkSchema),
  /** The pages that were added or deleted with it. */
  descendants: z.number(),
  /** Links from live pages to those that were deleted. */
  broken_links: z.number(),
  merged_into: nodeLabelSchema.nullable(),
  /** Where it stood, and the fields of a `move` that puts it back. That is null if the parent is gone. */
  moved: authorshipSchema
    .extend({
      from: pathSchema,
      back: z
        .object({
          parent_id: z.string(),
          after_id: z.string().optional(),
          before_id: z.string().optional(),
        })
        .nullable(),
    })
    .nullable(),
  /** What its unchecked edits wrote that looks like one, even if only history holds it now. */
  credentials: z.array(credentialSchema),
});
export type ReviewPage = z.infer<typeof reviewPageSchema>;

export function onlyAdds({ kind, credentials }: ReviewPage): boolean {
  return (kind === "extended" || kind === "added") && credentials.length === 0;
}

export const reviewSchema = z.object({
  revision: z.number(),
  total: z.number(),
  /** How many of them only add. */
  additions: z.number(),
  pages: z.array(reviewPageSchema),
  link_titles: z.record(z.string(), z.string()),
  next_cursor: nextCursorSchema,
});
export type Review = z.infer<typeof reviewSchema>;

const revisionSchema = z.int().min(0).optional();

const shownNodeSchema = z.strictObject({
  id: nodeIdSchema,
  version: z.int32().min(1),
  /** For a subtree: the revision that was shown. */
  revision: revisionSchema,
});
export type ShownNode = z.infer<typeof shownNodeSchema>;

export const markRequestSchema = z.strictObject({
  nodes: boundedList(shownNodeSchema, LIMITS.nodesPerMark).optional(),
  revision: revisionSchema,
  only_additions: z.boolean().optional(),
  request_id: requestIdSchema.optional(),
});
export type MarkRequest = z.infer<typeof markRequestSchema>;
