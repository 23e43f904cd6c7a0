import { LIMITS } from "@aiwiki/protocol/limits";
import { bodySchema } from "@aiwiki/protocol/nodes";
import { byteLength } from "@aiwiki/protocol/text";
import { z } from "zod";

const textSchema = z.object({ title: z.string(), body_md: z.string() });
export type PageText = z.infer<typeof textSchema>;

export const draftSchema = textSchema.extend({
  /** The node as it stood when the editing began. */
  base: textSchema.extend({ version: z.number() }),
  /** Where a new page goes, should the node be deleted meanwhile. */
  parent_id: z.string().nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

export function startDraft(node: Draft["base"] & Pick<Draft, "parent_id">): Draft {
  const { title, body_md, version, parent_id } = node;
  return { title, body_md, parent_id, base: { title, body_md, version } };
}

export function sameText(a: PageText, b: PageText): boolean {
  return a.title === b.title && a.body_md === b.body_md;
}

export function isEdited(draft: Draft): boolean {
  return !sameText(draft, draft.base);
}

/** A save loses nothing if the newer version has the text that the draft began with, or its own. */
export function conflictsWith(draft: Draft, current: PageText): boolean {
  return !sameText(current, draft.base) && !sameText(current, draft);
}

type BodyProblem = { kind: "invalid" } | { kind: "tooLong"; size: number; max: number };

/** Sizes are in KB. */
export function bodyProblem(body: string): BodyProblem | null {
  if (bodySchema.safeParse(body).success) return null;
  const bytes = byteLength(body);
  if (bytes <= LIMITS.bodyBytes) return { kind: "invalid" };
  return { kind: "tooLong", size: Math.ceil(bytes / 1024), max: LIMITS.bodyBytes / 1024 };
}
