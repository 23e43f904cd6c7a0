import type { Reader } from "../access/permissions";
import type { Database } from "../../database/connect";
import { type ByteRange, readChunks } from "./chunks";
import { findFile } from "./file-details";

/** A file, or a smaller copy of a picture, ready to be read. */
export interface OpenFile {
  name: string;
  type: string;
  size: number;
  /** Differs whenever the bytes do. */
  tag: string;
  read(range?: ByteRange): AsyncIterable<Buffer>;
}

export async function openFile(db: Database, reader: Reader, id: string): Promise<OpenFile> {
  const { wiki_id, content_id, name, type, size } = await findFile(db, reader, id);
  return {
    name,
    type,
    size,
    tag: content_id,
    read: (range = { start: 0, end: size }) => readChunks(db, wiki_id, content_id, range),
  };
}
