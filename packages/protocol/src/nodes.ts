import { z } from "zod";
import { readNodeId } from "./addresses";
import { drawingsSchema } from "./drawings/model";
import { filesByIdSchema } from "./files";
import { LIMITS } from "./limits";
import { fitsInBytes, lineOfText, markdownText } from "./text";

export const titleSchema = lineOfText(LIMITS.titleCharacters);

export const bodySchema = markdownText.refine(
  (body) => fitsInBytes(body, LIMITS.bodyBytes),
  `must be at most ${LIMITS.bodyBytes} bytes of UTF-8; split it into several nodes`,
);

/** Takes a uuid, a short id or an address, and gives the uuid or short id. */
export const nodeIdSchema = z
  .string()
  .overwrite((given) => readNodeId(given) ?? "")
  .min(1, "must be a node's id, its first eight characters, or its address");

/** The same, or else a title, which the server looks up. */
export const nodeNameSchema = z
  .string()
  .overwrite((given) => readNodeId(given) ?? given)
  .pipe(titleSchema);

export const actorSchema = z.object({ kind: z.enum(["user", "agent"]), name: z.string() });
export type NamedActor = z.infer<typeof actorSchema>;
export type ActorKind = NamedActor["kind"];

export const nodeLabelSchema = z.object({ id: z.string(), title: z.string() });
export type NodeLabel = z.infer<typeof nodeLabelSchema>;

/** A node's ancestors, from the root down to its parent. */
export const pathSchema = z.array(nodeLabelSchema);

/** `node` guards its text, title and place against agents, and `subtree` all below it too. */
export const lockSchema = z.enum(["node", "subtree", "none"]);
export type Lock = z.infer<typeof lockSchema>;

// A server from before these fields leaves them out.
const flags = {
  /** Whether a lock guards it: its own, or one above it. */
  locked: z.boolean().optional(),
  lock: lockSchema.optional(),
  /** Whether it differs from what the member who asks has checked. */
  unchecked: z.boolean().optional(),
};

export const outlineNodeSchema = nodeLabelSchema.extend({
  ...flags,
  parent_id: z.string().nullable(),
  version: z.number(),
  child_count: z.number(),
  /** Levels below the node that was asked for. */
  depth: z.number(),
});
export type OutlineNode = z.infer<typeof outlineNodeSchema>;

export const nextCursorSchema = z.string().nullable();

export const outlineSchema = z.object({
  nodes: z.array(outlineNodeSchema),
  next_cursor: nextCursorSchema,
});
export type Outline = z.infer<typeof outlineSchema>;

export const nodeSchema = nodeLabelSchema.extend({
  parent_id: z.string().nullable(),
  body_md: z.string(),
  version: z.number(),
  child_count: z.number(),
  updated_at: z.string(),
  updated_by: actorSchema,
  path: pathSchema,
  /** The first of the nodes that link here; `backlinks_cursor` leads to the rest. */
  backlinks: z.array(nodeLabelSchema),
  backlinks_cursor: nextCursorSchema,
  ...flags,
});
export type WikiNode = z.infer<typeof nodeSchema>;

const sectionSchema = outlineNodeSchema.extend({
  body_md: z.string(),
  /** The first of its children, to list as links. Empty where they follow as subsections. */
  children: z.array(nodeLabelSchema),
});
export type Section = z.infer<typeof sectionSchema>;

/** Where `[text](#anchor)` leads, when that is not on the page. */
const headingLinkSchema = nodeLabelSchema.extend({
  anchor: z.string(),
  /** The anchor of the place in that node's body. Null where its title is meant. */
  place: z.string().nullable(),
});
export type HeadingLink = z.infer<typeof headingLinkSchema>;

export const pageSchema = z.object({
  node: nodeSchema,
  /** In reading order. With `cursor`, the next batch. */
  sections: z.array(sectionSchema),
  /** The current title of each live node that these bodies link to. Other links are missing. */
  link_titles: z.record(z.string(), z.string()),
  heading_links: z.array(headingLinkSchema).optional(),
  /** Left out where these bodies have no code to colour, diagram or formula. */
  drawings: drawingsSchema.optional(),
  /** The files that these bodies name. A server from before files leaves it out. */
  files: filesByIdSchema.optional(),
  next_cursor: nextCursorSchema,
  // A server from before these two leaves them out.
  /** The largest page that ends where this one begins, or else its parent. */
  previous: nodeLabelSchema.nullable().optional(),
  /** The first node that this page doesn't show whole. It comes with the last batch. */
  next: nodeLabelSchema.nullable().optional(),
});
export type Page = z.infer<typeof pageSchema>;
