import { randomUUID } from "node:crypto";
import { type FileHandle, open, unlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { CHUNK_BYTES } from "./chunks";

/** Holds an upload on disk until it is whole. The file has no name, so even a kill leaves nothing. */
export class Spool {
  size = 0;
  readonly #file: FileHandle;

  private constructor(file: FileHandle) {
    this.#file = file;
  }

  static async lend<Result>(work: (spool: Spool) => Promise<Result>): Promise<Result> {
    const name = path.join(tmpdir(), `aiwiki-upload-${randomUUID()}`);
    const file = await open(name, "wx+", 0o600);
    try {
      await unlink(name);
      return await work(new Spool(file));
    } finally {
      await file.close();
    }
  }

  async append(bytes: Buffer): Promise<void> {
    for (let done = 0; done < bytes.length;) {
      const { bytesWritten } = await this.#file.write(bytes, done, bytes.length - done, this.size);
      done += bytesWritten;
      this.size += bytesWritten;
    }
  }

  async replace(bytes: Buffer): Promise<void> {
    this.size = 0;
    await this.append(bytes);
  }

  /** Gives the part of `room` that was filled. */
  async readInto(room: Buffer, start = 0): Promise<Buffer> {
    const length = Math.min(room.length, this.size - start);
    const { bytesRead } = await this.#file.read(room, 0, length, start);
    if (bytesRead < length) throw new Error("An upload's temporary file was cut short");
    return room.subarray(0, length);
  }

  /** Each chunk is overwritten by the next. */
  async *chunks(): AsyncGenerator<Buffer> {
    const room = Buffer.allocUnsafe(CHUNK_BYTES);
    for (let start = 0; start < this.size; start += CHUNK_BYTES)
      yield await this.readInto(room, start);
  }
}
