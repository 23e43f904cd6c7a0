import { randomUUID } from "node:crypto";
import { open, realpath, rename, rm, stat } from "node:fs/promises";
import type { Writable } from "node:stream";
import { errorCode, isDiskFull } from "./system-error";
import { SetupError } from "./setup-error";

type Write<Result> = (output: Writable) => Promise<Result>;

/** A failure leaves no half of a file, and spoils no earlier one. */
export async function writeWholeFile<Result>(
  file: string,
  mode: number,
  write: Write<Result>,
): Promise<Result> {
  try {
    const existing = await stat(file).catch(() => undefined);
    if (!existing) return await writeThenRename(file, mode, write);
    if (existing.isFile())
      return await writeThenRename(await realpath(file), mode & existing.mode, write);
    // A pipe or a device is written to, and never replaced.
    return await writeAndClose((await open(file, "w")).createWriteStream(), write);
  } catch (error) {
    if (!(error instanceof Error && "syscall" in error)) throw error;
    const reason = isDiskFull(error) ? "the disk is full" : errorCode(error);
    throw new SetupError(`Cannot write ${file} (${reason}). Nothing was saved.`);
  }
}

async function writeThenRename<Result>(
  file: string,
  mode: number,
  write: Write<Result>,
): Promise<Result> {
  const unfinished = `${file}.${randomUUID().slice(0, 8)}.partial`;
  const opened = await open(unfinished, "wx", mode);
  try {
    const result = await writeAndClose(opened.createWriteStream({ flush: true }), write);
    await rename(unfinished, file);
    return result;
  } finally {
    await rm(unfinished, { force: true });
  }
}

function writeAndClose<Result>(output: Writable, write: Write<Result>): Promise<Result> {
  return write(output).finally(() => output.destroy());
}
