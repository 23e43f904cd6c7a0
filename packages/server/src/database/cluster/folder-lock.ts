import { once } from "node:events";
import { constants } from "node:fs";
import { open, stat } from "node:fs/promises";
import { createServer } from "node:net";
import path from "node:path";
import { errorCode } from "./system-error";

export interface FolderLock {
  release(): Promise<void>;
}

/** `open(2)` on macOS and the BSDs; Node does not export it. */
const O_EXLOCK = 0x20;

/**
 * Claims a folder for this process, or returns undefined if another has it. The kernel holds the
 * claim, so it ends with the process and there is never a stale lock to clear.
 */
export async function lockFolder(folder: string): Promise<FolderLock | undefined> {
  try {
    return process.platform === "linux" || process.platform === "win32"
      ? await holdSocketName(folder)
      : await holdFile(folder);
  } catch (error) {
    if (errorCode(error) === "EADDRINUSE" || errorCode(error) === "EAGAIN") return undefined;
    throw error;
  }
}

/** A name that is the same by any path to the folder, and differs for a copy of it. */
export async function folderIdentity(folder: string): Promise<string> {
  const { dev, ino } = await stat(folder, { bigint: true });
  return `aiwiki-${dev}-${ino}-data`;
}

async function holdSocketName(folder: string): Promise<FolderLock> {
  const namespace = process.platform === "win32" ? "\\\\.\\pipe\\" : "\0";
  const holder = createServer((socket) => socket.destroy()).unref();
  await once(holder.listen(namespace + (await folderIdentity(folder))), "listening");
  return { release: () => new Promise((resolve) => holder.close(() => resolve())) };
}

async function holdFile(folder: string): Promise<FolderLock> {
  const flags = constants.O_CREAT | constants.O_RDWR | constants.O_NONBLOCK | O_EXLOCK;
  const file = await open(path.join(folder, "lock"), flags, 0o600);
  return { release: () => file.close() };
}
