import { z } from "zod";

/** Beside the root's markdown file: the folder of the wiki's files, and the list of them. */
export const FILES_FOLDER = "files";
export const FILES_LIST = "files.json";

/** Gives back the names that a disk would not take, and the files that no page names. */
export const filesListSchema = z.object({
  format: z.literal("aiwiki-files"),
  files: z.array(z.object({ path: z.string(), name: z.string() })),
});
export type FilesList = z.infer<typeof filesListSchema>;

export interface ExportCounts {
  pages: number;
  files: number;
}

/** The zip's comment, and so its last bytes. */
export function closingNote({ pages, files }: ExportCounts): string {
  return `An export of AI Editable Wiki. Pages: ${pages}. Files: ${files}.`;
}

const CLOSING_NOTE = /An export of AI Editable Wiki\. Pages: (\d+)\. Files: (\d+)\.$/;

/** How much of a download's end `readClosingNote` needs. */
export const CLOSING_NOTE_BYTES = 100;

/** Null for a download that is no whole export. A proxy can pass a cut off as a clean end. */
export function readClosingNote(end: Uint8Array): ExportCounts | null {
  const note = CLOSING_NOTE.exec(String.fromCharCode(...end.subarray(-CLOSING_NOTE_BYTES)));
  return note && { pages: Number(note[1]), files: Number(note[2]) };
}
