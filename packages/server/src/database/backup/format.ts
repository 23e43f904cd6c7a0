import { escapeIdentifier } from "pg";
import { z } from "zod";

// A backup is gzipped lines. The first is the header, as JSON. Then come the header's tables in
// order, each as rows in the text format of Postgres's COPY and closed by END_OF_TABLE. It holds
// no schema: migrations make that, on whichever version of Postgres receives it.

export const FORMAT = "aiwiki-backup";

/** COPY escapes backslashes, so no row reads like this. */
export const END_OF_TABLE = "\\.";

/** What zlib gives at a time. Its default is far shorter than the row of a file's chunk. */
export const PIECE_BYTES = 256 * 1024;

const tableSchema = z.object({ name: z.string(), columns: z.array(z.string()) });
export type Table = z.infer<typeof tableSchema>;

export const headerSchema = z.object({
  format: z.literal(FORMAT),
  created_at: z.string(),
  /** The last migration that the database had run. */
  migration: z.string(),
  tables: z.array(tableSchema),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
});
export type Header = z.infer<typeof headerSchema>;

export function copyTarget({ name, columns }: Table): string {
  return `${escapeIdentifier(name)} (${columns.map(escapeIdentifier).join(", ")})`;
}
