import type { Reader } from "../access/permissions";
import type { Database } from "../../database/connect";
import type { Content } from "./chunks";
import { contentOf, findFile } from "./file-details";
import { previewOf } from "./previews";

/** A file, or a smaller copy of a picture, ready to be read. */
export interface OpenFile extends Content {
  name: string;
}

export interface FileRequest {
  id: string;
  /** The most pixels that a picture need be wide. Other files ignore it. */
  width?: number | undefined;
  hungUp?: AbortSignal | undefined;
}

export async function openFile(
  db: Database,
  reader: Reader,
  { id, width, hungUp }: FileRequest,
): Promise<OpenFile> {
  const file = await findFile(db, reader, id);
  const preview = width === undefined ? undefined : await previewOf(db, file, width, hungUp);
  return { name: file.name, ...(preview ?? contentOf(db, file)) };
}
