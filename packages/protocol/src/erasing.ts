import { z } from "zod";
import { fileSchema } from "./files";
import { LIMITS } from "./limits";
import { bodySchema, nodeLabelSchema } from "./nodes";
import { firstCharacters } from "./text";

export const ERASED = "[erased]";

export const erasableTextSchema = bodySchema
  .trim()
  .refine(
    (text) => firstCharacters(text, LIMITS.leastErasedCharacters - 1) !== text,
    `must be at least ${LIMITS.leastErasedCharacters} characters`,
  );

export const erasureSchema = z.object({
  /** Null for a dry run, and where nothing held the text. */
  change_id: z.string().nullable(),
  revision: z.number(),
  /** How many of each held the text. `others` are recent queries, stored replies and names. */
  counts: z.object({
    nodes: z.number(),
    deleted_nodes: z.number(),
    versions: z.number(),
    notes: z.number(),
    others: z.number(),
  }),
  /** The first of the pages that hold it. */
  pages: z.array(nodeLabelSchema.extend({ where: z.enum(["text", "deleted", "history"]) })),
  /** The first of the text files that hold it. They are not changed: an owner erases each whole. */
  files: z.array(fileSchema).default([]),
});
export type Erasure = z.infer<typeof erasureSchema>;

export function placesIn({ counts }: Pick<Erasure, "counts">): number {
  return Object.values(counts).reduce((sum, count) => sum + count);
}
