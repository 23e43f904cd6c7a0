import { z } from "zod";
import { attachedFileSchema } from "./files";
import { actorSchema, nextCursorSchema, nodeLabelSchema } from "./nodes";

const listedFileSchema = attachedFileSchema.extend({
  created_at: z.string(),
  created_by: actorSchema,
  /** The first of the live nodes that draw or link it, and how many there are. */
  used_in: z.array(nodeLabelSchema),
  use_count: z.number(),
});
export type ListedFile = z.infer<typeof listedFileSchema>;

export const fileListSchema = z.object({
  /** Newest first. */
  files: z.array(listedFileSchema),
  total: z.number(),
  /** Content that several files share counts once. */
  total_bytes: z.number(),
  limit_bytes: z.number(),
  next_cursor: nextCursorSchema,
});
export type FileList = z.infer<typeof fileListSchema>;
