import { randomUUID } from "node:crypto";
import { open, realpath, rename, rm, stat } from "node:fs/promises";
import type { Writable } from "node:stream";
import { errorCode, isDiskFull } from "./system-error";
import { SetupError } from "./setup-error";

type Write = (output: Writable) => Promise<void>;

/** A failure leaves no half of a file, and spoils no earlier one. */
export async function writeWholeFile(file: string, mode: number, write: Write): Promise<void> {
  try {
    const existing = await stat(file).catch(() => undefined);
    if (!existing) await writeThenRename(file, mode, write);
    else if (existing.isFile())
      await writeThenRename(await realpath(file), mode & existing.mode, write);
    // A pipe or a device is written to, and never replaced.
    else await writeAndClose((await open(file, "w")).createWriteStream(), write);
  } catch (error) {
    if (!(error instanceof Error && "syscall" in error)) throw error;
    const reason = isDiskFull(error) ? "the disk is full" : errorCode(error);
    throw new SetupError(`Cannot write ${file} (${reason}). Nothing was saved.`);
  }
}

async function writeThenRename(file: string, mode: number, write: Write): Promise<void> {
  const unfinished = `${file}.${randomUUID().slice(0, 8)}.partial`;
  const opened = await open(unfinished, "wx", mode);
  try {
    await writeAndClose(opened.createWriteStream({ flush: true }), write);
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}

function writeAndClose(output: Writable, write: Write): Promise<void> {
  return write(output).finally(() => output.destroy());
}
