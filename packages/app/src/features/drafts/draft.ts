import { LIMITS } from "@aiwiki/protocol/limits";
import { bodySchema } from "@aiwiki/protocol/nodes";
import { byteLength } from "@aiwiki/protocol/text";
import { z } from "zod";

const textSchema = z.object({ title: z.string(), body_md: z.string() });
export type PageText = z.infer<typeof textSchema>;

const saveSchema = z.discriminatedUnion("op", [
  textSchema.extend({
    op: z.literal("rewrite"),
    node_id: z.string(),
    expected_version: z.number(),
  }),
  textSchema.extend({ op: z.literal("add"), parent_id: z.string().optional() }),
]);
/** The operation that saves a draft. */
export type Save = z.infer<typeof saveSchema>;

export const draftSchema = textSchema.extend({
  /** The node as it stood when the editing began. */
  base: textSchema.extend({ version: z.number() }),
  /** Where a new page goes, should the node be deleted meanwhile. */
  parent_id: z.string().nullable(),
  /** The page that "Save as new page" made, to which the draft belongs from then on. */
  added_id: z.string().optional(),
  /** The saves sent so far. They share a request id, so at most one of them has landed. */
  sent: z.object({ request_id: z.string(), saves: z.array(saveSchema) }).optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export function startDraft(node: Draft["base"] & Pick<Draft, "parent_id">): Draft {
  const { title, body_md, version, parent_id } = node;
  return { title, body_md, parent_id, base: { title, body_md, version } };
}

/** The server drops the spaces around a title. */
export function sameText(a: PageText, b: PageText): boolean {
  return a.title.trim() === b.title.trim() && a.body_md === b.body_md;
}

export function titleOf(draft: Draft): string {
  return draft.title.trim() || draft.base.title;
}

export function isEdited(draft: Draft): boolean {
  return !sameText(draft, draft.base);
}

/** A save loses nothing if the newer version has the text that the draft began with, or its own. */
export function conflictsWith(draft: Draft, current: PageText): boolean {
  const known = [draft.base, draft, ...(draft.sent?.saves ?? [])];
  return !known.some((text) => sameText(text, current));
}

/** Whether a page that was saved with the draft's text still has it, if only with more appended. */
export function survivesIn(draft: Draft, current: PageText): boolean {
  if (sameText(draft, current)) return true;
  if (sameText(draft.base, current) || draft.title.trim() !== current.title) return false;
  return current.body_md.startsWith(`${draft.body_md.trimEnd()}\n\n`);
}

/** Whether the draft changes this part. If not, Keep mine leaves it as others have made it. */
export function touches(draft: Draft, part: keyof PageText): boolean {
  return !sameText({ ...draft.base, [part]: draft[part] }, draft.base);
}

/** The draft as if it had begun from a newer version, which no save so far was meant for. */
export function rebased(draft: Draft, { title, body_md, version }: Draft["base"]): Draft {
  return {
    ...draft,
    title: touches(draft, "title") ? draft.title : title,
    body_md: touches(draft, "body_md") ? draft.body_md : body_md,
    base: { title, body_md, version },
    sent: undefined,
  };
}

type BodyProblem = { kind: "invalid" } | { kind: "tooLong"; size: number; max: number };

/** Sizes are in KB. */
export function bodyProblem(body: string): BodyProblem | null {
  if (bodySchema.safeParse(body).success) return null;
  const bytes = byteLength(body);
  if (bytes <= LIMITS.bodyBytes) return { kind: "invalid" };
  return { kind: "tooLong", size: Math.ceil(bytes / 1024), max: LIMITS.bodyBytes / 1024 };
}
